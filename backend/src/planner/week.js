import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { memoize, sumBy } from "es-toolkit";

/*
 * The planner's words:
 *   slot        a start time with a length: `{ start, end }` in milliseconds, and its `day`
 *   booking     what a sitting holds: `{ slot, rooms, supervisors }`
 *   sitting     an exam to plan, whose booking is null while it has no place, or a saved session,
 *               whose booking never changes
 *   neighbours  the sittings that share a class with an exam
 */

const slotAt = (time, durationMin) => ({
  start: time.start,
  end: time.start + minutesToMilliseconds(durationMin),
  day: time.day,
  time,
});

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const numbered = (records) => records.map((record, index) => ({ ...record, index }));

function linkNeighbours(exams, sittings) {
  const sittingsOf = memoize((classId) => sittings.filter(({ classIds }) => classIds.has(classId)));
  for (const exam of exams) {
    const sharedClasses = new Map();
    for (const classId of exam.classIds) {
      for (const other of sittingsOf(classId)) {
        if (other !== exam) sharedClasses.set(other, (sharedClasses.get(other) ?? 0) + 1);
      }
    }
    Object.assign(exam, { sharedClasses, neighbours: [...sharedClasses.keys()] });
  }
}

/** The week with its saved sessions in place and no exam booked. Rooms are largest first. */
export function openWeek(request) {
  const classes = byId(request.classes);
  const usableRooms = request.rooms.filter((room) => room.capacity > 0);
  const rooms = numbered(usableRooms.toSorted((a, b) => b.capacity - a.capacity));
  const supervisors = numbered(request.supervisorIds.map((id) => ({ id })));
  const slotsLasting = memoize((minutes) => request.times.map((time) => slotAt(time, minutes)));

  const exams = request.exams.map(({ examId, classIds, durationMin, time }) => ({
    examId,
    durationMin,
    isSaved: false,
    classIds: new Set(classIds),
    size: sumBy(classIds, (classId) => classes.get(classId).size),
    slots: time ? [slotAt(time, durationMin)] : slotsLasting(durationMin),
    booking: null,
  }));
  const saved = request.saved.map((session) => ({
    isSaved: true,
    classIds: new Set(session.classIds),
    booking: {
      slot: slotAt(session.time, session.durationMin),
      rooms: rooms.filter(({ id }) => session.roomIds.includes(id)),
      supervisors: supervisors.filter(({ id }) => session.supervisorIds.includes(id)),
    },
  }));

  const sittings = [...exams, ...saved];
  linkNeighbours(exams, sittings);
  return { exams, sittings, classes, rooms, supervisors, dailyLimitOf: () => request.maxPerDay };
}

export const bookedExams = (week) => week.exams.filter((exam) => exam.booking);

/** Gives a function that puts these exams back as they are now. */
export function rememberBookings(exams) {
  const bookings = exams.map((exam) => exam.booking);
  return () => exams.forEach((exam, index) => (exam.booking = bookings[index]));
}

/**
 * Lifts the exams, and books each in turn with `rebook(exam)`. The change is kept only if all of
 * them get a booking and `totalCost()` falls. Gives whether it was kept.
 */
export function tryRebooking(exams, { rebook, totalCost }) {
  const costBefore = totalCost();
  const putBack = rememberBookings(exams);
  for (const exam of exams) exam.booking = null;
  for (const exam of exams) {
    exam.booking = rebook(exam);
    if (!exam.booking) break;
  }
  const isBetter = exams.every((exam) => exam.booking) && totalCost() < costBefore;
  if (!isBetter) putBack();
  return isBetter;
}

const MAX_ROUNDS = 8;

/** Offers every booked exam to `improve`, round after round, until none of them improves. */
export function improveEach(week, improve) {
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const outcomes = bookedExams(week).map(improve);
    if (!outcomes.includes(true)) return;
  }
}
