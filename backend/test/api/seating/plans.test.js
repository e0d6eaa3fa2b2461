import { studentsTooFarBack, swapPlaces } from "@chalkbell/shared/seating.js";
import { describe, expect, test } from "vitest";
import { markingBuilders } from "../../../../dev/support/marking-builders.js";
import { newSchool, okBody } from "../../support/backend.js";
import { seatedSession, unseatedSession } from "../../support/seating.js";

const refusal = ({ status, body }) => `${status} ${body.code}`;

describe("Auto-seat", () => {
  test("seats everyone with no classmates as neighbours", async () => {
    const { propose } = await unseatedSession({ classSize: 12 });

    const plan = await propose();

    expect(plan).toMatchObject({ enrolled: 24, capacity: 24, pairs: { sameClass: 0 } });
    expect(plan.seats).toHaveLength(24);
  });

  test("saves nothing", async () => {
    const { propose, read } = await unseatedSession();

    await propose();

    expect(await read()).toMatchObject({ status: "none", version: 0, seats: [] });
  });

  test("gives another plan each time", async () => {
    const { propose } = await unseatedSession({ classSize: 12 });

    expect((await propose()).seats).not.toEqual((await propose()).seats);
  });

  test("keeps the saved pins", async () => {
    const { plan, save, propose } = await seatedSession();
    const pin = { ...plan.seats[0], pinned: true };
    await okBody(save({ ...plan, seats: [pin] }));

    expect((await propose()).seats).toContainEqual(pin);
  });

  test("keeps the editor's pins in place of the saved ones", async () => {
    const { plan, save, propose } = await seatedSession();
    const [savedPin, unsavedPin] = plan.seats.map((seat) => ({ ...seat, pinned: true }));
    await okBody(save({ ...plan, seats: [savedPin] }));

    const { seats } = await propose({ seats: [unsavedPin] });

    expect(seats.filter((seat) => seat.pinned)).toEqual([unsavedPin]);
  });

  test("puts a student who needs it in the front row", async () => {
    const { addStudent, classes, propose } = await unseatedSession({ layout: { rows: 20 } });
    const { id } = await addStudent({ classId: classes[0].id, needsFrontSeat: true });

    const plan = await propose();

    expect(plan.seats.find((seat) => seat.studentId === id).row).toBe(1);
    expect(studentsTooFarBack(plan)).toEqual([]);
  });

  test("keeps the exam's papers apart", async () => {
    const school = await newSchool();
    const classes = await Promise.all(
      [8, 7, 8, 7].map((students) => school.addClass({ students })),
    );
    const classIds = classes.map(({ id }) => id);
    const session = await school.addSession({ classIds });
    const { addKey } = markingBuilders(school);
    await addKey({ examId: session.examId, name: "Grade 9", classIds: classIds.slice(0, 2) });
    await addKey({ examId: session.examId, name: "Grade 11", classIds: classIds.slice(2) });

    const plan = await okBody(school.manager.post(`/sessions/${session.id}/seating/auto`));

    expect(plan.pairs).toEqual({ sameClass: 0, samePaper: 0, all: 49 });
  });

  test("seats halls that are large enough to go to a worker thread", async () => {
    const { propose } = await unseatedSession({ layout: { rows: 30, cols: 30 } });

    expect((await propose()).seats).toHaveLength(12);
  });

  test("refuses more than 100,000 seats", async () => {
    const { store, addSession, manager } = await newSchool();
    const hall = (_value, index) => ({ name: `Hall ${index}`, rows: 30, cols: 30 });
    const halls = await store.rooms.insertMany(Array.from({ length: 112 }, hall));
    const session = await addSession({ roomIds: halls.map(({ id }) => id) });

    const response = await manager.post(`/sessions/${session.id}/seating/auto`);

    expect(refusal(response)).toBe("409 seating_too_large");
  });
});

