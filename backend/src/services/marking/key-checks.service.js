import { Refusal } from "@chalkbell/shared/errors/index.js";
import { coversClass, paperForClass, sameLayout } from "@chalkbell/shared/papers.js";
import { compact, difference, uniq } from "es-toolkit";
import { outcomesOf } from "../outcome-names.js";
import { requireLive } from "../references.js";

const idsIn = (questions, field) => uniq(compact(questions.map((question) => question[field])));

/** Refuses to take out a class that has results. `filter` says which results those would be. */
export async function refuseDroppingResults({ store }, filter) {
  const result = await store.results.findFirst(filter);
  if (result) throw new Refusal("class_has_results", { name: result.className });
}

async function checkClasses(school, { draft, before, exam }) {
  const { classes, answerKeys } = school.store;
  const known = [...exam.classIds, ...(before?.classIds ?? [])];
  const [stray] = await classes.getByIds(difference(draft.classIds, known));
  if (stray) throw new Refusal("class_outside_exam", { name: stray.name });

  const papers = await answerKeys.all({ examId: exam.id });
  const others = papers.filter((paper) => paper.id !== before?.id);
  const takenId = [...known, ...others.flatMap((paper) => paper.classIds)].find(
    (classId) => coversClass(draft, classId) && paperForClass(others, classId),
  );
  if (takenId)
    throw new Refusal("class_has_paper", { name: (await classes.getById(takenId)).name });

  if (!before) return;
  const droppedIds = known.filter((classId) => !coversClass(draft, classId));
  await refuseDroppingResults(school, { paperId: before.id, classId: droppedIds });
}

function checkLayout({ draft, before }) {
  if (before?.resultCount > 0 && !sameLayout(before.questions, draft.questions)) {
    throw new Refusal("key_layout_fixed");
  }
  if (draft.questions.some((question, index) => question.no !== index + 1)) {
    throw new Refusal("questions_misnumbered");
  }
}

async function withSubjects(school, { draft, before, exam }) {
  const outcomeIds = idsIn(draft.questions, "outcomeId");
  await requireLive(school.store.outcomes, outcomeIds, before?.outcomeIds);
  const outcomes = await outcomesOf(school, [{ outcomeIds }]);
  const onlySubjectId = exam.subjectIds.length === 1 ? exam.subjectIds[0] : null;

  const questions = draft.questions.map((question) => {
    const outcome = outcomes[question.outcomeId];
    if (!outcome) return { ...question, subjectId: question.subjectId ?? onlySubjectId };

    if (question.subjectId && question.subjectId !== outcome.subjectId) {
      throw new Refusal("outcome_outside_subject", { name: outcome.code });
    }
    return { ...question, subjectId: outcome.subjectId };
  });

  const subjectIds = idsIn(questions, "subjectId");
  const kept = [...exam.subjectIds, ...(before?.subjectIds ?? [])];
  await requireLive(school.store.subjects, subjectIds, kept);
  return { ...draft, questions, subjectIds, outcomeIds };
}

/** Takes `{ draft, before, exam }`, and gives the key as it would be stored or refuses it. */
export async function checkedKey(school, change) {
  checkLayout(change);
  await checkClasses(school, change);
  return withSubjects(school, change);
}
