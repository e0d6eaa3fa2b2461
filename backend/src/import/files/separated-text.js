import { Refusal } from "@chalkbell/shared/errors/index.js";
import Papa from "papaparse";
import { findColumns } from "../columns.js";
import { MAX_COLUMNS, requireRowsWithinLimit } from "./limits.js";

// A list of one column gets the first, which splits no name.
const SEPARATORS = ["\t", ";", ",", "|"];
const OPENING_LENGTH = 20_000;

// Excel obeys this line and does not show it, so it has no row number.
const SEPARATOR_HINT = /^"?sep=.*\n/i;

/** Titles mislead a count of separators, so the right one is the one that reveals a header. */
function separatorOf(text, layout) {
  const widths = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, OPENING_LENGTH), { delimiter });
    return data.find((cells) => findColumns(cells, layout))?.length ?? 0;
  });
  return SEPARATORS[widths.indexOf(Math.max(...widths))];
}

/** Exports write ="007" or '007 to keep Excel from dropping the zeros. */
const unguarded = (cell) => cell.trim().replace(/^="(.*)"$|^'(?=\d)/, "$1");

export function separatedSheet(source, layout) {
  const text = source.trimEnd().replace(/\r\n?/g, "\n").replace(SEPARATOR_HINT, "");
  const lines = [];
  let row = 0;

  Papa.parse(text, {
    delimiter: separatorOf(text, layout),
    newline: "\n",
    step({ data, errors }) {
      row += 1;
      // An open quote swallows the rows after it.
      if (errors.length > 0) throw new Refusal("import_broken_quotes", { row });
      const cells = data.slice(0, MAX_COLUMNS).map(unguarded);
      if (cells.some(Boolean)) lines.push({ row, cells });
      requireRowsWithinLimit(lines.length);
    },
  });
  return { name: "", lines, isSeparatedText: true };
}
