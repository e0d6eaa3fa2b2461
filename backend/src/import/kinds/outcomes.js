import { Refusal } from "@chalkbell/shared/errors/index.js";
import { outcomeSchema, subjectSchema } from "@chalkbell/shared/schemas/school.js";
import { foldForSearch, nameKey, tidyLine, tidyParagraphs } from "@chalkbell/shared/text.js";
import { headed, SUBJECT_HEADERS } from "../columns.js";
import { interpretRecords, storable, storableName } from "../entries.js";
import { openUpload } from "../files/open-file.js";
import { spellingKey } from "../names.js";
import { isCaption, isSummary } from "../remarks.js";
import { tableRecords } from "../table.js";

// "FİZ.9.1.1", "E9.1.L1" or "9.1.1", but neither a measure such as 2.5 nor a date.
const CODE = String.raw`(?:(?:\p{Lu}{1,6}\.){0,2}\p{Lu}{1,6}\.?\d{1,3}|\d{1,2}\.\d{1,2})(?:\.\p{Lu}?\d{1,3})+(?!\.?\d)`;
const LEADING_CODE = new RegExp(String.raw`^(${CODE})[\s.:–-]*(.*)`, "su");

// A code in mid-line starts an outcome only if a sentence follows. Otherwise it refers to one.
const BEFORE_CODE = new RegExp(String.raw`\n(?= *${CODE})|\s(?=${CODE}\.? ?\p{Lu})`, "u");
const SPACED_PREFIX = /^(\p{Lu}{1,6}\.) (?=\d)/gmu;
const LETTERED_STEPS = /\n *a\).*/s;

const WEEK_WITHOUT_OUTCOME =
  /tatil|bayram|sinav|\byazili\b|okul temelli|sosyal etkinlik|genel tekrar|\b(holidays?|break|half.term|exams?|revision)\b/;

function isOutcome({ code, outcome = "", text = "" }) {
  const wording = outcome || text;
  if (code && wording) return !isSummary(code);
  if (LEADING_CODE.test(code || outcome.replace(SPACED_PREFIX, "$1"))) return true;

  if (code) return /^\S*\d\S*$/.test(code);

  const uncoded = code === undefined ? outcome : wording;
  return (
    /\p{L}/u.test(uncoded) &&
    !isCaption(uncoded) &&
    !WEEK_WITHOUT_OUTCOME.test(foldForSearch(uncoded))
  );
}

const LAYOUT = {
  kind: "outcomes",
  headers: {
    subject: SUBJECT_HEADERS,
    code: headed(
      "outcome code, learning outcome code, kazanım kodu, öğrenme çıktısı kodu, kazanım no",
      "code, kod, kodu",
    ),
    outcome: headed(
      "outcome text, learning outcome, learning outcomes, outcome, outcomes, kazanım metni, kazanım",
      "kazanımlar, öğrenme çıktısı, öğrenme çıktıları, kazanım ve açıklamaları",
      "kazanımlar ve açıklamaları, öğrenme çıktıları ve süreç bileşenleri",
    ),
    text: headed(
      "text, metin, description, outcome description, kazanım açıklaması, açıklama, tanım",
    ),
  },
  suffices: (has) => has("outcome") || (has("code") && has("text")),
  isRecord: isOutcome,
};

/** A yearly plan has the code and text in one cell, and at times several outcomes in it. */
function outcomesInCell(cell) {
  const parts = tidyParagraphs(cell).replace(SPACED_PREFIX, "$1").split(BEFORE_CODE);
  return parts
    .map((part) => LEADING_CODE.exec(part.trim()))
    .filter(Boolean)
    .map(([, code, text]) => ({ code, text: tidyLine(text.replace(LETTERED_STEPS, "")) }));
}

function outcomesIn({ values, cells, columns }) {
  const text = values.outcome || values.text;
  if (values.code) return [{ code: values.code.replace(/\.$/, ""), text }];

  const found = outcomesInCell(cells[columns.outcome] ?? "");
  if (found.length === 0) return [{ text }];
  return found.map((outcome) => ({ ...outcome, text: outcome.text || values.text }));
}

/** `chosenSubject` is the name of the subject for rows that name none. */
export default async function readOutcomes({ chosenSubject = "", ...upload }) {
  const seen = new Map();
  const table = tableRecords(await openUpload(upload, LAYOUT), LAYOUT);

  function subjectIn({ subject }) {
    if (subject === undefined || (subject === "" && chosenSubject)) return null;
    return storableName("subject", subject, subjectSchema.shape.name);
  }

  return interpretRecords(table, function* (record) {
    const subject = subjectIn(record.values);
    for (const outcome of outcomesIn(record)) {
      const code = storableName("code", outcome.code, outcomeSchema.shape.code);
      const text = storable("text", outcome.text, outcomeSchema.shape.text);
      const key = `${nameKey(subject ?? chosenSubject)}/${nameKey(code)}`;
      const first = seen.get(key);
      if (!first) {
        seen.set(key, { text, place: record.place });
        yield { row: { subject, code, text } };
      } else if (spellingKey(first.text) !== spellingKey(text)) {
        throw new Refusal("import_repeated", { field: "code", value: code, ...first.place });
      }
    }
  });
}
