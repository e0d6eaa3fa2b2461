import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_IMPORT_ROWS } from "@chalkbell/shared/schemas/imports.js";

/** Takes the number of rows that are not empty, one of which is the header. */
export function requireRowsWithinLimit(count) {
  if (count - 1 > MAX_IMPORT_ROWS) {
    throw new Refusal("import_too_many_rows", { limit: MAX_IMPORT_ROWS });
  }
}
