import { Refusal } from "@chalkbell/shared/errors/index.js";
import {
  answerFits,
  answerTo,
  isTotalOnly,
  isWritten,
  scoreOf,
  totalPoints,
} from "@chalkbell/shared/scoring.js";
import { pick } from "es-toolkit";

/** The score of a result's answers or total, unless they do not fit the paper. */
export function checkedScore({ questions }, content) {
  if (isTotalOnly(content)) {
    const points = totalPoints(questions);
    if (content.score > points) throw new Refusal("score_too_high", { points });
    return content.score;
  }

  const { answers } = content;
  if (answers.length !== questions.length) {
    throw new Refusal("answer_count_wrong", { count: questions.length });
  }
  const misfit = questions.find((question) => !answerFits(question, answerTo(question, answers)));
  if (misfit) {
    const code = isWritten(misfit) ? "mark_invalid" : "choice_invalid";
    throw new Refusal(code, pick(misfit, ["no", "points"]));
  }
  return scoreOf(questions, answers);
}
