import {
  countPairs,
  placeKey,
  studentsTooFarBack,
  totalCapacity,
  usableIn,
} from "@chalkbell/shared/seating.js";
import { countBy, groupBy, range, uniq, uniqBy } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { classSizes, oddRooms, onePaper, plainRooms } from "../../../dev/support/made-up-plans.js";
import autoSeat from "../../src/auto-seat/auto-seat.js";
import { seededRandom } from "../../src/random.js";

const seated = (plan, seed = 1) => ({ ...plan, seats: autoSeat({ seats: [], ...plan, seed }) });

/** The different values that one of the pair counts takes over ten seeds. */
const outcomes = (kind, planFor) =>
  uniq(range(10).map((seed) => countPairs(seated(planFor(seededRandom(seed)), seed))[kind]));

const fixed = (rooms, sizes) => () => ({ rooms, students: onePaper(sizes) });

const inOddRooms = (sizesFor) => (random) => {
  const rooms = oddRooms(12, random);
  return { rooms, students: onePaper(sizesFor(totalCapacity(rooms))) };
};

const half = (count) => Math.floor(count / 2);

const needingFront = (students, every) =>
  students.map((student, index) => ({ ...student, needsFrontSeat: index % every === 0 }));

describe("no classmates are neighbours", () => {
  test.each([
    ["in full rooms", fixed(plainRooms(30, 5, 6), classSizes(900, 30))],
    ["in odd rooms with blocked seats", inOddRooms((seats) => classSizes(seats, 30))],
    [
      "when one class is half the students",
      inOddRooms((seats) => [half(seats), ...classSizes(seats - half(seats), 30)]),
    ],
    ["when one class is alone in twice its seats", inOddRooms((seats) => [half(seats)])],
    ["when two classes fill two rooms of an odd size", fixed(plainRooms(2, 5, 5), [25, 25])],
    ["when three classes fill a hall", fixed(plainRooms(1, 30, 30), [300, 300, 300])],
  ])("%s", (_name, planFor) => {
    expect(outcomes("sameClass", planFor)).toEqual([0]);
  });

  test("when a pinned student decides which desks their class can have", () => {
    const rooms = plainRooms(1, 5, 6);
    const students = onePaper([15, 15]);
    const pin = { roomId: rooms[0].id, row: 2, col: 3, studentId: students[0].id, pinned: true };

    expect(outcomes("sameClass", () => ({ rooms, students, seats: [pin] }))).toEqual([0]);
  });
});

test("papers of 240 and 120 in twelve full rooms leave 156 same-paper pairs and no classmates", () => {
  const plan = {
    rooms: plainRooms(12, 5, 6),
    students: [...onePaper(classSizes(240, 30)), ...onePaper(classSizes(120, 30))],
  };

  expect(outcomes("samePaper", () => plan)).toEqual([156]);
  expect(outcomes("sameClass", () => plan)).toEqual([0]);
});

test("spare seats become gaps", () => {
  expect(outcomes("all", fixed(plainRooms(4, 5, 6), [20, 20, 20]))).toEqual([0]);
});

test("a class too large to keep apart gets its two gaps in mid-room, where each parts four pairs", () => {
  expect(outcomes("sameClass", fixed(plainRooms(1, 5, 6), [28]))).toEqual([49 - 8]);
});

test("rooms of one size are filled about evenly", () => {
  const { seats } = seated(fixed(plainRooms(4, 5, 6), [25, 25, 25, 25])());

  const counts = Object.values(countBy(seats, (seat) => seat.roomId));

  expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
});

test("each room has a mix of many classes", () => {
  const { students, seats } = seated(fixed(plainRooms(12, 5, 6), classSizes(360, 30))());
  const classOf = (seat) => students.find(({ id }) => id === seat.studentId).classId;

  const rooms = Object.values(groupBy(seats, (seat) => seat.roomId));

  expect(Math.min(...rooms.map((inRoom) => uniqBy(inRoom, classOf).length))).toBeGreaterThan(6);
});

test("the seed alone decides the shuffle", () => {
  const plan = fixed(plainRooms(2, 5, 6), [30, 30])();

  expect(seated(plan, 1)).toEqual(seated(plan, 1));
  expect(seated(plan, 1)).not.toEqual(seated(plan, 2));
});

test("students who need the front get it, still apart from their classmates", () => {
  const students = needingFront(onePaper([30, 30]), 6);

  const plan = seated({ rooms: plainRooms(2, 5, 6), students });

  expect(studentsTooFarBack(plan)).toEqual([]);
  expect(countPairs(plan).sameClass).toBe(0);
});

test("when the front row is full, the others who need it sit in the next", () => {
  const students = needingFront(onePaper([10, 10, 10]), 3);
  const needyIds = students.filter((student) => student.needsFrontSeat).map(({ id }) => id);

  const { seats } = seated({ rooms: plainRooms(1, 5, 6), students });

  const theirs = seats.filter((seat) => needyIds.includes(seat.studentId));
  expect(countBy(theirs, (seat) => seat.row)).toEqual({ 1: 6, 2: 4 });
});

test("a room with every seat blocked seats nobody", () => {
  const rooms = [{ id: "store", rows: 1, cols: 1, blockedSeats: ["1-1"] }];

  expect(seated({ rooms, students: onePaper([3]) }).seats).toEqual([]);
});

describe("in any rooms, with any classes and kept seats", () => {
  const anyPlan = fc
    .record({
      seed: fc.nat(),
      roomCount: fc.integer({ min: 1, max: 4 }),
      papers: fc.array(fc.array(fc.nat(30), { maxLength: 3 }), { maxLength: 3 }),
      keptCount: fc.nat(40),
    })
    .map(({ seed, roomCount, papers, keptCount }) => {
      const random = seededRandom(seed);
      const rooms = oddRooms(roomCount, random);
      const plan = seated({ rooms, students: needingFront(papers.flatMap(onePaper), 9) }, seed);
      return { ...plan, seats: random.shuffled(plan.seats).slice(0, keptCount) };
    });
  const always = (check) => fc.assert(fc.property(anyPlan, check), { seed: 2027, numRuns: 60 });

  test("as many as fit get a usable seat of their own", () =>
    always((plan) => {
      const { seats } = seated(plan);
      const fitting = Math.min(plan.students.length, totalCapacity(plan.rooms));

      expect(seats.filter(usableIn(plan.rooms))).toHaveLength(fitting);
      expect(uniqBy(seats, placeKey)).toHaveLength(fitting);
      expect(uniqBy(seats, (seat) => seat.studentId)).toHaveLength(fitting);
    }));

  test("nobody in a kept seat moves", () =>
    always((plan) => {
      expect(seated(plan).seats).toEqual(expect.arrayContaining(plan.seats));
    }));
});
