import { sessionHours, sessionStatus } from "@chalkbell/shared/sessions.js";
import { useRouter } from "expo-router";
import { useSignedIn } from "../../hooks/runtime.js";
import { useSittersText } from "../../hooks/session.js";
import { RecordCard } from "../Cards.js";
import { SeatingTag, SessionStatusTag } from "./SessionTags.js";

export function SessionCard({ session, now, title = session.examTitle }) {
  const { institution } = useSignedIn();
  const sittersOf = useSittersText();
  const router = useRouter();
  // A saved copy's own `status` may be days old.
  const status = sessionStatus(session, now);
  const needsSeating = status === "scheduled" && session.seatingStatus !== "ready";

  return (
    <RecordCard
      kind={session.cancelled ? "neutral" : "exams"}
      title={title}
      subtitle={`${sessionHours(session, institution.timeZone)} · ${sittersOf(session)}`}
      trailing={
        needsSeating ? (
          <SeatingTag seatingStatus={session.seatingStatus} />
        ) : (
          <SessionStatusTag status={status} />
        )
      }
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  );
}
