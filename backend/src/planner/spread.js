import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { groupBy, memoize, range, sumBy } from "es-toolkit";
import { makeWay } from "./make-way.js";
import { findBooking } from "./rules.js";
import { improveEach, tryRebooking } from "./week.js";

// What two exams cost a class, by the days between them.
const STRAIN_BY_DAYS_APART = [200, 9, 3, 1];
const NEARBY_DAYS = range(1 - STRAIN_BY_DAYS_APART.length, STRAIN_BY_DAYS_APART.length);
const STRAIN_WITHOUT_REST = 250;
const REST_MS = minutesToMilliseconds(30);

const MAX_SLOTS_TRIED = 50;
const MAX_SWAPPED = 3;

function strainBetween(a, b) {
  const rest = Math.max(a.start - b.end, b.start - a.end);
  if (rest < REST_MS) return STRAIN_WITHOUT_REST;
  const daysApart = Math.abs(a.day - b.day);
  return daysApart < STRAIN_BY_DAYS_APART.length ? STRAIN_BY_DAYS_APART[daysApart] : 0;
}

/** What the exam's classes would bear with it in this slot, from these booked neighbours. */
const strainAt = (exam, slot, others) =>
  sumBy(others, (other) => exam.sharedClasses.get(other) * strainBetween(slot, other.booking.slot));

/** Counts a pair from within the group once. */
function strainOfGroup(exams) {
  const counted = new Set();
  return sumBy(exams, (exam) => {
    counted.add(exam);
    const others = exam.neighbours.filter((other) => other.booking && !counted.has(other));
    return strainAt(exam, exam.booking.slot, others);
  });
}

function easierSlots(exam) {
  const booked = exam.neighbours.filter((other) => other.booking);
  const byDay = groupBy(booked, (other) => other.booking.slot.day);
  const near = memoize((day) => NEARBY_DAYS.flatMap((offset) => byDay[day + offset] ?? []));
  const withStrain = (slot) => ({ slot, strain: strainAt(exam, slot, near(slot.day)) });

  const present = withStrain(exam.booking.slot);
  const easier = exam.slots.map(withStrain).filter(({ strain }) => strain < present.strain);
  return easier
    .sort((a, b) => a.strain - b.strain)
    .slice(0, MAX_SLOTS_TRIED)
    .map(({ slot }) => slot);
}

/** Moves the exam to the slot, and any exams in its way to the start time that it leaves. */
function trySwap(week, exam, slot) {
  const { booking } = exam;
  exam.booking = null;
  const way = makeWay(week, exam, slot, { examPrice: () => 1, priceLimit: MAX_SWAPPED + 1 });
  exam.booking = booking;
  if (!way) return false;

  const moving = [exam, ...way.leaving];
  return tryRebooking(moving, {
    rebook(mover) {
      const target =
        mover === exam ? slot : mover.slots.find(({ start }) => start === booking.slot.start);
      return target ? findBooking(week, mover, target) : null;
    },
    totalCost: () => strainOfGroup(moving),
  });
}

/** The same week, with each class held to the fewest exams a day that would fit all of its own. */
export function withEvenDays(week) {
  const days = new Set(week.exams.flatMap((exam) => exam.slots.map((slot) => slot.day)));
  const onThoseDays = week.sittings.filter(
    ({ isSaved, booking }) => !isSaved || days.has(booking.slot.day),
  );
  const dailyLimitOf = memoize((classId) => {
    const own = onThoseDays.filter((sitting) => sitting.classIds.has(classId));
    return Math.min(week.dailyLimitOf(classId), Math.ceil(own.length / days.size));
  });
  return { ...week, dailyLimitOf };
}

/** Moves and swaps booked exams, so that each class's lie far apart. */
export function spreadExams(week) {
  improveEach(week, (exam) => easierSlots(exam).some((slot) => trySwap(week, exam, slot)));
}
