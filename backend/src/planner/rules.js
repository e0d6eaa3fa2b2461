import { fewestRooms, snugRooms } from "./room-sets.js";

// What no proposal may break. An exam that is asked about must itself be without a booking.

export const overlap = (a, b) => a.start < b.end && b.start < a.end;

export const heldDuring = (sittings, slot) =>
  sittings.filter(({ booking }) => booking !== null && overlap(booking.slot, slot));

export const heldOnDay = (sittings, day) =>
  sittings.filter(({ booking }) => booking !== null && booking.slot.day === day);

/** A class of the exam that these sittings of one day already take to the daily limit. */
export function findClassAtLimit({ dailyLimitOf }, exam, sittings) {
  if (sittings.length === 0) return undefined;
  const countFor = (classId) => sittings.filter(({ classIds }) => classIds.has(classId)).length;
  return [...exam.classIds].find((classId) => countFor(classId) >= dailyLimitOf(classId));
}

function unbooked(week, sittings, kind) {
  const isTaken = new Array(week[kind].length).fill(false);
  for (const { booking } of sittings) {
    for (const { index } of booking[kind]) isTaken[index] = true;
  }
  return week[kind].filter((_item, index) => !isTaken[index]);
}

/** The rooms and supervisors that none of these sittings holds. */
export const leftFreeBy = (week, sittings) => ({
  rooms: unbooked(week, sittings, "rooms"),
  supervisors: unbooked(week, sittings, "supervisors"),
});

export const freeDuring = (week, slot) => leftFreeBy(week, heldDuring(week.sittings, slot));

/** Null without rooms, or without a supervisor for each. Who supervises is settled in duties.js. */
export function staffedBooking(slot, rooms, supervisors) {
  if (!rooms || rooms.length > supervisors.length) return null;
  return { slot, rooms, supervisors: supervisors.slice(0, rooms.length) };
}

/** A booking that takes as little as it can of what is `free`, or null. */
export const leanBooking = (exam, slot, free) =>
  staffedBooking(slot, fewestRooms(free.rooms, exam.size), free.supervisors);

/** Where a lean booking exists, one with few spare seats that differs from call to call. */
export const variedBooking = (exam, slot, free, random) =>
  staffedBooking(slot, snugRooms(free, exam.size, random), random.shuffled(free.supervisors));

/** A booking in this slot that disturbs no other sitting, or null. */
export function findBooking(week, exam, slot) {
  if (heldDuring(exam.neighbours, slot).length > 0) return null;
  if (findClassAtLimit(week, exam, heldOnDay(exam.neighbours, slot.day))) return null;
  return leanBooking(exam, slot, freeDuring(week, slot));
}
