import { dateIn, timeIn, weekdayOf } from "./time.js";

export const slotsOverlap = (a, b) =>
  a.day === b.day && a.startTime < b.endTime && b.startTime < a.endTime;

/**
 * A teacher can take two classes together in one room, and nothing else at the same time.
 * Classes and rooms never clash here: a class splits into groups, and a gym holds several.
 */
export function lessonsClash(a, b) {
  const areJoint = a.roomId === b.roomId && a.classId !== b.classId;
  return a.teacherId === b.teacherId && slotsOverlap(a, b) && !areJoint;
}

export function lessonsInProgress(lessons, now, timeZone) {
  const today = weekdayOf(dateIn(now, timeZone));
  const time = timeIn(now, timeZone);
  return lessons.filter(
    ({ day, startTime, endTime }) => day === today && startTime <= time && time < endTime,
  );
}
