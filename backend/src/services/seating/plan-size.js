import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_SESSION_STUDENTS } from "@chalkbell/shared/schemas/exams.js";
import { sumBy } from "es-toolkit";

const MAX_SEATS = 100_000;
// Up to here, seating or printing a plan takes less time than starting a worker thread does.
const MAX_ON_MAIN_THREAD = 1500;

const seatCount = (rooms) => sumBy(rooms, ({ rows, cols }) => rows * cols);

export function refuseTooLarge({ rooms, students }) {
  if (students.length > MAX_SESSION_STUDENTS || seatCount(rooms) > MAX_SEATS) {
    throw new Refusal("seating_too_large", { students: MAX_SESSION_STUDENTS, seats: MAX_SEATS });
  }
}

const sizeOf = ({ rooms, students }) => Math.max(students.length, seatCount(rooms));

/** Whether work on these plans would hold up other requests. */
export const needsWorker = (plans) => sumBy(plans, sizeOf) > MAX_ON_MAIN_THREAD;
