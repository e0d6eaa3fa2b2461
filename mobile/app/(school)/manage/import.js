import { IMPORT_KINDS } from "@chalkbell/shared/schemas/imports.js";
import { useLocalSearchParams } from "expo-router";
import { ImportSteps } from "../../../src/components/imports/ImportSteps.js";
import { KindChoice } from "../../../src/components/imports/KindChoice.js";

export default function FileImportScreen() {
  const { kind } = useLocalSearchParams();
  return IMPORT_KINDS.includes(kind) ? <ImportSteps key={kind} kind={kind} /> : <KindChoice />;
}
