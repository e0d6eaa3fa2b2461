import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { dateIn } from "@chalkbell/shared/time.js";
import { countBy, intersection, isEqual, sumBy, uniq } from "es-toolkit";

// Judges a proposal from its sessions alone, with none of the planner's code. A `week` is
// `{ exams, starts, classes, rooms, supervisorIds, saved, maxPerDay, timeZone }`.

const sameMembers = (a, b) => isEqual(a.toSorted(), b.toSorted()) && uniq(a).length === a.length;

const clash = (a, b, field) =>
  a !== b && a.start < b.end && b.start < a.end && intersection(a[field], b[field]).length > 0;

/** How many exams each class sits on each of its days, as `{ "classId date": count }`. */
export const dailyCounts = (sessions, timeZone) =>
  countBy(
    sessions.flatMap((session) => classDays(session, timeZone)),
    (classDay) => classDay,
  );

function classDays({ classIds, start }, timeZone) {
  const date = dateIn(start, timeZone);
  return classIds.map((classId) => `${classId} ${date}`);
}

/** A line for each promise that a session breaks. */
export function brokenPromises(week, sessions) {
  const all = [...sessions, ...week.saved].map((session) => ({
    ...session,
    end: sessionEnd(session),
  }));
  const counts = dailyCounts(all, week.timeZone);
  const sizes = new Map(week.classes.map(({ id, size }) => [id, size]));
  const capacities = new Map(week.rooms.map(({ id, capacity }) => [id, capacity]));
  const total = (values, ids) => sumBy(ids, (id) => values.get(id));

  return all.slice(0, sessions.length).flatMap((session) => {
    const { examId, classIds, roomIds, supervisorIds, duties } = session;
    const exam = week.exams.find((asked) => asked.examId === examId);
    const hasToItself = (field) => !all.some((other) => clash(session, other, field));
    const promises = {
      "its exam's classes": sameMembers(classIds, exam.classIds),
      "its exam's duration": session.durationMin === exam.durationMin,
      "a chosen start": week.starts.includes(session.start),
      "chosen supervisors": supervisorIds.every((id) => week.supervisorIds.includes(id)),
      "enough seats in chosen rooms": total(capacities, roomIds) >= total(sizes, classIds),
      "a duty for each room": sameMembers(
        duties.map((duty) => duty.roomId),
        roomIds,
      ),
      "a duty for each supervisor": sameMembers(
        duties.map((duty) => duty.supervisorId),
        supervisorIds,
      ),
      "no class clash": hasToItself("classIds"),
      "no room clash": hasToItself("roomIds"),
      "no supervisor clash": hasToItself("supervisorIds"),
      "the daily limit": classDays(session, week.timeZone).every(
        (day) => counts[day] <= week.maxPerDay,
      ),
    };
    return Object.keys(promises)
      .filter((name) => !promises[name])
      .map((name) => `${examId}: ${name}`);
  });
}

/** The difference in duties between the busiest supervisor and the least busy. */
export function dutyGap(supervisorIds, sessions) {
  const counts = countBy(
    sessions.flatMap((session) => session.supervisorIds),
    (id) => id,
  );
  const loads = supervisorIds.map((id) => counts[id] ?? 0);
  return Math.max(...loads) - Math.min(...loads);
}
