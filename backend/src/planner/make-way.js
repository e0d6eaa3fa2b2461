import { minBy, sortBy, sumBy } from "es-toolkit";
import { findClassAtLimit, heldDuring, heldOnDay, leanBooking, leftFreeBy } from "./rules.js";

const without = (sittings, gone) => sittings.filter((sitting) => !gone.includes(sitting));

/** The sittings that must leave so that no class of the exam has a clash or too full a day. */
function leavingForClasses(week, exam, slot, priceOf) {
  const leaving = heldDuring(exam.neighbours, slot);
  for (;;) {
    const sameDay = without(heldOnDay(exam.neighbours, slot.day), leaving);
    const classId = findClassAtLimit(week, exam, sameDay);
    if (!classId) return leaving;
    const rivals = sameDay.filter((sitting) => sitting.classIds.has(classId));
    leaving.push(minBy(rivals, priceOf));
  }
}

/** Those of `present` that can stay and leave the exam its rooms and supervisors, dearest first. */
function stayingBeside(week, exam, slot, { present, priceOf }) {
  const fitsBeside = (sittings) => leanBooking(exam, slot, leftFreeBy(week, sittings)) !== null;
  if (fitsBeside(present)) return present;
  if (!fitsBeside([])) return null;

  const staying = [];
  for (const sitting of sortBy(present, [priceOf]).reverse()) {
    if (fitsBeside([...staying, sitting])) staying.push(sitting);
  }
  return staying;
}

/**
 * Works out which exams must leave so that `exam` can have `slot`, choosing the cheapest by
 * `examPrice` where there is a choice. Gives `{ slot, leaving, price }`, or null if the exam
 * cannot be there or the price would reach `priceLimit`. It changes nothing.
 */
export function makeWay(week, exam, slot, { examPrice, priceLimit = Infinity }) {
  const priceOf = (sitting) => (sitting.isSaved ? Infinity : examPrice(sitting));
  const forClasses = leavingForClasses(week, exam, slot, priceOf);
  if (sumBy(forClasses, priceOf) >= priceLimit) return null;

  const present = without(heldDuring(week.sittings, slot), forClasses);
  const staying = stayingBeside(week, exam, slot, { present, priceOf });
  if (!staying) return null;

  const leaving = [...forClasses, ...without(present, staying)];
  const price = sumBy(leaving, priceOf);
  return price < priceLimit ? { slot, leaving, price } : null;
}
