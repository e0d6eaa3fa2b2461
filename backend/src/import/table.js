import { isDeepStrictEqual } from "node:util";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { tidyLine } from "@chalkbell/shared/text.js";
import { findColumns } from "./columns.js";
import { isPrintStamp } from "./remarks.js";

const MAX_TITLE_LINES = 100;

const isWide = (columns) => Object.keys(columns).length > 1;

/**
 * One cell that says "Name" or "Teacher" may be a note or a role. It is a header only where the
 * file has no better one, and then only in the same column throughout its sheet.
 */
function headerFinder(sheets, layout) {
  const candidates = sheets
    .flatMap((sheet) => sheet.lines.slice(0, MAX_TITLE_LINES))
    .flatMap((line) => findColumns(line.cells, layout) ?? []);
  if (candidates.length === 0) throw new Refusal("import_no_header", { kind: layout.kind });
  const hasWideHeader = candidates.some(isWide);

  return (cells, current) => {
    const columns = findColumns(cells, layout);
    if (!columns || isWide(columns)) return columns;
    return !hasWideHeader && isDeepStrictEqual(columns, current ?? columns) ? columns : undefined;
  };
}

const valuesIn = (cells, columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, tidyLine(cells[index] ?? "")]),
  );

function recordsOfSheet(sheet, { layout, findHeader, namesSheets }) {
  const records = [];
  let header;
  let titles = [];

  for (const { row, cells } of sheet.lines) {
    const columns = findHeader(cells, header?.columns);
    if (columns) {
      header = { columns, width: cells.length };
      continue;
    }
    const values = header && valuesIn(cells, header.columns);
    if (!values || isPrintStamp(cells) || !layout.isRecord(values, cells)) {
      titles.push(cells);
      continue;
    }
    records.push({
      place: namesSheets ? { row, sheet: sheet.name } : { row },
      values,
      cells,
      columns: header.columns,
      sheetName: sheet.name,
      titles: titles.flat().filter(Boolean),
      overflows: sheet.isSeparatedText && cells.slice(header.width).some(Boolean),
    });
    titles = [];
  }
  return records;
}

/**
 * The data lines of every sheet that has the layout's header. Each record has its `place` in the
 * file, its tidied `values` by field, its `cells` as typed, and the `titles` that came since the
 * record before it. A field with no column has no value.
 */
export function tableRecords({ sheets }, layout) {
  if (!sheets) throw new Refusal("import_unreadable");
  if (sheets.every((sheet) => sheet.lines.length === 0)) throw new Refusal("import_empty");

  const reading = {
    layout,
    findHeader: headerFinder(sheets, layout),
    namesSheets: sheets.length > 1,
  };
  const bySheet = sheets.map((sheet) => recordsOfSheet(sheet, reading));
  return {
    records: bySheet.flat(),
    skippedSheets: sheets
      .filter((_sheet, index) => bySheet[index].length === 0)
      .map((sheet) => sheet.name),
  };
}
