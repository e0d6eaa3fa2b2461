import { minBy, sumBy } from "es-toolkit";
import { whyUnplaced } from "./causes.js";
import { seatsIn } from "./room-sets.js";
import { findBooking, freeDuring, variedBooking } from "./rules.js";
import { bookedExams, rememberBookings } from "./week.js";

const roundsFor = (exams) => 4 * exams.length ** 2;

const unbooked = (exams) => exams.filter((exam) => !exam.booking);

/** Fewer exams first. Then fewer students, since a small exam is easier to place later. */
function isWorse(leftOut, before) {
  const students = (exams) => sumBy(exams, (exam) => exam.size);
  return (leftOut.length - before.length || students(leftOut) - students(before)) > 0;
}

/** The booking with the fewest spare seats at one of these starts, or null. */
function snuggestBooking(week, exam, { starts, random }) {
  const bookings = exam.slots
    .filter((slot) => starts.includes(slot.start) && findBooking(week, exam, slot))
    .map((slot) => variedBooking(exam, slot, freeDuring(week, slot), random));
  return minBy(random.shuffled(bookings), (booking) => seatsIn(booking.rooms)) ?? null;
}

/** Books the exams of two start times afresh with the newcomer, unless that turns out worse. */
function reshuffle(week, newcomer, random) {
  const starts = random
    .shuffled(newcomer.slots)
    .slice(0, 2)
    .map((slot) => slot.start);
  const sitting = bookedExams(week).filter((exam) => starts.includes(exam.booking.slot.start));
  const movers = [newcomer, ...sitting];
  const putBack = rememberBookings(movers);

  for (const exam of movers) exam.booking = null;
  for (const exam of random.shuffled(movers)) {
    exam.booking = snuggestBooking(week, exam, { starts, random });
  }
  if (isWorse(unbooked(movers), [newcomer])) putBack();
}

/**
 * Gathers the seats that are spare at several start times, for the exams that lack rooms. The slot
 * search cannot, since it never gives other rooms to an exam that stays.
 */
export function repackRooms(week, { random, timeLimitMs }) {
  const deadline = performance.now() + timeLimitMs;
  const lacksRooms = (exam) => whyUnplaced(week, exam).code === "week_rooms_busy";
  if (!unbooked(week.exams).some(lacksRooms)) return;

  for (let round = 0; round < roundsFor(week.exams) && performance.now() < deadline; round += 1) {
    const waiting = unbooked(week.exams);
    if (waiting.length === 0) return;
    reshuffle(week, random.pick(waiting), random);
  }
}
