import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { omit } from "es-toolkit";
import { dutySessions } from "../exams/duties.service.js";
import { outcomesOf } from "../outcome-names.js";
import { rightsByExam } from "./access.service.js";

export const withoutCorrect = (question) => omit(question, ["correct", "alsoCorrect"]);

/** Those of the keys that the user may see, with as much of each as they may see. */
export async function showKeys(school, keys) {
  const rights = await rightsByExam(school, keys);
  const visible = keys.filter((key) => rights.get(key.examId).seesQuestions(key));
  const outcomes = await outcomesOf(school, visible);

  return visible.map((key) => {
    const { seesCorrect, mayEditKeys } = rights.get(key.examId);
    return {
      ...key,
      questions: seesCorrect(key) ? key.questions : key.questions.map(withoutCorrect),
      outcomes: key.outcomeIds.map((id) => outcomes[id]),
      correctHidden: !seesCorrect(key),
      mayEdit: mayEditKeys,
    };
  });
}

export async function getKey(school, id) {
  const [key] = await showKeys(school, [await school.store.answerKeys.getById(id)]);
  if (!key) throw new Refusal("not_permitted");
  return key;
}

async function readableExamIds(school, examId) {
  if (examId) await school.store.exams.getById(examId);
  if (overseesSchool(school.user)) return examId;

  const examIds = (await dutySessions(school)).map((session) => session.examId);
  if (examId && !examIds.includes(examId)) throw new Refusal("not_permitted");
  return examId ?? examIds;
}

export async function listKeys(school, query) {
  const examId = await readableExamIds(school, query.examId);
  const page = await school.store.answerKeys.page({ ...query, examId });
  return { ...page, items: await showKeys(school, page.items) };
}
