import { useLocalSearchParams } from "expo-router";
import { SheetBatches } from "../../../../src/components/sheets/SheetBatches.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { useSessionRecord } from "../../../../src/hooks/exams.js";
import { useSavedSeating } from "../../../../src/hooks/seating.js";
import { useSessionHeader } from "../../../../src/hooks/session.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function AnswerSheetsScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const sessionRead = useSessionRecord(id);
  const header = useSessionHeader(sessionRead.data, "print", say("exams.steps.sheets"));

  // Sheets name their seats, so a new plan starts afresh, with no PDF ticked off.
  return (
    <Page {...header}>
      <Loaded reads={[sessionRead, useSavedSeating(id)]}>
        {(session, plan) => <SheetBatches key={plan.version} session={session} plan={plan} />}
      </Loaded>
    </Page>
  );
}
