import { useEffect } from "react";
import { useSaveRecord } from "../../hooks/admin.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { useWording } from "../../hooks/wording.js";
import { EditorPage } from "../EditorPage.js";

/** The field whose value another record already holds, if that is why a save was refused. */
function takenField(records, problem) {
  const fields = {
    name_taken: records === "outcomes" ? "code" : "name",
    student_number_taken: "number",
    username_taken: "username",
  };
  return fields[problem?.code];
}

/** `create(api, draft)` takes the place of the collection's own POST. */
export function RecordForm({ records, schema, record, create, ...page }) {
  const { explain } = useWording();
  const form = useSchemaForm(schema, record);
  const save = useSaveRecord(records, create);
  const field = takenField(records, save.error);
  const { setError } = form;

  useEffect(() => {
    if (field) setError(field, { message: explain(save.error) });
  }, [field, save.error, setError, explain]);

  return <EditorPage form={form} save={field ? { ...save, error: null } : save} {...page} />;
}
