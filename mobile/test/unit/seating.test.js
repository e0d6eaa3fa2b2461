import { describe, expect, test } from "vitest";
import {
  hasSameSeats,
  seatStudentAt,
  withPinSwitched,
  withDraftSeats,
} from "../../src/services/seating-edits.js";
import { registerGroups, roomsToCheck } from "../../src/services/seating-view.js";

const room = { id: "room", name: "A101", rows: 2, cols: 2, blockedSeats: [] };
const student = (id, className) => ({ id, classId: className, className });
const place = (row, col) => ({ roomId: room.id, row, col });
const seat = (studentId, row, col) => ({ ...place(row, col), studentId, pinned: false });
const plan = {
  rooms: [room],
  students: [student("ada", "9A"), student("berk", "9B"), student("can", "9A")],
  seats: [seat("ada", 1, 1), seat("berk", 1, 2)],
};

describe("editing a plan", () => {
  test("an unseated student who is put in a taken seat unseats its student", () => {
    expect(seatStudentAt(plan, "can", place(1, 2))).toEqual([seat("ada", 1, 1), seat("can", 1, 2)]);
  });

  test("a draft drops a seat that has since been blocked", () => {
    const saved = { ...plan, rooms: [{ ...room, blockedSeats: ["1-1"] }] };

    expect(withDraftSeats(saved, plan.seats).seats).toEqual([seat("berk", 1, 2)]);
  });

  test("a draft drops a student who has since left", () => {
    const saved = { ...plan, students: plan.students.slice(1) };

    expect(withDraftSeats(saved, plan.seats).seats).toEqual([seat("berk", 1, 2)]);
  });

  test("the order of the seats is no change", () => {
    expect(hasSameSeats(plan, { seats: [...plan.seats].reverse() })).toBe(true);
  });

  test("a pin is a change", () => {
    expect(hasSameSeats(plan, { seats: withPinSwitched(plan, "ada") })).toBe(false);
  });
});

describe("showing a plan", () => {
  test("a room of mixed neighbours needs no look", () => {
    expect(roomsToCheck(plan)).toEqual([]);
  });

  test("a room with one classmate behind another needs a look", () => {
    expect(roomsToCheck({ ...plan, seats: [...plan.seats, seat("can", 2, 1)] })).toEqual([room]);
  });

  test("the register takes the unseated by class, after the rooms", () => {
    expect(registerGroups(plan)).toMatchObject([
      { name: "A101", students: [{ id: "ada" }, { id: "berk" }] },
      { name: "9A", students: [{ id: "can" }] },
    ]);
  });
});
