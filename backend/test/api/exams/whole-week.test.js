import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { markingBuilders } from "../../../../dev/support/marking-builders.js";
import { clock, newSchool, okBody } from "../../support/backend.js";

test("an exam week runs from its proposal to a make-up's result", async () => {
  const school = await newSchool();
  const { manager, teacher, at } = school;
  const classGroup = await school.addClass({ students: 2 });
  const [present, absent] = classGroup.studentIds;
  const exams = await Promise.all(
    range(3).map(() => school.addExam({ classIds: [classGroup.id] })),
  );
  const staffing = { roomIds: [(await school.addRoom()).id], supervisorIds: [teacher.id] };

  const proposal = await okBody(
    manager.post("/exam-weeks/proposals", {
      ...staffing,
      exams: exams.map(({ id }) => ({ examId: id, durationMin: 40 })),
      starts: [4, 5, 6].map((inDays) => at("09:00", { inDays })),
    }),
  );
  const [session] = (await okBody(manager.post("/exam-weeks", proposal))).sessions;
  const { examId } = session;
  await markingBuilders(school).addKey({ examId, correct: "AB" });
  const mark = (studentId, answers) =>
    okBody(teacher.post("/results", { examId, studentId, answers }));

  clock.set(session.start);
  const entries = [
    { studentId: present, attendance: "present" },
    { studentId: absent, attendance: "absent" },
  ];
  await okBody(teacher.put(`/sessions/${session.id}/register`, { entries }));
  await mark(present, ["A", "B"]);

  const { makeUp } = await okBody(manager.get(`/sessions/${session.id}/absentees`));
  const start = at("13:00", { inDays: 8 });
  await okBody(manager.post("/sessions", { ...makeUp, ...staffing, start, durationMin: 40 }));
  clock.set(at("14:00", { inDays: 8 }));
  await mark(absent, ["A", "C"]);

  const report = await okBody(manager.get("/reports", { examId }));
  expect(report.classes).toMatchObject([{ average: 15, resultCount: 2, absentCount: 0 }]);
});
