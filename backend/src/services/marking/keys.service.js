import { Refusal } from "@chalkbell/shared/errors/index.js";
import { coversClass, sameLayout } from "@chalkbell/shared/papers.js";
import { isTotalOnly, scoreOf } from "@chalkbell/shared/scoring.js";
import { isEqual, omit, partition, uniq, xor } from "es-toolkit";
import { idsOf, refuseIfStale } from "../records.js";
import { flagSeating } from "../seating/attention.service.js";
import { countPrintedSheets, isPrintedFor } from "../sheets/codes.service.js";
import { getEditingAccess } from "./access.service.js";
import { checkedKey } from "./key-checks.service.js";
import { getKey } from "./key-reading.service.js";
import { retally } from "./tallies.service.js";

export async function getEditableKey(school, id) {
  const key = await school.store.answerKeys.getById(id);
  const { exam } = await getEditingAccess(school, key);
  return { key, exam };
}

/** Auto-seat keeps papers apart, so coming plans need a look when classes change paper. */
async function flagSeatingIfSplit(school, examId) {
  if ((await school.store.answerKeys.count({ examId })) < 2) return;
  await flagSeating(school, { examId, startsAfter: school.now().toISOString() });
}

const markScheme = (key) =>
  key.questions.map((question) => omit(question, ["subjectId", "outcomeId"]));

/** The key as it would be saved, and what that would do to its results. */
async function planChange(school, id, draft) {
  const { key: before, exam } = await getEditableKey(school, id);
  if (draft.examId !== before.examId) throw new Refusal("key_changes_exam");
  refuseIfStale(draft, await getKey(school, id));
  const key = await checkedKey(school, { draft, before, exam });

  const results = await school.store.results.all({ paperId: id });
  const [totals, answered] = partition(results, isTotalOnly);
  return {
    before,
    key,
    classIds: uniq(results.map((result) => result.classId)),
    flaggedIds: isEqual(markScheme(before), markScheme(key)) ? [] : idsOf(totals),
    newScores: answered.flatMap((result) => {
      const score = scoreOf(key.questions, result.answers);
      return score === result.score ? [] : [{ id: result.id, score }];
    }),
  };
}

export const addKey = (school, draft) =>
  school.exclusively(async (school) => {
    const { exam } = await getEditingAccess(school, draft);
    const { id } = await school.store.answerKeys.insert(await checkedKey(school, { draft, exam }));
    await flagSeatingIfSplit(school, exam.id);
    return getKey(school, id);
  });

/** The printed sheets of the students whose classes leave the paper. */
async function countSheetsLeftBehind({ store }, before, key) {
  const sheets = await store.sheets.all({ paperId: before.id });
  const good = sheets.filter((sheet) => isPrintedFor(sheet, before));
  const students = await store.students.all({ id: good.map((sheet) => sheet.studentId) });
  return students.filter(
    ({ classId }) => coversClass(before, classId) && !coversClass(key, classId),
  ).length;
}

/** What the editor says before it saves. This refuses whatever saving would. */
export async function previewKeyChange(school, id, draft) {
  const { before, key, newScores, flaggedIds } = await planChange(school, id, draft);
  const layoutChanged = !sameLayout(before.questions, key.questions);
  return {
    resultCount: before.resultCount,
    changedCount: newScores.length,
    flaggedCount: flaggedIds.length,
    layoutChanged,
    outdatedSheetCount: layoutChanged
      ? await countPrintedSheets(school, before)
      : await countSheetsLeftBehind(school, before, key),
  };
}

export const reviseKey = (school, id, draft) =>
  school.exclusively(async (school) => {
    const { answerKeys, results } = school.store;
    const { before, key, classIds, newScores, flaggedIds } = await planChange(school, id, draft);
    const saved = await answerKeys.update(id, key);
    await results.patchEach(newScores);
    await results.patch({ id: flaggedIds }, { needsReview: true });
    await retally(school, saved, classIds);
    if (xor(before.classIds, key.classIds).length > 0) await flagSeatingIfSplit(school, key.examId);
    return getKey(school, id);
  });

export const removeKey = (school, id) =>
  school.exclusively(async (school) => {
    const { key } = await getEditableKey(school, id);
    if (key.resultCount > 0) throw new Refusal("key_has_results", { count: key.resultCount });
    await flagSeatingIfSplit(school, key.examId);
    await school.store.answerKeys.remove(id);
  });
