import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { backend, okBody } from "../support/backend.js";
import { eventually } from "../support/boards.js";
import { schoolWithKey } from "../support/marked-exam.js";
import { waitingLocks } from "../support/tables.js";

const CLASS_SIZE = 3;

const letter = fc.constantFrom("A", "B", "C");
const choice = fc.oneof(letter, fc.constantFrom("", "*"));
const writtenMark = fc.constantFrom("", "0", "0.1", "0.25");

const questionChange = fc.record({
  correct: letter,
  alsoCorrect: fc.array(letter, { maxLength: 1 }),
  points: fc.constantFrom(0.2, 1, 3.33, 10),
  voided: fc.constantFrom(false, false, true),
  outcome: fc.constantFrom(0, 1, null),
});

const sheet = fc.oneof(
  { weight: 4, arbitrary: fc.record({ answers: fc.tuple(choice, choice, writtenMark) }) },
  { weight: 1, arbitrary: fc.record({ score: fc.constantFrom(0, 0.2) }) },
);

const student = fc.nat(2 * CLASS_SIZE - 1);
const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ save: student, sheet }) },
  { weight: 2, arbitrary: fc.record({ remove: student }) },
  {
    weight: 1,
    arbitrary: fc.record({ rekey: fc.tuple(questionChange, questionChange, questionChange) }),
  },
);
const rounds = fc.array(fc.array(step, { minLength: 4, maxLength: 8 }), {
  minLength: 4,
  maxLength: 5,
});

async function schoolWithTwoClasses() {
  const school = await schoolWithKey({ correct: "ABW", students: CLASS_SIZE });
  const { examId, classId, studentIds, outcome, session } = school;
  const other = await school.addExamClass({ students: CLASS_SIZE });
  await school.addSession({ examId, classIds: [other.id], start: session.start });
  const second = await school.addOutcome({ subjectId: outcome.subjectId, code: "M.9.2" });
  return {
    ...school,
    classIds: [classId, other.id],
    studentIds: [...studentIds, ...other.studentIds],
    outcomeIds: [outcome.id, second.id],
  };
}

const stored = async ({ store, key }) => ({
  key: await store.answerKeys.getById(key.id),
  results: await store.results.all(),
});

function send(
  { manager, examId, studentIds, outcomeIds },
  { key, results },
  { save, sheet, remove, rekey },
) {
  if (rekey) {
    const questions = rekey.map(({ outcome, ...change }, index) => ({
      ...key.questions[index],
      ...change,
      outcomeId: outcomeIds[outcome],
    }));
    return manager.put(`/answer-keys/${key.id}`, { ...key, questions });
  }
  const studentId = studentIds[save ?? remove];
  const { id, version } = results.find((result) => result.studentId === studentId) ?? {};
  if (!sheet) return manager.delete(`/results/${id}`);
  const body = { examId, studentId, version, ...sheet };
  return id ? manager.put(`/results/${id}`, body) : manager.post("/results", body);
}

/** One class's report, worked out without any of the product's scoring code. */
function byArithmetic(key, results, outcomeIds) {
  const counted = key.questions.filter((question) => !question.voided);
  const answered = results.filter((result) => result.answers.length > 0);
  function earned({ no, kind, points, correct, alsoCorrect }, { answers }) {
    if (kind === "written") return Math.min(Number(answers[no - 1]), points);
    return [correct, ...alsoCorrect].includes(answers[no - 1]) ? points : 0;
  }
  const scoreOn = (questions) => (result) =>
    sum(questions.map((question) => earned(question, result)));
  const scores = results.map((result) =>
    answered.includes(result) ? scoreOn(counted)(result) : result.score,
  );
  const near = (value) => expect.closeTo(value, 3);

  return {
    overall: {
      average: results.length > 0 ? near(sum(scores) / scores.length) : null,
      resultCount: results.length,
      absentCount: CLASS_SIZE - results.length,
    },
    outcomes: outcomeIds.flatMap((outcomeId) => {
      const questions = counted.filter((question) => question.outcomeId === outcomeId);
      const possible = answered.length * sum(questions.map(({ points }) => points));
      const success = (100 * sum(answered.map(scoreOn(questions)))) / possible;
      return possible > 0 ? [{ outcomeId, success: near(success) }] : [];
    }),
  };
}

test("reports match plain arithmetic after simultaneous saves, key changes and deletions", async () => {
  const property = fc.asyncProperty(rounds, async (stepsByRound) => {
    const school = await schoolWithTwoClasses();
    const { manager, examId, classIds, outcomeIds } = school;

    for (const steps of stepsByRound) {
      const before = await stored(school);
      const replies = await Promise.all(steps.map((next) => send(school, before, next)));
      expect(replies.filter((reply) => reply.serverError)).toEqual([]);

      const { key, results } = await stored(school);
      for (const classId of classIds) {
        const ofClass = results.filter((result) => result.classId === classId);
        const report = await okBody(manager.get("/reports", { examId, classId }));
        expect(report).toMatchObject(byArithmetic(key, ofClass, outcomeIds));
      }
    }
  });

  await fc.assert(property, { seed: 7, numRuns: 8, endOnFailure: true });
});

test("a gap that is opened while its exam is being deleted waits, and leaves the exam out", async () => {
  const { context, manager, examId, classId, outcome, mark } = await schoolWithKey();
  await mark("EEEE");

  const { reply } = await context.exclusively(async ({ store }) => {
    const reply = okBody(manager.get("/reports/gap", { classId, outcomeId: outcome.id }));
    await eventually(async () => expect(await waitingLocks(backend.databaseUrl)).toBe(1));
    await store.exams.remove(examId);
    return { reply };
  });

  expect((await reply).questions).toEqual([]);
});
