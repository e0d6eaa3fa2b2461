import { MAX_QUESTIONS } from "@chalkbell/shared/papers.js";
import { isWritten } from "@chalkbell/shared/scoring.js";
import { difference, dropWhile, range } from "es-toolkit";

const FOREIGN = /\p{L}*[^A-E\d\s.,;:|()=-]\p{L}*/u;
const STARTS_AT_ONE = /^\W*0*1\D/;
const NUMBERS_THEN_LETTERS = /\d[^A-E]*\D*/g;
const ROW_OVER_ROW = /^[^A-E\n]+\n\D+$/;
const EMPTY_CELL = /(^|[,;|\t]) *[,;|\t]|\t$/;
const PLAIN_LINE = /^[A-E\s,;|]*$/;
const DASHED_LINE = /^ *([A-E] *[.-] *)+[A-E]? *$/;
const QUOTED_LENGTH = 24;

const lettersIn = (text) => text.match(/[A-E]/g) ?? [];
const numbersIn = (text) => text.match(/\d+/g).map(Number);

const unclear = (reason, text) => ({
  problem: { reason, text: text.trim().replace(/\s+/g, " ").slice(0, QUOTED_LENGTH) },
});

// A leading tab stays, since it is a spreadsheet's empty first cell.
const tidied = (typed) =>
  typed
    .normalize("NFKC")
    .trimEnd()
    .toUpperCase()
    .replace(/\r\n?/g, "\n")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/["“”\p{Cf}]|^\s*\n|\.$/gu, "");

/** A title is dropped only above question 1, where it cannot be a mistyped line of answers. */
function withoutTitle(text) {
  const isTitle = (line) => FOREIGN.test(line) || !/\w/.test(line);
  const rest = dropWhile(text.split("\n"), isTitle).join("\n");
  return STARTS_AT_ONE.test(rest) ? rest : text;
}

/** "1-A", or a table's row of numbers over its row of letters. */
function pairsUp(run) {
  const numbers = numbersIn(run);
  const isTable = ROW_OVER_ROW.test(run) && numbers.every((no, index) => no === numbers[0] + index);
  return lettersIn(run).length === numbers.length && (numbers.length === 1 || isTable);
}

function readNumbered(text) {
  const [lead] = text.split(/\d/);
  const runs = text.match(NUMBERS_THEN_LETTERS);
  const unpaired = lettersIn(lead).length > 0 ? lead : runs.find((run) => !pairsUp(run));
  if (unpaired) return unclear("unpaired", unpaired);

  const numbers = numbersIn(text);
  const repeated = numbers.find((no, index) => numbers.indexOf(no) < index);
  if (repeated) return { problem: { reason: "repeated", no: repeated } };
  return { answers: lettersIn(text).map((letter, index) => ({ no: numbers[index], letter })) };
}

/** Where a dash, an empty cell or an empty line may stand for a question with no answer. */
function findGap(text) {
  const lines = text.split("\n");
  const isColumn = lines.every((line) => lettersIn(line).length <= 1);
  const blankLine = isColumn && /[A-E].*\n.*[A-E]/.test(text) && text.match(/.+\n\s*\n.+/);
  if (blankLine) return blankLine[0];
  return lines.find(
    (line) => EMPTY_CELL.test(line) || !(PLAIN_LINE.test(line) || DASHED_LINE.test(line)),
  );
}

function readInOrder(text, numbers) {
  const gap = findGap(text);
  if (gap) return unclear("gap", gap);

  const groups = text.match(/[A-E]+/g);
  const joined = groups.find((group) => group.length > 1);
  const hasLoneLetters = groups.slice(0, -1).some((group) => group.length === 1);
  if (joined && hasLoneLetters) return unclear("joined", joined);

  const letters = lettersIn(text);
  if (letters.length > numbers.length) return { problem: { reason: "outside" } };
  return { answers: letters.map((letter, index) => ({ no: numbers[index], letter })) };
}

function reasonAgainst(no, { questions, resultCount }) {
  if (no < 1 || no > MAX_QUESTIONS) return "outside";
  if (no > questions.length) return resultCount > 0 ? "fixed" : undefined;
  return isWritten(questions[no - 1]) ? "written" : undefined;
}

/**
 * Reads typed or pasted answers for a key, as `{ answers: [{ no, letter }] }`. Letters without
 * numbers go to its choice questions in order, starting at `from`. One wrong guess would shift
 * every later answer, so anything unclear gives `{ problem: { reason, text, no } }` instead.
 */
export function readKeyText(typed, key, from = 1) {
  const text = withoutTitle(tidied(typed));
  // The last such line is named, since the first may be a harmless title.
  const foreign = text.split("\n").findLast((line) => FOREIGN.test(line));
  if (foreign) return unclear("foreign", foreign.match(FOREIGN)[0]);
  if (lettersIn(text).length === 0) return { problem: { reason: "empty" } };

  const written = key.questions.filter(isWritten).map((question) => question.no);
  const reading = /\d/.test(text)
    ? readNumbered(text)
    : readInOrder(text, difference(range(from, MAX_QUESTIONS + 1), written));

  const misfit = reading.answers?.find(({ no }) => reasonAgainst(no, key));
  return misfit ? { problem: { reason: reasonAgainst(misfit.no, key), no: misfit.no } } : reading;
}
