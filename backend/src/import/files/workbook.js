import { Refusal } from "@chalkbell/shared/errors/index.js";
import { CFB, read, set_cptable as setCodePages, SSF } from "@e965/xlsx";
import { decodeHTML } from "entities";
import { MAX_COLUMNS, requireRowsWithinLimit } from "./limits.js";
import { unpackWithinLimits } from "./unpack.js";

// Without `raw`, the text "007" in a web page becomes 7, and the class "9-1" a date.
const READING = { dense: true, raw: true, cellNF: true, cellFormula: false, cellHTML: false };

// SheetJS drops the spaces beside a tag, which would join a first name to a last.
const INLINE_TAG = /<\/?(a|b|i|u|em|strong|span|font)(\s[^<>]*)?>/gi;

function orUnreadable(parse) {
  try {
    return parse();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("import_unreadable");
  }
}

/** As it is shown, so that 7 formatted as 000 is "007", but never shortened or grouped. */
function numberText({ v: value, z: format = "General", w: shown }) {
  if (SSF.is_date(format)) {
    return SSF.format(Number.isInteger(value) ? "yyyy-mm-dd" : "hh:mm:ss", value);
  }
  return !shown || /General|,|E\+/i.test(format) ? String(value) : shown;
}

function textOf(cell) {
  if (!cell) return "";
  if (cell.t === "e") return cell.w ?? "#N/A";
  return (cell.t === "n" ? numberText(cell) : String(cell.v ?? "")).trim();
}

function linesOf(worksheet) {
  const rows = new Map();
  const data = worksheet["!data"] ?? [];
  data.forEach((stored, index) => {
    const cells = Array.from(stored?.slice(0, MAX_COLUMNS) ?? [], textOf);
    if (cells.some(Boolean)) rows.set(index, cells);
  });

  // A class or a day that is merged down a column belongs to each row beside it.
  for (const { s: first, e: last } of worksheet["!merges"] ?? []) {
    const text = rows.get(first.r)?.[first.c];
    const end = Math.min(last.r, data.length);
    for (let index = first.r + 1; text && index <= end; index += 1) {
      if (rows.has(index)) rows.get(index)[first.c] = text;
    }
  }
  return Array.from(rows, ([index, cells]) => ({ row: index + 1, cells }));
}

function visibleSheets(data, type) {
  const sheets = orUnreadable(() => {
    const { SheetNames, Sheets, Workbook } = read(data, { ...READING, type });
    return SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
      name: name.trim(),
      lines: linesOf(Sheets[name]),
    }));
  });
  requireRowsWithinLimit(sheets.flatMap((sheet) => sheet.lines).length);
  return sheets.filter((sheet) => sheet.lines.length > 0);
}

export async function binarySheets(bytes) {
  const buffer = Buffer.from(bytes);
  // Only Excel 95, whose stream is called "Book", needs the code pages, which are slow to load.
  if (orUnreadable(() => CFB.find(CFB.read(buffer, { type: "buffer" }), "Book"))) {
    setCodePages(await import("@e965/xlsx/dist/cpexcel.full.mjs"));
  }
  return visibleSheets(buffer, "buffer");
}

export const zippedSheets = (bytes) =>
  visibleSheets(Buffer.from(orUnreadable(() => unpackWithinLimits(bytes))), "buffer");

export const xmlSheets = (text) => visibleSheets(text.trimStart(), "string");

/** A page's tables one below the other, as Excel shows them. */
export function htmlSheet(text) {
  const tables = text.slice(text.search(/<table[\s>]/i)).replace(INLINE_TAG, "");
  const lines = [];
  for (const table of visibleSheets(tables, "string")) {
    const rowsAbove = lines.at(-1)?.row ?? 0;
    for (const { row, cells } of table.lines) {
      lines.push({ row: rowsAbove + row, cells: cells.map((cell) => decodeHTML(cell).trim()) });
    }
  }
  return { name: "", lines };
}
