import { sessionHours } from "@chalkbell/shared/sessions.js";
import { dateIn, wordDate } from "@chalkbell/shared/time.js";
import { memoize, uniq } from "es-toolkit";
import { breakIntoPages } from "../flow.js";
import { html } from "../html.js";
import { numberedSheets, paperDocument, shrunkToFit } from "../paper.js";
import { WEEK_WORDS } from "./words.js";

// A sheet cuts off what overflows, so each row's height is fixed here from the length of its text.
// The letters per line allow for capitals, and for the space lost where a line breaks.
const LETTERS_PER_LINE = { exam: 32, rooms: 25 };
const LINE_MM = 4;
const ROW_PADDING_MM = 2;
const HEADING_MM = 19;
const MAX_NAMED_ROOMS = 12;

const STYLE = html`<style>
  .list {
    margin-bottom: 4mm;
  }
  .list header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 6mm;
    height: 8mm;
    padding-top: 1.5mm;
  }
  .list h2 {
    margin: 0;
    font-size: 12pt;
  }
  .list .note {
    flex: none;
  }
  .blank {
    display: inline-block;
    width: 35mm;
    border-bottom: 0.2mm solid #000;
  }
  .list table {
    font-size: 9pt;
    line-height: 4mm;
    overflow-wrap: anywhere;
  }
  .list th {
    height: 6mm;
    border-bottom-width: 0.4mm;
  }
</style>`;

function rowFor({ session, roomNames }, { words, whenOf }) {
  const isMakeUp = session.studentIds.length > 0;
  const exam = isMakeUp ? `${session.examTitle} (${words.makeUp})` : session.examTitle;
  const rooms =
    roomNames.length > MAX_NAMED_ROOMS ? words.rooms(roomNames.length) : roomNames.join(", ");
  const lines = Math.ceil(
    Math.max(exam.length / LETTERS_PER_LINE.exam, rooms.length / LETTERS_PER_LINE.rooms),
  );
  return { ...whenOf(session), exam, rooms, heightMm: lines * LINE_MM + ROW_PADDING_MM };
}

const tableRow = ({ date, hours, exam, rooms, heightMm }) =>
  html`<tr style="height: ${heightMm}mm">
    <td>${date}</td>
    <td>${hours}</td>
    <td>${exam}</td>
    <td>${rooms}</td>
  </tr>`;

const listTable = ({ name, note, rows, isContinued }, words) =>
  html`<article class="list">
    <header>
      <h2 class="one-line">${shrunkToFit(name, { points: 12, widthMm: 110 })}</h2>
      <span class="note">${isContinued ? words.continued : note}</span>
    </header>
    <table>
      <tr>
        <th style="width: 31mm">${words.date}</th>
        <th style="width: 22mm">${words.time}</th>
        <th>${words.exam}</th>
        <th style="width: 58mm">${words.room}</th>
      </tr>
      ${rows.map(tableRow)}
    </table>
  </article>`;

/** A table for each of `lists`, which are `{ name, note, entries: [{ session, roomNames }] }`. */
export function sessionListPages({ institution, range, title, lists }) {
  const { language, timeZone } = institution;
  const words = WEEK_WORDS[language];
  const whenOf = memoize((session) => ({
    date: wordDate(dateIn(session.start, timeZone), language, words.dayPattern),
    hours: sessionHours(session, timeZone),
  }));

  const tables = lists.map((list) => ({
    ...list,
    headingMm: HEADING_MM,
    rows: list.entries.map((entry) => rowFor(entry, { words, whenOf })),
  }));
  const pages = breakIntoPages(tables, { keepWhole: true }).map((parts) =>
    parts.map((part) => listTable(part, words)),
  );
  if (pages.length === 0) pages.push(html`<p>${words.nothing}</p>`);

  const subtitle = uniq([range.from, range.to])
    .map((date) => wordDate(date, language))
    .join(" – ");
  const sheets = numberedSheets({ school: institution.name, title, subtitle }, pages);
  return paperDocument({ language, title, style: STYLE, sheets });
}