test("acceptance check 3: 30 students in 28 seats are shown as 30/28 and cannot be saved", async () => {
  const { addRoom, addClass, addSession, manager } = await newSchool();
  const room = await addRoom({ rows: 5, cols: 6, blockedSeats: ["1-1", "5-6"] });
  const group = await addClass({ students: 30 });
  const session = await addSession({ roomIds: [room.id], classIds: [group.id] });

  const plan = await okBody(manager.post(`/sessions/${session.id}/seating/auto`));
  const response = await manager.put(`/sessions/${session.id}/seating`, plan);

  expect(plan).toMatchObject({ enrolled: 30, capacity: 28 });
  expect(refusal(response)).toBe("409 over_capacity");
  expect(response.body.message).toContain("30/28");
});

describe("saving", () => {
  test("keeps a swap", async () => {
    const { plan, save, read } = await seatedSession();
    const [first, second] = plan.seats;

    await okBody(save({ ...plan, seats: swapPlaces(plan.seats, first, second) }));

    expect((await read()).seats[0]).toEqual({ ...first, studentId: second.studentId });
  });

  test.each([
    ["everyone", 12, "ready"],
    ["some", 5, "attention"],
    ["nobody", 0, "none"],
  ])("seats for %s shows on the session", async (_who, count, seatingStatus) => {
    const { plan, save, manager, path } = await seatedSession();

    await okBody(save({ ...plan, seats: plan.seats.slice(0, count) }));

    expect(await okBody(manager.get(path))).toMatchObject({ seatingStatus });
  });

  test("by two editors at once has one winner, and shows the other that plan", async () => {
    const { propose, save } = await unseatedSession();
    const drafts = [await propose(), await propose()];

    const replies = await Promise.all(drafts.map(save));

    const [winner, loser] = replies.toSorted((a, b) => a.status - b.status);
    expect(refusal(loser)).toBe("409 stale_version");
    expect(loser.body.details.current).toEqual(winner.body);
  });

  test.each([
    ["a blocked seat", "400 seat_unusable", () => ({ row: 2, col: 2 })],
    ["a seat outside the room", "400 seat_unusable", () => ({ row: 4 })],
    ["row 0", "400 invalid", () => ({ row: 0 })],
    [
      "two students in a seat",
      "400 seat_taken_twice",
      ({ plan }) => ({ ...plan.seats[1], studentId: plan.seats[0].studentId }),
    ],
    [
      "a student in two seats",
      "400 student_seated_twice",
      ({ plan }) => ({ studentId: plan.seats[1].studentId }),
    ],
    [
      "a student of another class",
      "400 student_outside_session",
      async ({ addStudent }) => ({ studentId: (await addStudent()).id }),
    ],
    [
      "a room that the session lacks",
      "400 room_outside_session",
      async ({ addRoom }) => ({ roomId: (await addRoom()).id }),
    ],
    [
      "another school's student",
      "404 not_found",
      async () => ({ studentId: (await (await newSchool()).addStudent()).id }),
    ],
  ])("%s is refused with %s", async (_name, expected, spoil) => {
    const school = await seatedSession({ layout: { blockedSeats: ["2-2"] } });
    const { plan, save, read } = school;
    const seats = plan.seats.with(0, { ...plan.seats[0], ...(await spoil(school)) });

    expect(refusal(await save({ ...plan, seats }))).toBe(expected);
    expect(await read()).toEqual(plan);
  });
});

describe("Seat the rest", () => {
  test("places a newcomer and moves nobody", async () => {
    const { plan, addStudent, classes, manager, path } = await seatedSession();
    const { id: studentId } = await addStudent({ classId: classes[0].id });

    const { seats } = await okBody(manager.post(`${path}/seating/rest`));

    expect(seats).toEqual([...plan.seats, expect.objectContaining({ studentId })]);
  });

  test("starts from the editor's unsaved seats", async () => {
    const { propose, manager, path } = await seatedSession();
    const unsaved = (await propose()).seats.slice(0, 7);

    const { seats } = await okBody(manager.post(`${path}/seating/rest`, { seats: unsaved }));

    expect(seats).toHaveLength(12);
    expect(seats).toEqual(expect.arrayContaining(unsaved));
  });

  test("checks the unsaved seats", async () => {
    const { plan, manager, path } = await seatedSession();
    const seats = [{ ...plan.seats[0], row: 30 }];

    expect(refusal(await manager.post(`${path}/seating/rest`, { seats }))).toBe(
      "400 seat_unusable",
    );
  });
});
