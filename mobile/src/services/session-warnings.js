import { slotsOverlap } from "@chalkbell/shared/lessons.js";
import { DEFAULT_MAX_PER_DAY } from "@chalkbell/shared/schemas/weeks.js";
import { sessionEnd, sessionsOverlap } from "@chalkbell/shared/sessions.js";
import { dateIn, timeIn, weekdayOf } from "@chalkbell/shared/time.js";
import { countBy } from "es-toolkit";

function asSlot(session, timeZone) {
  const startTime = timeIn(session.start, timeZone);
  const endTime = timeIn(sessionEnd(session), timeZone);
  const day = weekdayOf(dateIn(session.start, timeZone));
  return { day, startTime, endTime: endTime > startTime ? endTime : "24:00" };
}

/**
 * What stands in a draft session's way, each as a map from a record's id:
 *   sessionHolding  the other session that has this room, class or supervisor at the time
 *   lessonIn        the lesson in this room of a class that is not away at an exam
 *   examsThatDay    how many exams this class has already, if one more is over the daily limit
 */
export function obstaclesTo(draft, { sessions, lessons, timeZone }) {
  const others = sessions.filter((other) => !other.cancelled);
  const overlapping = others.filter((other) => sessionsOverlap(other, draft));
  const sessionHolding = new Map(
    overlapping.flatMap((other) =>
      [...other.roomIds, ...other.classIds, ...other.supervisorIds].map((id) => [id, other]),
    ),
  );

  const slot = asSlot(draft, timeZone);
  const isAtAnExam = (classId) => draft.classIds.includes(classId) || sessionHolding.has(classId);
  const goingAhead = lessons.filter(
    (lesson) => slotsOverlap(lesson, slot) && !isAtAnExam(lesson.classId),
  );

  const date = dateIn(draft.start, timeZone);
  const thatDay = others.filter((other) => dateIn(other.start, timeZone) === date);
  const counts = Object.entries(
    countBy(
      thatDay.flatMap((other) => other.classIds),
      (id) => id,
    ),
  );

  return {
    sessionHolding,
    lessonIn: new Map(goingAhead.map((lesson) => [lesson.roomId, lesson])),
    examsThatDay: new Map(counts.filter(([, count]) => count >= DEFAULT_MAX_PER_DAY)),
  };
}
