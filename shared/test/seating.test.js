import { expect, test } from "vitest";
import {
  countPairs,
  isOverCapacity,
  planShortfalls,
  studentsTooFarBack,
  swapPlaces,
} from "../src/seating.js";

const room = { id: "hall", rows: 3, cols: 3, blockedSeats: [] };
const students = [
  { id: "ada", classId: "9A", paperId: "nine", needsFrontSeat: true },
  { id: "can", classId: "9A", paperId: "nine" },
  { id: "ece", classId: "9B", paperId: "nine" },
  { id: "efe", classId: "11A", paperId: "eleven" },
];
const at = (row, col, studentId, roomId = "hall") => ({ roomId, row, col, studentId });

test("pairs are counted side by side and one behind the other", () => {
  const seats = [at(1, 1, "ada"), at(1, 2, "can"), at(2, 1, "ece"), at(2, 2, "efe")];

  expect(countPairs({ students, seats })).toEqual({ sameClass: 1, samePaper: 2, all: 4 });
});

test.each([
  ["on a diagonal", at(2, 2, "can")],
  ["with a seat between them", at(1, 3, "can")],
  ["in different rooms", at(1, 2, "can", "lab")],
])("students %s are not neighbours", (_name, other) => {
  expect(countPairs({ students, seats: [at(1, 1, "ada"), other] }).all).toBe(0);
});

test("the second row is the front when the whole first row is blocked", () => {
  const rooms = [{ ...room, blockedSeats: ["1-1", "1-2", "1-3"] }];

  expect(studentsTooFarBack({ rooms, students, seats: [at(2, 1, "ada")] })).toEqual([]);
});

test("a plan's shortfalls come worst first", () => {
  const plan = { rooms: [{ ...room, cols: 1 }], students, seats: [at(2, 1, "ada")] };

  expect(planShortfalls(plan)).toEqual([
    { reason: "over_capacity", count: 1 },
    { reason: "unseated", count: 3 },
    { reason: "too_far_back", count: 1 },
  ]);
});

test("two students swap places across rooms", () => {
  const seats = [at(1, 1, "ada"), at(2, 3, "can", "lab")];

  expect(swapPlaces(seats, ...seats)).toEqual([at(2, 3, "ada", "lab"), at(1, 1, "can")]);
});

test("swapping with an empty place moves the student", () => {
  expect(swapPlaces([at(1, 1, "ada")], at(3, 3), at(1, 1))).toEqual([at(3, 3, "ada")]);
});

test.each([
  [4, false],
  [3, true],
])("four students in %i seats are over capacity: %s", (cols, isOver) => {
  expect(isOverCapacity({ rooms: [{ ...room, rows: 1, cols }], students })).toBe(isOver);
});
