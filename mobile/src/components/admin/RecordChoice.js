import { asChoices } from "../../hooks/school.js";
import { useList } from "../../hooks/server-data.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

/** A field that picks from one of the school's short lists. `first` are choices to go above it. */
export function RecordChoice({ records, first = [], ...entry }) {
  const read = useList(`/${records}`);
  return (
    <ChoiceEntry
      choices={[...first, ...asChoices(read.data)]}
      empty={<NoChoicesYet read={read} />}
      {...entry}
    />
  );
}
