import { expect, test } from "vitest";
import { classSchema, roomSchema } from "../src/schemas/school.js";

test("a grade runs from 1 to 12", () => {
  const isTaken = (grade) => classSchema.safeParse({ name: "A", grade }).success;

  expect([0, 1, 12, 13].filter(isTaken)).toEqual([1, 12]);
});

test.each(["rows", "cols"])("a room has 1 to 30 %s", (side) => {
  const isTaken = (count) =>
    roomSchema.safeParse({ name: "A101", rows: 5, cols: 5, [side]: count }).success;

  expect([0, 1, 30, 31].filter(isTaken)).toEqual([1, 30]);
});
