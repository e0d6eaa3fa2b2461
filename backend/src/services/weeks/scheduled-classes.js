import { sessionWhen } from "@chalkbell/shared/sessions.js";
import { groupBy } from "es-toolkit";

/** Gives a function that finds the saved session in which a whole class sits one of these exams. */
export async function savedSessionFinder({ store }, examIds) {
  const sessions = await store.sessions.all({ examId: examIds, cancelled: false });
  const withoutMakeUps = sessions.filter((session) => session.studentIds.length === 0);
  const byExam = groupBy(withoutMakeUps, (session) => session.examId);
  return (examId, classId) => byExam[examId]?.find((session) => session.classIds.includes(classId));
}

export const alreadyScheduled = ({ institution }, classGroup, session) => ({
  code: "week_already_scheduled",
  details: {
    name: classGroup.name,
    sessionId: session.id,
    when: sessionWhen(session, institution.timeZone),
  },
});
