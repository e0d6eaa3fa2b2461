import { sessionHours } from "@chalkbell/shared/sessions.js";
import { dateAfter, dateIn, weekdayOf } from "@chalkbell/shared/time.js";
import { clamp } from "es-toolkit";
import { isFinalNo } from "../services/server-link.js";
import { obstaclesTo } from "../services/session-warnings.js";
import { useSignedIn } from "./runtime.js";
import { useNames } from "./school.js";
import { FLEETING, useList, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

/** A function from a room, class or supervisor's id to `{ isClash, reason }`, if anything is in its way. */
export function useObstacleFinder(draft, unsavedOthers = []) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const className = useNames("/classes");
  const date = dateIn(draft.start, timeZone);
  const { data: sessions = [] } = useList(
    "/sessions",
    { from: dateAfter(date, -1), to: dateAfter(date, 1) },
    FLEETING,
  );
  const { data: lessons = [] } = useList("/lessons", { day: weekdayOf(date) }, FLEETING);

  const others = sessions.filter((session) => session.id !== draft.id);
  // The duration may be half typed.
  const durationMin = clamp(draft.durationMin || 1, 1, 1000);
  const { sessionHolding, lessonIn, examsThatDay } = obstaclesTo(
    { ...draft, durationMin },
    { sessions: [...others, ...unsavedOthers], lessons, timeZone },
  );

  return (id) => {
    const other = sessionHolding.get(id);
    if (other)
      return { isClash: true, reason: `${other.examTitle} · ${sessionHours(other, timeZone)}` };
    if (lessonIn.has(id))
      return { reason: say("exams.lessonThere", { name: className(lessonIn.get(id).classId) }) };
    if (examsThatDay.has(id))
      return { reason: say("exams.overDailyLimit", { exams: examsThatDay.get(id) }) };
    return undefined;
  };
}

/**
 * With no `examId`, first creates the exam from the draft's `title` and `subjectIds`, and deletes it
 * again if the session is refused. `onExamKept(exam)` follows any failure that leaves it saved.
 */
export const useSaveSession = (onExamKept) =>
  useWrite(async (api, { title, subjectIds, ...session }) => {
    if (session.examId) return api.save("/sessions", session);
    const exam = await api.post("/exams", { title, subjectIds, classIds: session.classIds });
    try {
      return await api.save("/sessions", { ...session, examId: exam.id });
    } catch (failure) {
      // After a fault or a lost reply the session may exist, and would be deleted with its exam.
      if (isFinalNo(failure)) await api.delete(`/exams/${exam.id}`).catch(() => onExamKept(exam));
      else onExamKept(exam);
      throw failure;
    }
  });
