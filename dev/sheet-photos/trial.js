import { range } from "es-toolkit";
import { seededChance } from "./chance.js";
import { carelessPhoto } from "./conditions.js";
import { photographSheet } from "./index.js";
import { specimenSheet } from "./specimen.js";

const HABITS = [
  "filled",
  "filled",
  "scribbled",
  "overflowing",
  "partial",
  "faint",
  "tick",
  "cross",
];

/** What a student does on one row, and what they meant. A clear mark is a lone one, not faint. */
function markRow(habit, chance) {
  const [chosen, other] = chance.shuffled([..."ABCDE"]);
  const style = chance.happens(0.85) ? habit : chance.pick(HABITS);
  const erasure = chance.happens(0.1) ? { [other]: "erased" } : {};

  if (chance.happens(0.06)) return { marks: erasure, answer: "" };
  if (chance.happens(0.02)) return { marks: { [chosen]: style, [other]: style }, answer: "*" };
  return { marks: { ...erasure, [chosen]: style }, answer: chosen, isClear: style !== "faint" };
}

/** A row that is easily misread, with the name of its `trap`. */
function trapRow(habit, chance) {
  const [chosen, other] = chance.shuffled([..."ABCDE"]);
  return chance.pick([
    { trap: "A faint tick alone", marks: { [chosen]: "faintTick" }, answer: chosen },
    {
      trap: "A faint tick beside a mark",
      marks: { [chosen]: habit, [other]: "faintTick" },
      answer: "*",
    },
    { trap: "A crumb alone", marks: { [other]: "crumb" }, answer: "" },
    { trap: "A crumb beside a mark", marks: { [chosen]: habit, [other]: "crumb" }, answer: chosen },
  ]);
}

/**
 * A careless photo of a sheet that is marked at random, with the truth about it. `hasTraps` makes
 * about one row in six a trap.
 */
export default async function makeTrial({ seed, hasTraps = false }) {
  const chance = seededChance(seed);
  const code = range(16)
    .map(() => chance.pick("ABCDEFGHJKMNPQRSTUVWXYZ23456789"))
    .join("");
  const sheet = specimenSheet({
    questionCount: chance.pick([10, 20, 40, 73, 100, 120, 120]),
    code,
  });
  const habit = chance.pick(HABITS);
  const rows = sheet.layout.rows.map(() =>
    hasTraps && chance.happens(1 / 6) ? trapRow(habit, chance) : markRow(habit, chance),
  );
  const conditions = carelessPhoto(chance);

  const marks = rows.map((row) => row.marks);
  const file = await photographSheet({ ...sheet, marks, conditions, seed: chance.below(2 ** 30) });
  return { seed, file, code, layout: sheet.layout, rows, conditions };
}
