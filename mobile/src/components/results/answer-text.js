import { BLANK, CHOICES, DOUBLE_MARK } from "@chalkbell/shared/scoring.js";

/** A stored answer in words: "B", "Blank", "2 marks" or "7.5". */
export function answerText(answer, { say, number }) {
  if (answer === BLANK) return say("results.verdicts.blank");
  if (answer === DOUBLE_MARK) return say("results.verdicts.double");
  return CHOICES.includes(answer) ? answer : number(Number(answer), 4);
}
