import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { newSchool, okBody } from "../../support/backend.js";

/** Two classes of 20 with two exams to sit tomorrow, two rooms of 30 and two supervisors. */
async function schoolWithExams() {
  const school = await newSchool();
  const { manager, teacher } = school;
  const classA = await school.addClass({ name: "9/A", students: 20 });
  const classB = await school.addClass({ name: "9/B", students: 20 });
  const classIds = [classA.id, classB.id];
  const maths = await school.addExam({ title: "Maths", classIds });
  const physics = await school.addExam({ title: "Physics", classIds });
  const rooms = [await school.addRoom({ name: "A101" }), await school.addRoom({ name: "A102" })];
  const tomorrow = (time) => school.at(time, { inDays: 1 });

  const request = {
    exams: [maths, physics].map(({ id }) => ({ examId: id, durationMin: 40 })),
    starts: [tomorrow("09:00"), tomorrow("11:00")],
    roomIds: rooms.map((room) => room.id),
    supervisorIds: [teacher.id, manager.id],
  };
  const propose = (changes) => manager.post("/exam-weeks/proposals", { ...request, ...changes });
  const proposeMaths = (choice, changes) =>
    propose({ exams: [{ ...request.exams[0], ...choice }], ...changes });
  const proposed = async (changes) => (await okBody(propose(changes))).sessions;
  const save = (sessions) => manager.post("/exam-weeks", { sessions });
  return {
    ...school,
    classA,
    classB,
    maths,
    rooms,
    tomorrow,
    request,
    propose,
    proposeMaths,
    proposed,
    save,
  };
}

describe("proposing", () => {
  test("a proposal saves nothing", async () => {
    const { proposed, store } = await schoolWithExams();

    expect(await proposed()).toHaveLength(2);
    expect(await store.sessions.count()).toBe(0);
  });

  test("a saved session counts towards the default limit of two a day", async () => {
    const { propose, addSession, classB, tomorrow } = await schoolWithExams();
    await addSession({ classIds: [classB.id], start: tomorrow("15:00") });

    expect((await propose()).body.unplaced).toMatchObject([
      {
        code: "week_daily_limit",
        reason: "9/B would go over the daily limit of 2 exams. Add days, or raise the limit.",
      },
    ]);
  });

  test("a cancelled session is in nobody's way", async () => {
    const { proposed, addSession, maths, request } = await schoolWithExams();
    await addSession({ examId: maths.id, roomIds: request.roomIds, status: "cancelled" });

    expect(await proposed()).toHaveLength(2);
  });

  test("a class that already has a session of the exam is left out", async () => {
    const { proposeMaths, addSession, maths, classA, classB } = await schoolWithExams();
    await addSession({ examId: maths.id, classIds: [classA.id] });

    expect((await proposeMaths()).body.sessions).toMatchObject([{ classIds: [classB.id] }]);
  });

  test("an exam that is scheduled for all its classes is not planned again", async () => {
    const { proposeMaths, addSession, maths } = await schoolWithExams();
    await addSession({ examId: maths.id });

    expect((await proposeMaths()).body).toMatchObject({
      sessions: [],
      unplaced: [{ examId: maths.id, examTitle: "Maths", code: "week_already_scheduled" }],
    });
  });

  test("an exam held at a start gets the room and teacher of its class's lesson then", async () => {
    const { proposeMaths, addLesson, classA, rooms, manager, tomorrow, teacher } =
      await schoolWithExams();
    const hour = { day: 5, startTime: "13:00", endTime: "13:40" };
    await addLesson({ ...hour, classId: classA.id, roomId: rooms[0].id, teacherId: manager.id });
    await addLesson({ ...hour, teacherId: teacher.id });

    const { body } = await proposeMaths({ classIds: [classA.id], start: tomorrow("13:00") });

    expect(body.sessions).toMatchObject([
      { start: tomorrow("13:00"), duties: [{ roomId: rooms[0].id, supervisorId: manager.id }] },
    ]);
  });

  test("a class from outside the exam is refused", async () => {
    const { proposeMaths, addClass } = await schoolWithExams();

    expect(await proposeMaths({ classIds: [(await addClass()).id] })).toBeRefused(
      400,
      "class_outside_exam",
    );
  });

  test("an exam listed twice is refused", async () => {
    const { propose, request } = await schoolWithExams();

    expect(await propose({ exams: [...request.exams, ...request.exams] })).toBeRefused(
      400,
      "invalid",
    );
  });

  test.each(["exams", "roomIds", "supervisorIds"])(
    "another school's %s are not found",
    async (field) => {
      const [{ propose }, other] = [await schoolWithExams(), await schoolWithExams()];

      expect(await propose({ [field]: other.request[field] })).toBeRefused(404, "not_found");
    },
  );
});

