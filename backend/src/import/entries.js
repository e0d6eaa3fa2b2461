import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { requireRowsWithinLimit } from "./files/limits.js";

const MAX_QUOTED_LENGTH = 60;

// The replacement character, or a letter of UTF-8 that was once read as two of Windows'.
const GARBLED = /\uFFFD|[ÃÄÅ][\u00A1-\u00BF‡–œŸžŒ‰]|â€/;
const FORMULA_ERROR = /^#(N\/A|YOK|[\p{Lu}/0]+[!?]|#+)$/u;

/** A problem or warning about the row at `place`, from an error of the catalogue. */
export const noteAt = (place, code, details = {}) => ({
  ...place,
  code,
  details,
  message: wordError({ code, details }),
});

export const quoted = (value) => value.slice(0, MAX_QUOTED_LENGTH).toWellFormed();

export const badValue = (code, field, value) => new Refusal(code, { field, value: quoted(value) });

export function present(field, value) {
  if (!value) throw new Refusal("import_value_missing", { field });
  return value;
}

/** The value, if it is fit to store in a record's text field with this schema. */
export function storable(field, value, { maxLength: limit }) {
  present(field, value);
  if (value.length > limit) throw new Refusal("import_value_too_long", { field, limit });
  if (GARBLED.test(value)) throw badValue("import_value_garbled", field, value);
  if (FORMULA_ERROR.test(value)) throw badValue("import_value_converted", field, value);
  return value;
}

/** Excel saves "?" for each letter that the chosen encoding lacks, and no name has one. */
export function storableName(field, value, schema) {
  if (storable(field, value, schema).includes("?")) {
    throw badValue("import_value_garbled", field, value);
  }
  return value;
}

/**
 * Turns records into `entries`, each `{ place, row, … }`, and `problems`.
 * `interpret` gives a record's entries without their place, or throws its problem.
 */
export function interpretRecords({ records, skippedSheets }, interpret) {
  const entries = [];
  const problems = [];
  for (const record of records) {
    try {
      if (record.overflows) throw new Refusal("import_extra_cells");
      for (const entry of interpret(record)) entries.push({ place: record.place, ...entry });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(noteAt(record.place, error.code, error.details));
    }
    requireRowsWithinLimit(entries.length);
  }
  if (entries.length + problems.length === 0) throw new Refusal("import_empty");
  return { entries, problems, skippedSheets };
}
