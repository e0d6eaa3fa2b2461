import { finderFor } from "@chalkbell/shared/text.js";
import { groupBy } from "es-toolkit";

// Throughout, a `report` is the server's reply to an import, previewed or saved.

/** What can become of a row, with whatever needs a look first. */
const LINE_ACTIONS = [
  "problem",
  "conflict",
  "skipped",
  "changed",
  "restored",
  "added",
  "unchanged",
];

const placeKey = ({ sheet = "", row }) => `${row} ${sheet}`;

/** Each row of the file as `{ key, action, row, sheet, record, before, notes }`. */
export function reportLines({ rows, effects, problems, warnings }) {
  const warningsAt = groupBy(warnings, placeKey);
  const unread = problems.map(({ row, sheet, ...note }) => ({
    action: "problem",
    row,
    sheet,
    notes: [note],
  }));
  const read = effects.map(({ action, row, sheet, before, ...asSaved }, index) => ({
    action,
    row,
    sheet,
    before,
    record: { ...rows[index], ...asSaved },
    notes: warningsAt[placeKey({ row, sheet })] ?? [],
  }));

  const lines = [...unread, ...read].map((line, index) => ({ ...line, key: String(index) }));
  const byAction = groupBy(lines, (line) => line.action);
  return LINE_ACTIONS.flatMap((action) => byAction[action] ?? []);
}

/** Gives a function from a search to its lines. */
export function lineFinder(lines) {
  const find = finderFor(lines, ({ record, notes }) =>
    Object.values(record ?? notes[0].details).join(" "),
  );
  return (search = "") => find(search);
}

export const leftOutCount = ({ problems, counts }) =>
  problems.length + counts.conflict + counts.skipped;

export const changesSchool = ({ counts, warnings }) =>
  counts.added + counts.changed + counts.restored + counts.removed > 0 ||
  warnings.some((warning) => warning.code === "import_class_regraded");

/** Those whom saving this preview gives a first password. */
export const newcomerUsernames = ({ effects }) =>
  effects
    .filter(({ action, username }) => username && ["added", "restored"].includes(action))
    .map((effect) => effect.username);
