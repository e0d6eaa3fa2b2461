import { asChoices } from "../../hooks/school.js";
import { useList } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";
import { AddMissingRecord } from "./AddingRecords.js";

/** A field that picks from one of the school's short lists. `first` are choices to go above it. */
export function RecordChoice({ records, first = [], ...entry }) {
  const { say } = useWording();
  const read = useList(`/${records}`);
  return (
    <>
      <ChoiceEntry
        choices={[...first, ...asChoices(read.data)]}
        empty={<NoChoicesYet read={read} message={say(`admin.${records}.noneHint`)} />}
        {...entry}
      />
      {read.data?.length === 0 && <AddMissingRecord records={records} />}
    </>
  );
}
