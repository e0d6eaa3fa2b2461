import { newSchool } from "./server.js";

/**
 * A school whose `teacher` has 9A and not 9B. Both sat "Algebra" two days ago, whose key is
 * AAAAAAAAAA: five questions on inequalities and then five on sets, at 10 points each.
 * `sheets` are the answers of 9A's first students, and `otherSheets` those of 9B's.
 */
export async function reportedSchool({ sheets, otherSheets = [], students = sheets.length }) {
  const { markingBuilders, questionsFrom } = await importInNode(
    "@chalkbell/dev/support/marking-builders.js",
  );
  const school = await newSchool();
  const { addKey, addResult } = markingBuilders(school);
  const { id: subjectId } = await school.addSubject({ name: "Mathematics" });
  const [inequalities, sets] = [
    await school.addOutcome({ subjectId, code: "M.1", text: "Solves inequalities" }),
    await school.addOutcome({ subjectId, code: "M.2", text: "Uses sets" }),
  ];
  const own = await school.addClass({ name: "9A", students, teacherIds: [school.teacher.id] });
  const other = await school.addClass({ name: "9B", students: otherSheets.length });
  const { id: examId } = await school.addExam({
    title: "Algebra",
    classIds: [own.id, other.id],
    subjectIds: [subjectId],
  });
  await school.addSession({ examId, start: school.at("09:00", { inDays: -2 }) });
  const questions = questionsFrom("AAAAAAAAAA").map((question) => ({
    ...question,
    outcomeId: question.no <= 5 ? inequalities.id : sets.id,
  }));
  await addKey({ examId, questions });

  async function mark(classGroup, answers) {
    const roll = await school.store.students.all({ classId: classGroup.id });
    for (const [place, marked] of answers.entries())
      await addResult({ examId, studentId: roll[place].id, marked });
    return roll;
  }
  await mark(other, otherSheets);

  return { ...school, examId, classId: own.id, inequalities, roll: await mark(own, sheets) };
}
