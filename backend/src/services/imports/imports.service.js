import { countBy } from "es-toolkit";
import { importOutcomes } from "./outcomes.service.js";
import { importStaff } from "./staff.service.js";
import { importClassLists } from "./students.service.js";
import { importLessons } from "./timetable.service.js";

const IMPORTERS = {
  students: importClassLists,
  staff: importStaff,
  outcomes: importOutcomes,
  timetable: importLessons,
};

const NO_EFFECTS = { added: 0, changed: 0, restored: 0, unchanged: 0, conflict: 0, skipped: 0 };

/** Says what the file would do to the school, and with `apply` does it. */
export async function importUpload(school, kind, { bytes, encoding, ...choices }) {
  const { reading, report } = await IMPORTERS[kind](school, { bytes, encoding }, choices);
  const { entries, problems, skippedSheets } = reading;
  const { effects, removed = 0, ...particulars } = report;

  return {
    applied: choices.apply ?? false,
    rows: entries.map((entry) => entry.row),
    problems,
    effects: entries.map((entry, index) => ({ ...entry.place, ...effects[index] })),
    counts: { ...NO_EFFECTS, ...countBy(effects, (effect) => effect.action), removed },
    skippedSheets,
    warnings: [],
    newClasses: [],
    newSubjects: [],
    newRooms: [],
    ...particulars,
  };
}
