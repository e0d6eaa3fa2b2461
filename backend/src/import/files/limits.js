import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_IMPORT_ROWS } from "@chalkbell/shared/import-limits.js";

// As wide as an .xls. One stray cell in the last column would otherwise cost 16,384 in its row.
export const MAX_COLUMNS = 256;

/** Takes the number of rows that are not empty, one of which is the header. */
export function requireRowsWithinLimit(count) {
  if (count - 1 > MAX_IMPORT_ROWS) {
    throw new Refusal("import_too_many_rows", { limit: MAX_IMPORT_ROWS });
  }
}
