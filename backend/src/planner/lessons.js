import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { countBy, groupBy, mapValues, maxBy, memoize } from "es-toolkit";
import { heldDuring, overlap } from "./rules.js";

const sinceMidnight = (clock) =>
  minutesToMilliseconds(Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3)));

export function mostCommon(ids) {
  const counts = countBy(ids, (id) => id);
  return maxBy(Object.keys(counts), (id) => counts[id]);
}

/** What the weekly timetable says about each slot. It holds once the exams' times are final. */
export function lessonsAround(week, lessons) {
  const byWeekday = groupBy(lessons, (lesson) => lesson.day);
  const inRooms = lessons.filter((lesson) => lesson.roomId);
  const usualRoomIds = mapValues(
    groupBy(inRooms, (lesson) => lesson.classId),
    (own) => mostCommon(own.map((lesson) => lesson.roomId)),
  );

  const timetabledDuring = memoize((slot) => {
    const midnight = slot.start - sinceMidnight(slot.time.clock);
    const hoursOf = (lesson) => ({
      start: midnight + sinceMidnight(lesson.startTime),
      end: midnight + sinceMidnight(lesson.endTime),
    });
    return (byWeekday[slot.time.weekday] ?? [])
      .filter((lesson) => overlap(hoursOf(lesson), slot))
      .map((lesson) => ({ ...lesson, hours: hoursOf(lesson) }));
  });

  const goesAhead = ({ classId, hours }) =>
    !heldDuring(week.sittings, hours).some((sitting) => sitting.classIds.has(classId));

  return {
    /** The rooms and teachers of the lessons whose classes are not away at an exam. */
    busyDuring: memoize((slot) => {
      const taught = timetabledDuring(slot).filter(goesAhead);
      return {
        roomIds: new Set(taught.map((lesson) => lesson.roomId)),
        teacherIds: new Set(taught.map((lesson) => lesson.teacherId)),
      };
    }),

    /** Where the exam's classes would be: in that hour's lesson, or else in their usual room. */
    ownRoomIds(exam) {
      const missed = timetabledDuring(exam.booking.slot).filter((lesson) => lesson.roomId);
      const byClass = groupBy(missed, (lesson) => lesson.classId);
      const roomIdsOf = (classId) =>
        byClass[classId]?.map((lesson) => lesson.roomId) ?? usualRoomIds[classId] ?? [];
      return new Set([...exam.classIds].flatMap(roomIdsOf));
    },
  };
}
