import { describe, expect, test } from "vitest";
import { markingBuilders } from "../../../../dev/support/marking-builders.js";
import { clock, newSchool, okBody } from "../../support/backend.js";
import { seatedSession, unseatedSession } from "../../support/seating.js";

const marking = (attendance, ...seats) => ({
  entries: seats.map(({ studentId }) => ({ studentId, attendance })),
});

describe("the register", () => {
  test("keeps what two rooms' supervisors save at the same time", async () => {
    const { plan, path, teacher, addStaff, changeSession, manager } = await seatedSession();
    const colleague = await addStaff("teacher");
    await changeSession({ supervisorIds: [teacher.id, colleague.id] });

    await Promise.all([
      okBody(teacher.put(`${path}/register`, marking("present", ...plan.seats.slice(0, 6)))),
      okBody(colleague.put(`${path}/register`, marking("absent", ...plan.seats.slice(6, 8)))),
    ]);

    expect((await okBody(manager.get(`${path}/absentees`))).rooms).toMatchObject([
      { name: "A101", present: 6, absent: 0, unrecorded: 0 },
      { name: "A102", present: 0, absent: 2, unrecorded: 4 },
    ]);
  });

  test("may be taken by a marker", async () => {
    const { plan, path, addStaff, changeSession } = await seatedSession();
    const marker = await addStaff("teacher");
    await changeSession({ markerIds: [marker.id] });
    const [seat] = plan.seats;

    const { students } = await okBody(marker.put(`${path}/register`, marking("absent", seat)));

    expect(students.find(({ id }) => id === seat.studentId).attendance).toBe("absent");
  });

  test("can have a mark taken back, which leaves the plan as it was", async () => {
    const { plan, path, teacher } = await seatedSession();
    await okBody(teacher.put(`${path}/register`, marking("absent", plan.seats[0])));

    const after = await okBody(teacher.put(`${path}/register`, marking(null, plan.seats[0])));

    expect(after).toEqual(plan);
  });

  test("saves nothing when it names a student from outside the session", async () => {
    const { plan, path, teacher, addStudent, read } = await seatedSession();
    const entries = marking("absent", plan.seats[0], { studentId: (await addStudent()).id });

    const response = await teacher.put(`${path}/register`, entries);

    expect(response.body.code).toBe("register_out_of_date");
    expect(await read()).toEqual(plan);
  });

  test("is refused for a cancelled session", async () => {
    const { plan, path, teacher, changeSession } = await seatedSession();
    await changeSession({ status: "cancelled" });

    const response = await teacher.put(`${path}/register`, marking("absent", plan.seats[0]));

    expect(response.body.code).toBe("register_of_cancelled_session");
  });
});

describe("absentees", () => {
  async function withOneAbsentInEachRoom() {
    const school = await seatedSession();
    const { plan, path, manager } = school;
    const empty = [plan.seats[0], plan.seats.at(-1)];
    await okBody(manager.put(`${path}/register`, marking("absent", ...empty)));
    return {
      ...school,
      absentIds: empty.map((seat) => seat.studentId),
      absentees: () => okBody(manager.get(`${path}/absentees`)),
    };
  }

  const scheduleMakeUp = async ({ absentees, addSession, at }) =>
    addSession({ ...(await absentees()).makeUp, start: at("09:00", { inDays: 7 }) });

  test("of all rooms are the whole roster of their make-up", async () => {
    const school = await withOneAbsentInEachRoom();

    const makeUp = await scheduleMakeUp(school);

    const { students } = await okBody(school.manager.get(`/sessions/${makeUp.id}/seating`));
    expect(new Set(students.map(({ id }) => id))).toEqual(new Set(school.absentIds));
  });

  test("who have a make-up are not offered a second", async () => {
    const school = await withOneAbsentInEachRoom();

    const { id: makeUpSessionId } = await scheduleMakeUp(school);

    expect(await school.absentees()).toMatchObject({
      items: [{ makeUpSessionId }, { makeUpSessionId }],
      makeUp: null,
    });
  });

  test("who have since left the school are not offered one", async () => {
    const { admin, absentIds, absentees } = await withOneAbsentInEachRoom();
    clock.advance({ days: 2 });

    await okBody(admin.delete(`/students/${absentIds[0]}`));

    expect((await absentees()).makeUp.studentIds).toEqual([absentIds[1]]);
  });

  test("of a finished session are all who have no result and were not recorded present", async () => {
    const school = await withOneAbsentInEachRoom();
    const { plan, path, manager, session, absentees } = school;
    const { addKey, addResult } = markingBuilders(school);
    clock.advance({ days: 2 });
    await okBody(manager.put(`${path}/register`, marking("present", ...plan.seats.slice(1, 9))));
    await addKey({ examId: session.examId, correct: "A" });
    await addResult({ examId: session.examId, studentId: plan.seats[9].studentId, marked: "A" });

    const { items } = await absentees();

    const expectedIds = [...school.absentIds, plan.seats[10].studentId];
    expect(new Set(items.map(({ id }) => id))).toEqual(new Set(expectedIds));
  });
});

