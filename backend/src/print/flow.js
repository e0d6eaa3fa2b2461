import { html } from "./html.js";
import { masthead, sheet } from "./paper.js";

const CONTENT_HEIGHT_MM = 249;

/** A strip across the page, of a fixed height so that pages can be counted without a browser. */
export const strip = (heightMm, content) => ({
  heightMm,
  markup: html`<div style="height: ${heightMm}mm">${content}</div>`,
});

/** Each section is `{ heading, strips }`. Its heading, if any, is repeated after a page break. */
function fillPages(sections) {
  const pages = [[]];
  let usedMm = 0;
  const place = ({ heightMm, markup }) => {
    pages.at(-1).push(markup);
    usedMm += heightMm;
  };

  for (const { heading = strip(0), strips } of sections) {
    for (const [index, next] of strips.entries()) {
      const neededMm = next.heightMm + (index === 0 ? heading.heightMm : 0);
      const breaks = usedMm + neededMm > CONTENT_HEIGHT_MM;
      if (breaks) {
        pages.push([]);
        usedMm = 0;
      }
      if (breaks || index === 0) place(heading);
      place(next);
    }
  }
  return pages;
}

/** As many numbered sheets as the sections need, each under the same masthead. */
export const flowedSheets = (header, sections) =>
  fillPages(sections).map((content, index, pages) =>
    sheet(masthead({ ...header, folio: `${index + 1} / ${pages.length}` }), content),
  );
