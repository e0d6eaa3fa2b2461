import { foldForSearch } from "@chalkbell/shared/text.js";

const MAX_WORDS_IN_NAME = 7;

const TALLY = /^((genel |ara )?toplam|(grand |sub)?totals?)\b|\b(sayisi|mevcudu)\b/;
const CLASS_OFFICER = /^sinif (ogretmeni|baskan|mudur)/;
const CAPTION =
  /^(generated|printed|exported|prepared|created|end of|notes?|(page|sayfa) \d+)\b|\b((class|students?|staff|teachers?) list|listesi|report|raporu)$/;
const LABEL_DATE_OR_FOOTNOTE = /:( |$)|\d[./:-]\d|^[*#] |^[^\p{L}\p{N}]+$|^\d+ \p{L}/u;
const EOKUL_REPORT_CODE = /^[a-z]{3}\d{5}(r\d+)?$/;

/** Text that marks a title or footer even in a line that is as full as a record. */
export function isSummary(text) {
  const folded = foldForSearch(text);
  return TALLY.test(folded) || CLASS_OFFICER.test(folded);
}

export const isCaption = (text) => isSummary(text) || CAPTION.test(foldForSearch(text));

/** Text that is no name or number, and marks a title or footer where it stands alone. */
export function isRemark(text) {
  const folded = foldForSearch(text);
  return (
    isCaption(text) ||
    folded.split(" ").length > MAX_WORDS_IN_NAME ||
    LABEL_DATE_OR_FOOTNOTE.test(folded) ||
    EOKUL_REPORT_CODE.test(folded)
  );
}

/** e-Okul closes a report with the date, the time and the page number. */
export const isPrintStamp = (cells) =>
  cells.every((cell) => /^[\d\s.,/:-]*([AP]M)?$/.test(cell)) &&
  cells.some((cell) => /\d:\d\d|^0[.,]\d/.test(cell));

export const standsAlone = (cells) => cells.filter(Boolean).length === 1;
