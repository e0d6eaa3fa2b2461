import { sumBy } from "es-toolkit";
import { html } from "./html.js";
import { numberedSheets } from "./paper.js";

const CONTENT_HEIGHT_MM = 249;

/** A strip across the page, of a fixed height so that pages can be counted without a browser. */
export const strip = (heightMm, content) => ({
  heightMm,
  markup: html`<div style="height: ${heightMm}mm">${content}</div>`,
});

/**
 * Deals lists of `{ headingMm, rows }`, each row with its `heightMm`, onto pages. A list's parts
 * after a page break are marked `isContinued`. With `keepWhole`, only one longer than a page is split.
 */
export function breakIntoPages(lists, { keepWhole = false } = {}) {
  const pages = [];
  let spaceMm = 0;

  function startPart(list, { neededMm, isContinued }) {
    if (list.headingMm + neededMm > spaceMm) {
      pages.push([]);
      spaceMm = CONTENT_HEIGHT_MM;
    }
    const part = { ...list, rows: [], isContinued };
    pages.at(-1).push(part);
    spaceMm -= list.headingMm;
    return part;
  }

  for (const list of lists.filter(({ rows }) => rows.length > 0)) {
    const neededMm = keepWhole ? sumBy(list.rows, (row) => row.heightMm) : list.rows[0].heightMm;
    let part = startPart(list, { neededMm, isContinued: false });
    for (const row of list.rows) {
      if (row.heightMm > spaceMm) {
        part = startPart(list, { neededMm: row.heightMm, isContinued: true });
      }
      part.rows.push(row);
      spaceMm -= row.heightMm;
    }
  }
  return pages;
}

/** The sheets that sections of `{ heading, strips }` fill. A heading is repeated after a page break. */
export function flowedSheets(header, sections) {
  const lists = sections.map(({ heading = strip(0), strips }) => ({
    heading,
    headingMm: heading.heightMm,
    rows: strips,
  }));
  const markupOf = ({ heading, rows }) => [heading, ...rows].map(({ markup }) => markup);
  const pages = breakIntoPages(lists).map((parts) => parts.map(markupOf));
  return numberedSheets(header, pages);
}
