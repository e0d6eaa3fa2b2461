import { useLocalSearchParams } from "expo-router";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { SeatingPlan } from "../../../../src/components/seating/SeatingPlan.js";
import { useSessionRecord } from "../../../../src/hooks/exams.js";
import { useSavedSeating } from "../../../../src/hooks/seating.js";
import { useSessionHeader } from "../../../../src/hooks/session.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function SeatingScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const sessionRead = useSessionRecord(id);
  const header = useSessionHeader(sessionRead.data, "grid", say("seating.title"));

  return (
    <LoadedPage reads={[sessionRead, useSavedSeating(id)]} {...header}>
      {(session, saved) => <SeatingPlan session={session} saved={saved} {...header} />}
    </LoadedPage>
  );
}
