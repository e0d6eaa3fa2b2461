import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import {
  linesInView,
  measureRoom,
  offsetToCentre,
  seatAtPoint,
} from "../../src/services/room-layout.js";
import {
  hasSameSeats,
  seatStudentAt,
  withPinSwitched,
  withDraftSeats,
} from "../../src/services/seating-edits.js";
import { registerGroups, roomsToCheck } from "../../src/services/seating-view.js";

const SPACE = { width: 310, height: 300 };
const hall = measureRoom({ rows: 30, cols: 30 }, SPACE, 62);

const room = { id: "room", name: "A101", rows: 2, cols: 2, blockedSeats: [] };
const student = (id, className) => ({ id, classId: className, className });
const place = (row, col) => ({ roomId: room.id, row, col });
const seat = (studentId, row, col) => ({ ...place(row, col), studentId, pinned: false });
const plan = {
  rooms: [room],
  students: [student("ada", "9A"), student("berk", "9B"), student("can", "9A")],
  seats: [seat("ada", 1, 1), seat("berk", 1, 2)],
};

describe("a room on the screen", () => {
  test("no seat is narrower than a thumb, however many columns there are", () => {
    const widths = range(1, 31).map((cols) => measureRoom({ rows: 5, cols }, SPACE, 44).x.size);

    expect(Math.min(...widths)).toBe(44);
  });

  test("a classroom of six columns fits a small phone whole", () => {
    expect(measureRoom({ rows: 5, cols: 6 }, SPACE, 62).x.length).toBeLessThanOrEqual(SPACE.width);
  });

  test("a hall draws only the rows near those in view", () => {
    expect(linesInView(hall.y, 10)).toEqual(range(9, 19));
  });

  test("every row is drawn once it has been scrolled to", () => {
    const drawnAround = (row) =>
      linesInView(hall.y, Math.floor(offsetToCentre(hall.y, row) / hall.y.step));

    expect(range(1, 31).filter((row) => !drawnAround(row).includes(row))).toEqual([]);
  });

  test("a drop in a scrolled hall finds the seat under the finger", () => {
    expect(seatAtPoint(hall, { x: 0, y: 660 }, { x: 70, y: 670 })).toEqual({ row: 11, col: 2 });
  });

  test("a drop outside the card never lands on a seat that is scrolled out of view", () => {
    expect(seatAtPoint(hall, { x: 0, y: 660 }, { x: 70, y: 650 })).toBeNull();
  });
});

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
