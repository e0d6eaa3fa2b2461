import { makeWay } from "./make-way.js";
import { findBooking, freeDuring, leanBooking, variedBooking } from "./rules.js";
import { rememberBookings } from "./week.js";

const hardestFirst = (a, b) => b.neighbours.length - a.neighbours.length || b.size - a.size;

/** How many turns without a better timetable show that there is probably none. */
const patienceFor = (exams) => 1000 + 20 * exams.length ** 2;

function cheapestWay(week, exam, { examPrice, random }) {
  let best = null;
  for (const slot of random.shuffled(exam.slots)) {
    best = makeWay(week, exam, slot, { examPrice, priceLimit: best?.price }) ?? best;
    if (best?.price === 0) break;
  }
  return best;
}

/**
 * Books as many of the week's exams as it can.
 *
 * Exams wait in a queue. Each in turn takes the slot where it costs least to push others out, and
 * those join the queue. An exam's price rises whenever it is pushed out, so the ones that are hard
 * to place end up staying put while the easy ones move around them. No rule is broken at any turn.
 */
export function searchSlots(week, { random, timeLimitMs }) {
  const deadline = performance.now() + timeLimitMs;
  const queue = week.exams.filter((exam) => !exam.booking).sort(hardestFirst);
  const prices = new Map(week.exams.map((exam) => [exam, 1]));
  const examPrice = (exam) => prices.get(exam);

  function takeTurn(exam) {
    const way = cheapestWay(week, exam, { examPrice, random });
    // It would not fit even as the only exam, so it leaves the queue for good.
    if (!way) return;

    for (const other of way.leaving) {
      other.booking = null;
      prices.set(other, examPrice(other) + 1);
      queue.push(other);
    }
    // If an exam that was pushed out chose as it did before, it would meet the same dead end.
    const book = examPrice(exam) > 1 ? variedBooking : leanBooking;
    exam.booking = book(exam, way.slot, freeDuring(week, way.slot), random);
  }

  const asItStands = (turn) => ({
    turn,
    waiting: queue.length,
    restore: rememberBookings(week.exams),
  });
  let best = asItStands(0);
  for (let turn = 1; queue.length > 0; turn += 1) {
    takeTurn(queue.shift());
    if (queue.length < best.waiting) best = asItStands(turn);
    if (turn - best.turn > patienceFor(week.exams) || performance.now() > deadline) break;
  }
  best.restore();
}

/** Books each exam that fits without moving another. */
export function fillGaps(week) {
  for (const exam of week.exams) {
    for (const slot of exam.slots) exam.booking ??= findBooking(week, exam, slot);
  }
}