test.each(["/exam-weeks/proposals", "/exam-weeks"])("a teacher cannot POST %s", async (path) => {
  const { teacher } = await newSchool();

  expect(await teacher.post(path, {})).toBeRefused(403, "not_permitted");
});

describe("saving", () => {
  test("a proposal sent back unchanged is saved with its duties and seating", async () => {
    const { proposed, save } = await schoolWithExams();
    const sessions = await proposed();

    const response = await save(sessions);

    expect(response.status).toBe(201);
    expect(response.body.sessions).toMatchObject(
      sessions.map(({ examId, start, duties }) => ({
        examId,
        start,
        duties,
        seatingStatus: "ready",
      })),
    );
  });

  test("each session seats its own students in its own rooms", async () => {
    const { manager, save, maths, classA, classB, rooms, tomorrow } = await schoolWithExams();
    const classes = [classA, classB];
    const drafts = classes.map(({ id }, index) => ({
      examId: maths.id,
      classIds: [id],
      roomIds: [rooms[index].id],
      start: tomorrow("09:00"),
      durationMin: 40,
    }));

    const { sessions } = await okBody(save(drafts));

    for (const [index, { id }] of sessions.entries()) {
      const { seats } = await okBody(manager.get(`/sessions/${id}/seating`));
      const inItsRoom = seats.filter((seat) => seat.roomId === rooms[index].id);
      expect(inItsRoom.map((seat) => seat.studentId).sort()).toEqual(
        classes[index].studentIds.toSorted(),
      );
    }
  });

  test("a clash between two of its sessions names the later one's exam", async () => {
    const { proposed, save } = await schoolWithExams();
    const [first, last] = await proposed();

    const response = await save([first, { ...last, start: first.start }]);

    expect(response).toBeRefused(409, "week_not_saved");
    expect(response.body.message).toContain(`because of ${last.examTitle}. Room clash: A101`);
  });

  /** Twenty-five sessions, the last of which has too few seats. */
  async function saveLongWeek({ save, maths, rooms, at }) {
    const sessions = range(25).map((day) => ({
      examId: maths.id,
      start: at("09:00", { inDays: day + 1 }),
      durationMin: 40,
      roomIds: rooms.map((room) => room.id),
    }));
    sessions.at(-1).roomIds = [rooms[0].id];
    return save(sessions);
  }

  test("a session whose students cannot all be seated is named by its index", async () => {
    const response = await saveLongWeek(await schoolWithExams());

    expect(response).toBeRefused(409, "week_not_saved");
    expect(response.body.details).toMatchObject({ index: 24, cause: { code: "over_capacity" } });
  });

  test("a week that is refused at its last session saves nothing", async () => {
    const school = await schoolWithExams();

    await saveLongWeek(school);

    expect(await school.store.sessions.count()).toBe(0);
  });

  test("of two proposals for the same exams saved at once, only one is kept", async () => {
    const { proposed, save, store, tomorrow } = await schoolWithExams();
    const morning = await proposed();
    const afternoon = await proposed({ starts: [tomorrow("13:00"), tomorrow("15:00")] });

    const responses = await Promise.all([save(morning), save(afternoon)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
    expect(await store.sessions.count()).toBe(2);
  });

  test("another school's room is not found", async () => {
    const { proposed, save } = await schoolWithExams();
    const [session] = await proposed();
    const room = await (await newSchool()).addRoom();

    expect(await save([{ ...session, roomIds: [room.id], duties: [] }])).toBeRefused(
      404,
      "week_not_saved",
    );
  });
});
