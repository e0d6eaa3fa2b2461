import { Refusal } from "@chalkbell/shared/errors/index.js";
import { decodeText } from "./decode.js";
import { separatedSheet } from "./separated-text.js";

// SheetJS takes longer to load than a CSV takes to read.
const workbooks = () => import("./workbook.js");

/**
 * Gives `{ sheets }`, or `{ xml }` for markup that is not a table. The content decides, since
 * school systems call anything ".xls".
 *
 * A sheet is `{ name, lines }`, and a line is `{ row, cells }`: the number that a spreadsheet
 * shows, and the text of each cell. Empty lines are left out.
 */
export async function openUpload({ bytes, encoding }, layout) {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === "%PDF") throw new Refusal("import_unreadable");
  if (start === "PK\x03\x04") return { sheets: (await workbooks()).zippedSheets(bytes) };
  if (start === "\xD0\xCF\x11\xE0")
    return { sheets: await (await workbooks()).binarySheets(bytes) };

  const text = decodeText(bytes, encoding);
  if (!text.trimStart().startsWith("<")) return { sheets: [separatedSheet(text, layout)] };
  if (/<(ss:)?Workbook\s/.test(text)) return { sheets: (await workbooks()).xmlSheets(text) };
  if (/<table[\s>]/i.test(text)) return { sheets: [(await workbooks()).htmlSheet(text)] };
  return { xml: text };
}
