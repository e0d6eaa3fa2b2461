import { sessionStatus, supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { unionBy } from "es-toolkit";
import { FRESH_FOR_MS } from "../services/fetch-ahead.js";
import { awaitsMarks } from "../services/marking-list.js";
import { DAYS_BACK } from "../services/reads-ahead.js";
import { useNow } from "./clock.js";
import { useMonthSessions } from "./exams.js";
import { useMarking } from "./results.js";
import { useSignedIn } from "./runtime.js";

// The opening screen is shown often, and a marking list is large.
const SELDOM = { staleTime: FRESH_FOR_MS };

/** The sessions that the user supervises or marks and that ended lately, oldest first. */
export function useEndedDuties() {
  const { user, institution } = useSignedIn();
  const now = useNow();
  const dayOf = (instant) => dateIn(instant, institution.timeZone);
  const firstDay = dateAfter(dayOf(now), -DAYS_BACK);
  // The calendar's own reads, which the phone also has offline.
  const { data: firstMonth = [] } = useMonthSessions(firstDay);
  const { data: thisMonth = [] } = useMonthSessions(dayOf(now));

  return unionBy(firstMonth, thisMonth, (session) => session.id)
    .filter((session) => supervisesOrMarks(user, session))
    .filter((session) => sessionStatus(session, now) === "finished")
    .filter((session) => dayOf(session.start) >= firstDay);
}

/** A marker has the whole session to mark, and a supervisor with a room only that room. */
export function useSheetsLeft(session) {
  const { user } = useSignedIn();
  const { data } = useMarking({ examId: session.examId, sessionId: session.id }, SELDOM);
  const students = data?.students ?? [];
  const ownRoom = students.filter((student) => student.isInOwnRoom);
  const marksAll = session.markerIds.includes(user.id) || ownRoom.length === 0;
  return (marksAll ? students : ownRoom).filter(awaitsMarks).length;
}
