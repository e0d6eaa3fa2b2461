import { examSchema } from "@chalkbell/shared/schemas/exams.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { asChoices, useClassList, useSubjectList } from "../../hooks/school.js";
import { useSave } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { EditorPage } from "../EditorPage.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { TextEntry } from "../fields/TextEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

export function ExamTitleAndSubjects() {
  const { say } = useWording();
  const subjects = useSubjectList();
  return (
    <>
      <TextEntry name="title" label={say("exams.title")} placeholder={say("exams.titleExample")} />
      <ChoiceEntry
        name="subjectIds"
        label={say("common.subjects")}
        placeholder={say("exams.optional")}
        choices={asChoices(subjects.data)}
        empty={<NoChoicesYet read={subjects} />}
      />
    </>
  );
}

export function ExamEditor({ exam, ...page }) {
  const { say } = useWording();
  const classes = useClassList();
  const form = useSchemaForm(examSchema, exam);
  const save = useSave("/exams");

  return (
    <EditorPage form={form} save={save} {...page}>
      <ExamTitleAndSubjects />
      <ChoiceEntry
        name="classIds"
        label={say("common.classes")}
        choices={asChoices(classes.data)}
        empty={<NoChoicesYet read={classes} />}
      />
    </EditorPage>
  );
}
