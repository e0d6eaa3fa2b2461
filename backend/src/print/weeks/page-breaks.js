import { sumBy } from "es-toolkit";

const PAGE_MM = 247;

/**
 * Deals lists of rows, each row with its `heightMm`, onto pages. A list is split only if it is
 * longer than a page, and its later parts are marked `isContinued`.
 */
export function breakIntoPages(lists, headingMm) {
  const pages = [];
  let spaceMm = 0;

  function startPart(list, { neededMm, isContinued }) {
    if (headingMm + neededMm > spaceMm) {
      pages.push([]);
      spaceMm = PAGE_MM;
    }
    const part = { ...list, rows: [], isContinued };
    pages.at(-1).push(part);
    spaceMm -= headingMm;
    return part;
  }

  for (const list of lists) {
    const neededMm = sumBy(list.rows, (row) => row.heightMm);
    let part = startPart(list, { neededMm, isContinued: false });
    for (const row of list.rows) {
      if (row.heightMm > spaceMm)
        part = startPart(list, { neededMm: row.heightMm, isContinued: true });
      part.rows.push(row);
      spaceMm -= row.heightMm;
    }
  }
  return pages;
}
