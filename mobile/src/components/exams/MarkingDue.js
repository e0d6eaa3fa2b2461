import { useRouter } from "expo-router";
import { useEndedDuties, useSheetsLeft } from "../../hooks/marking-due.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { scanHref } from "../../services/result-links.js";
import { RecordCard } from "../Cards.js";

function SheetsLeftCard({ session }) {
  const { say, moment } = useWording();
  const router = useRouter();
  const count = useSheetsLeft(session);
  if (count === 0) return null;
  return (
    <RecordCard
      kind="exams"
      title={say("exams.sheetsToMark", { count })}
      subtitle={dotted(session.examTitle, moment(session.start))}
      endIcon="scan"
      onPress={() => router.push(scanHref({ examId: session.examId, sessionId: session.id }))}
    />
  );
}

/** A card above the calendar for each of the user's sessions that still has sheets to mark. */
export function MarkingDue() {
  return useEndedDuties().map((session) => <SheetsLeftCard key={session.id} session={session} />);
}
