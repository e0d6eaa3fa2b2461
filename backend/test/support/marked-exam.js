import {
  answersFrom,
  markingBuilders,
  questionsFrom,
} from "../../../dev/support/marking-builders.js";
import { newSchool } from "./backend.js";

/**
 * A school whose `teacher` has the class 9/A, which sat an exam yesterday unless `inDays` says
 * otherwise, under a `supervisor` and a `marker`. Every question is worth 10 and has one outcome.
 */
export async function schoolWithKey({
  correct = "ABCD",
  students = 3,
  inDays = -1,
  ...fields
} = {}) {
  const school = await newSchool(fields);
  const { addKey, addResult } = markingBuilders(school);
  const supervisor = await school.addStaff("teacher");
  const marker = await school.addStaff("teacher");
  const classGroup = await school.addClass({
    name: "9/A",
    students,
    teacherIds: [school.teacher.id],
  });
  const { id: classId, studentIds } = classGroup;
  const outcome = await school.addOutcome({ code: "M.9.1", text: "Solves equations" });
  const exam = await school.addExam({ classIds: [classId], subjectIds: [outcome.subjectId] });
  const examId = exam.id;
  const session = await school.addSession({
    examId,
    start: school.at("09:00", { inDays }),
    supervisorIds: [supervisor.id],
    markerIds: [marker.id],
  });
  const key = await addKey({
    examId,
    questions: questionsFrom(correct, { outcomeId: outcome.id }),
  });

  /** Adds a class of one student to the exam, and to none of its sessions. */
  async function addExamClass(classFields) {
    const added = await school.addClass({ name: "9/B", students: 1, ...classFields });
    const { classIds } = await school.store.exams.getById(examId);
    await school.store.exams.update(examId, { classIds: [...classIds, added.id] });
    return added;
  }

  return {
    ...school,
    addKey,
    addResult,
    addExamClass,
    supervisor,
    marker,
    classId,
    studentIds,
    outcome,
    examId,
    session,
    key,
    /** An unsaved result for the student at this place in the class. */
    draft: (marked, place = 0) => ({
      examId,
      studentId: studentIds[place],
      answers: answersFrom(marked),
    }),
    /** Saves a result for each student in turn: letters for answers, or a number for a total. */
    mark: (...sheets) =>
      Promise.all(
        sheets.map((sheet, place) =>
          addResult({
            examId,
            studentId: studentIds[place],
            ...(typeof sheet === "number" ? { score: sheet } : { marked: sheet }),
          }),
        ),
      ),
    /** The key, unsaved, with changes to its first question. */
    keyWithFirst: (changes) => ({
      ...key,
      questions: key.questions.with(0, { ...key.questions[0], ...changes }),
    }),
  };
}
