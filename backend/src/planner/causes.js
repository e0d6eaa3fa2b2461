import { minBy } from "es-toolkit";
import { mostCommon } from "./lessons.js";
import { fewestRooms, seatsIn } from "./room-sets.js";
import { findClassAtLimit, freeDuring, heldDuring, heldOnDay } from "./rules.js";

const cause = (code, details) => ({ code, details });

/**
 * Why an exam has no place, as an error of the catalogue. Its slots go through the rules in turn,
 * and the rule that takes the last of them is named, since easing that one lets the exam in.
 */
export function whyUnplaced(week, exam) {
  const needed = Math.max(exam.size, 1);
  const capacity = seatsIn(week.rooms);
  if (needed > capacity) return cause("week_rooms_too_small", { needed, capacity });

  const commonestClass = (classIds) => week.classes.get(mostCommon(classIds));

  const busyClassAt = (slot) => {
    const [other] = heldDuring(exam.neighbours, slot);
    return other && [...exam.classIds].find((classId) => other.classIds.has(classId));
  };
  const withClassesFree = exam.slots.filter((slot) => !busyClassAt(slot));
  if (withClassesFree.length === 0) {
    return cause("week_class_busy", { name: commonestClass(exam.slots.map(busyClassAt)).name });
  }

  const fullClassAt = (slot) => findClassAtLimit(week, exam, heldOnDay(exam.neighbours, slot.day));
  const withinLimit = withClassesFree.filter((slot) => !fullClassAt(slot));
  if (withinLimit.length === 0) {
    const { id, name } = commonestClass(withClassesFree.map(fullClassAt));
    return cause("week_daily_limit", { name, limit: week.dailyLimitOf(id) });
  }

  const offers = withinLimit.map((slot) => freeDuring(week, slot));
  const withSeats = offers.filter(({ rooms }) => seatsIn(rooms) >= needed);
  if (withSeats.length === 0) {
    const free = Math.max(...offers.map(({ rooms }) => seatsIn(rooms)));
    return cause("week_rooms_busy", { needed, free });
  }

  const shortages = withSeats.map(({ rooms, supervisors }) => ({
    needed: fewestRooms(rooms, needed).length,
    free: supervisors.length,
  }));
  const smallest = minBy(shortages, (shortage) => shortage.needed - shortage.free);
  return cause("week_supervisors_short", smallest);
}
