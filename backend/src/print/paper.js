import { html } from "./html.js";
import { fittedPoints } from "./text-width.js";

// iOS ignores @page margins and Android ignores expo-print's, so both get none, and each sheet
// keeps its own. It is a shade under A4, so that rounding never spills a blank page.
const PAPER_STYLE = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font:
      10pt/1.3 Helvetica,
      Roboto,
      Arial,
      sans-serif;
  }
  .sheet {
    position: relative;
    width: 210mm;
    height: 296mm;
    padding: 12mm;
    overflow: hidden;
    break-inside: avoid;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .masthead {
    height: 19mm;
    margin-bottom: 4mm;
    border-bottom: 0.5mm solid #000;
  }
  .masthead div {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 6mm;
  }
  .masthead h1 {
    margin: 0;
    font-size: inherit;
    overflow-wrap: anywhere;
  }
  .masthead .titles {
    height: 7mm;
    align-items: center;
    line-height: 1;
  }
  .masthead .aside {
    flex: none;
    max-width: 85%;
  }
  .one-line {
    min-width: 0;
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 0 1.5mm;
    border: 0.2mm solid #000;
    text-align: left;
  }
</style>`;

/** Text of `points` that shrinks if it is too long for `widthMm`. */
export function shrunkToFit(text, room) {
  const points = fittedPoints(text, room);
  return points < room.points ? html`<span style="font-size: ${points}pt">${text}</span>` : text;
}

function titles(title, place = "") {
  const points = fittedPoints(title + place, { points: 15, widthMm: 172 });
  return html`<div class="titles" style="font-size: ${points}pt">
    <h1>${title}</h1>
    <h1 class="aside">${place}</h1>
  </div>`;
}

/** The top 23 mm of a sheet, which leaves 186 by 249 mm for its content. */
const masthead = ({ school, title, subtitle, place, when, folio }) =>
  html`<header class="masthead">
    <div>
      <span class="one-line">${shrunkToFit(school, { points: 10, widthMm: 165 })}</span
      ><span class="aside">${folio}</span>
    </div>
    ${titles(title, place)}
    <div>
      <b class="one-line">${shrunkToFit(subtitle, { points: 10, widthMm: 120 })}</b
      ><span class="aside">${when}</span>
    </div>
  </header>`;

/** One A4 side. What does not fit is cut off, so callers split long lists over several. */
export const sheet = (...content) => html`<section class="sheet">${content}</section>`;

/** A numbered sheet for the content of each page, all under one masthead. */
export const numberedSheets = (header, pages) =>
  pages.map((content, index) =>
    sheet(masthead({ ...header, folio: `${index + 1} / ${pages.length}` }), content),
  );

/** A self-contained document for expo-print. `style` is a further `<style>` element. */
export const paperDocument = ({ language, title, style, sheets }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${PAPER_STYLE} ${style}
        </head>
        <body>
          ${sheets}
        </body>
      </html>`,
  );