describe("printing", () => {
  const textOf = (response) =>
    response.text.replace(/<style>.*?<\/style>|<[^>]*>/gs, " ").replace(/\s+/g, " ");
  const count = (text, part) => text.split(part).length - 1;

  test("a hall goes on several pages, with each student on one of them", async () => {
    const { plan, path, teacher } = await seatedSession({ layout: { rows: 30, cols: 30 } });

    const text = textOf(await teacher.get(`${path}/print/seating-plan`));

    expect(text).toContain("Rows 16–30, columns 25–30");
    expect(plan.students.map(({ fullName }) => count(text, `${fullName} `))).toEqual(
      plan.students.map(() => 1),
    );
  });

  test("each page of the pack has the school and the date, in the school's language", async () => {
    const { path, manager } = await seatedSession({ language: "tr" });

    const { text } = await manager.get(`${path}/print/pack`);

    const parts = ['class="sheet"', "Riverside High School", "8 Ocak 2027, 09:00–10:00"];
    expect(parts.map((part) => count(text, part))).toEqual([9, 9, 9]);
  });

  test("a class's notice gives each student's room and seat", async () => {
    const { plan, path, manager } = await seatedSession();
    const { studentId, row, col } = plan.seats.at(-1);
    const { fullName, number } = plan.students.find(({ id }) => id === studentId);

    const notices = await manager.get(`${path}/print/pack`, { section: "class-notices" });

    expect(textOf(notices)).toContain(`${fullName} ${number} A102 ${row}-${col}`);
  });

  test("papers are counted for each room and in all", async () => {
    const school = await unseatedSession();
    const { session, classes, manager, path } = school;
    const { addKey } = markingBuilders(school);
    await addKey({ examId: session.examId, name: "Junior", classIds: [classes[0].id] });
    await addKey({ examId: session.examId, name: "Senior", classIds: [classes[1].id] });
    await school.changeSession({ roomIds: [session.roomIds[0]] });
    await school.seatEveryone();

    const counts = await manager.get(`${path}/print/pack`, { section: "paper-counts" });

    expect(textOf(counts)).toContain(
      "All rooms Junior 6 All rooms Senior 6 A101 Junior 6 A101 Senior 6",
    );
  });

  test("a plan that needs attention says so, and lists who has no seat", async () => {
    const { path, manager, addStudent, classes } = await seatedSession();
    await addStudent({ classId: classes[0].id, fullName: "Işıl Yeni" });

    const page = await manager.get(`${path}/print/seating-plan`);

    expect(textOf(page)).toMatch(/Students without a seat \(check the plan\).* Işıl Yeni/);
  });

  test("a name that looks like markup stays text", async () => {
    const { path, manager, addStudent, classes, seatEveryone } = await unseatedSession();
    await addStudent({ classId: classes[0].id, fullName: "<em>Ali</em>" });
    await seatEveryone();

    const { text } = await manager.get(`${path}/print/pack`);

    expect([count(text, "<em>"), count(text, "&lt;em&gt;Ali")]).toEqual([0, 4]);
  });
});

describe("permissions", () => {
  const FOR_MANAGERS = ["put seating", "post seating/auto", "post seating/rest", "get absentees"];
  const FOR_STAFF_ON_DUTY = [
    "get seating",
    "put register",
    "get print/seating-plan",
    "get print/pack",
  ];

  async function refusals(client, path, routes) {
    const found = {};
    for (const route of routes) {
      const [method, tail] = route.split(" ");
      const input = { version: 0, seats: [], entries: [] };
      found[route] = (await client[method](`${path}/${tail}`, input)).body.code;
    }
    return found;
  }
  const all = (routes, code) => Object.fromEntries(routes.map((route) => [route, code]));

  test("a supervisor may not do a manager's part", async () => {
    const { teacher, path } = await unseatedSession();

    expect(await refusals(teacher, path, FOR_MANAGERS)).toEqual(all(FOR_MANAGERS, "not_permitted"));
  });

  test("a teacher who is not on duty may not read, print or take the register", async () => {
    const { addStaff, path } = await unseatedSession();
    const offDuty = await addStaff("teacher");

    expect(await refusals(offDuty, path, FOR_STAFF_ON_DUTY)).toEqual(
      all(FOR_STAFF_ON_DUTY, "not_permitted"),
    );
  });

  test("another school's session is not found", async () => {
    const { path } = await unseatedSession();
    const { admin } = await newSchool();
    const routes = [...FOR_MANAGERS, ...FOR_STAFF_ON_DUTY];

    expect(await refusals(admin, path, routes)).toEqual(all(routes, "not_found"));
  });
});
