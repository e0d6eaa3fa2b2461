import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { BigButton, PlusButton } from "../BigButton.js";
import { GlyphButton } from "../Tappable.js";
import { Vacancy } from "../Vacancy.js";
import { RECORD_LOOKS } from "./record-looks.js";

// The ways to add to a list. `preset` fills fields of the new record, and `importKind` is given
// where a file can bring the records.

function useAddAction(records, preset) {
  const { say } = useWording();
  const router = useRouter();
  return {
    icon: "add",
    label: say(`admin.${records}.add`),
    onPress: () => router.push({ pathname: `/manage/${records}/new`, params: preset }),
  };
}

function useImportAction(importKind) {
  const { say } = useWording();
  const router = useRouter();
  return {
    icon: "document-attach-outline",
    label: say("admin.importFile"),
    onPress: () => router.push(`/manage/import?kind=${importKind}`),
  };
}

export const AddRecordButton = ({ records, preset }) => (
  <PlusButton {...useAddAction(records, preset)} />
);

/** Below a picker that lacks the record needed. The form behind keeps what was typed. */
export const AddMissingRecord = ({ records }) => (
  <BigButton tone="plain" {...useAddAction(records)} />
);

export const ImportFileButton = ({ importKind }) => (
  <GlyphButton {...useImportAction(importKind)} />
);

export function NoRecordsYet({ records, preset, importKind }) {
  const { say } = useWording();
  const add = useAddAction(records, preset);
  const importFile = useImportAction(importKind);
  return (
    <Vacancy
      {...RECORD_LOOKS[records]}
      title={say(`admin.${records}.none`)}
      message={say(`admin.${records}.noneHint`)}
      action={importKind ? importFile : add}
    />
  );
}
