import { withAnswers } from "../../src/services/key-edits.js";
import { readKeyText } from "../../src/services/key-text.js";

export const NEW_KEY = { questions: [], resultCount: 0 };

export const questionsOf = (text) => withAnswers([], readKeyText(text, NEW_KEY).answers);
export const lettersOf = (questions) => questions.map(({ correct }) => correct ?? "-").join("");
export const each = (questions, field) => questions.map((question) => question[field]);
