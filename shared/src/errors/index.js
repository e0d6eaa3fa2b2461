import { accountErrors } from "./accounts.js";
import { boardErrors } from "./boards.js";
import { displayErrors } from "./displays.js";
import { examErrors } from "./exams.js";
import { fieldErrors } from "./fields.js";
import { generalErrors } from "./general.js";
import { importErrors } from "./imports.js";
import { markingErrors } from "./marking.js";
import { reportErrors } from "./reports.js";
import { schoolErrors } from "./school.js";
import { seatingErrors } from "./seating.js";
import { sheetErrors } from "./sheets.js";
import { weekErrors } from "./weeks.js";

/**
 * Every error that the product can give, as `code: { status, en, tr }`.
 * A wording is a string, or a function of the error's details.
 */
export const ERROR_CATALOGUE = {
  ...generalErrors,
  ...fieldErrors,
  ...accountErrors,
  ...schoolErrors,
  ...importErrors,
  ...examErrors,
  ...seatingErrors,
  ...weekErrors,
  ...markingErrors,
  ...sheetErrors,
  ...reportErrors,
  ...boardErrors,
  ...displayErrors,
};

export const isKnownError = (code) => Object.hasOwn(ERROR_CATALOGUE, code);

export function wordError({ code, details = {} }, language = "en") {
  const wording = ERROR_CATALOGUE[code][language];
  return typeof wording === "function" ? wording(details) : wording;
}

/** An expected "no", with a reason that a user can read. Any other error is a fault. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(wordError({ code, details }));
    this.name = "Refusal";
    this.code = code;
    this.details = details;
    this.status = ERROR_CATALOGUE[code].status;
  }
}
