import { spellingKey } from "./names.js";

const MAX_HEADER_LENGTH = 80;

/*
 * A layout describes one kind of table:
 *   kind      the kind of import
 *   headers   for each field, the headers that its column may have
 *   suffices  whether the fields found in a line make it the header
 *   isRecord  whether a line below the header is data, and not a title or footer
 */

/** Takes lists with commas between. Where a table has two of them, the earlier one wins. */
export const headed = (...lists) => lists.flatMap((list) => list.split(",")).map(spellingKey);

export const CLASS_HEADERS = headed(
  "class, class name, class group, sınıf/şube, sınıfı/şubesi, sınıf adı, sınıf, sınıfı",
  "classes, sınıflar, form, homeroom",
);

export const SECTION_HEADERS = headed("section, şube, şubesi, şube adı");

export const SUBJECT_HEADERS = headed("subject, subject name, ders adı, dersin adı, ders, course");

// Every line is tried as a header, so the cells that cannot be one are passed over cheaply.
const mayBeHeader = (cell) => cell.length <= MAX_HEADER_LENGTH && /^\D/.test(cell);

const headerKey = (cell) => (mayBeHeader(cell) ? spellingKey(cell.replace(/\(.*\)/, "")) : "");

/** The column of each field as `{ field: index }`, if these cells are the layout's header. */
export function findColumns(cells, layout) {
  const keys = cells.map(headerKey);
  const present = new Set(keys);
  const columns = {};
  for (const [field, headers] of Object.entries(layout.headers)) {
    const header = headers.find((candidate) => present.has(candidate));
    if (header) columns[field] = keys.indexOf(header);
  }
  return layout.suffices((field) => field in columns) ? columns : undefined;
}
