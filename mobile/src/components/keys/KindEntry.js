import { useWording } from "../../hooks/wording.js";
import { UNCHANGED } from "../../services/key-edits.js";
import { SegmentsEntry } from "../fields/ChoiceEntry.js";

export function KindEntry({ label, isOptional }) {
  const { say } = useWording();
  const values = [...(isOptional ? [UNCHANGED] : []), "choice", "written"];
  return (
    <SegmentsEntry
      name="kind"
      label={label ?? say("keys.kind")}
      choices={values.map((value) => ({ value, label: say(`keys.kinds.${value}`) }))}
    />
  );
}
