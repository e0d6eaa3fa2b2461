import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useRemoveRecord } from "../../hooks/admin.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useGoBack } from "../../hooks/leaving.js";
import { FLEETING, useRead } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { SwitchBox } from "../fields/SwitchEntry.js";
import { LoadedPage } from "../LoadedPage.js";
import { RECORD_LOOKS } from "./record-looks.js";
import { RecordForm } from "./RecordForm.js";

/**
 * The screen that adds a record, with its fields as children. With `carryOver`, it offers to stay
 * for another, which starts from the fields that `carryOver(saved)` gives.
 */
export function NewRecord({ records, blank, carryOver, children, ...form }) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const [addsAnother, setAddsAnother] = useState(false);
  const [previous, setPrevious] = useState();

  function finish(saved) {
    notify(say("admin.added"));
    if (addsAnother) setPrevious(saved);
    else goBack();
  }

  return (
    <RecordForm
      key={previous?.id}
      {...RECORD_LOOKS[records]}
      title={say(`admin.${records}.new`)}
      records={records}
      record={{ ...blank, ...(previous && carryOver(previous)) }}
      onSaved={finish}
      {...form}
    >
      {children}
      {carryOver && (
        <SwitchBox label={say("admin.addAnother")} value={addsAnother} onChange={setAddsAnother} />
      )}
    </RecordForm>
  );
}

/** The screen that edits, removes or restores the route's record, with its fields as children. */
export function ExistingRecord({ records, nameOf = (record) => record.name, children, ...form }) {
  const { say } = useWording();
  const { id } = useLocalSearchParams();
  const read = useRead(`/${records}/${id}`, undefined, FLEETING);
  const remove = useRemoveRecord(records);
  const header = { ...RECORD_LOOKS[records], title: say(`admin.${records}.edit`) };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(record) => (
        <RecordForm
          {...header}
          subtitle={nameOf(record)}
          records={records}
          record={record}
          saveLabel={say(record.archived ? "admin.restore" : "common.save")}
          onRemove={record.archived ? undefined : () => remove(id, nameOf(record))}
          {...form}
        >
          {record.archived && (
            <Callout
              kind="neutral"
              icon="archive"
              title={say("admin.archived")}
              message={say("admin.restoreHint")}
            />
          )}
          {children}
        </RecordForm>
      )}
    </LoadedPage>
  );
}
