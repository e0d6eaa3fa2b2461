import { lessonsClash } from "@chalkbell/shared/lessons.js";
import { foldForSearch, nameKey } from "@chalkbell/shared/text.js";
import { memoize, pick } from "es-toolkit";
import { isGrade } from "../../import/class-names.js";
import { noteAt } from "../../import/entries.js";
import { leadingNumber, spellingKey } from "../../import/names.js";
import { groupsOf } from "./changes.js";

const teachingDay = ({ teacherId, day }) => `${teacherId} ${day}`;
const slotKey = (lesson) => `${teachingDay(lesson)} ${lesson.startTime} ${lesson.classId}`;

export const timesOf = (lesson) => pick(lesson, ["day", "startTime", "endTime"]);

const clashWarning = ({ place, row }, { startTime, endTime }) =>
  noteAt(place, "lesson_clash", { name: row.teacher, startTime, endTime });

function teacherFinder(users) {
  const live = users.filter((user) => !user.archived);
  const byUsername = groupsOf(live, (user) => user.username);
  const byName = groupsOf(live, (user) => spellingKey(user.displayName));
  return memoize(
    (name) => byUsername.get(foldForSearch(name)) ?? byName.get(spellingKey(name)) ?? [],
  );
}

/**
 * Adds to each entry the `slot` that it asks for and the `lesson` already there, or the `warning`
 * that keeps it out. A class or room that is yet to be created has its name key for an id.
 */
export function matchLessons(entries, { lessons, users, classes, rooms }) {
  const teachersCalled = teacherFinder(users);
  const bySlot = new Map(lessons.map((lesson) => [slotKey(lesson), lesson]));
  const idIn = (records, name) => name && (records.find(name)?.id ?? nameKey(name));

  return entries.map((entry) => {
    const { place, row } = entry;
    const leftOut = (code, name) => ({ ...entry, warning: noteAt(place, code, { name }) });
    const teachers = teachersCalled(row.teacher);
    if (teachers.length === 0) return leftOut("import_unknown_teacher", row.teacher);
    if (teachers.length > 1) return leftOut("import_ambiguous_teacher", row.teacher);
    if (!classes.find(row.class) && !isGrade(leadingNumber(row.class))) {
      return leftOut("import_unknown_class", row.class);
    }
    const slot = {
      ...timesOf(row),
      teacherId: teachers[0].id,
      classId: idIn(classes, row.class),
      roomId: idIn(rooms, row.room),
    };
    return { ...entry, slot, lesson: bySlot.get(slotKey(slot)) };
  });
}

/** Gives a warning to each match that would have its teacher in two places at once. */
export function withClashWarnings(matches, keptLessons) {
  const days = groupsOf(
    matches.filter((match) => match.slot),
    (match) => teachingDay(match.slot),
  );
  const warnings = new Map();
  const staying = [...keptLessons];

  function leaveOutClashesWith(other) {
    for (const match of days.get(teachingDay(other)) ?? []) {
      if (match.slot === other || warnings.has(match) || !lessonsClash(match.slot, other)) continue;
      warnings.set(match, clashWarning(match, other));
      // The lesson that it would have changed stays as it is, and may be in another's way.
      if (match.lesson) staying.push(match.lesson);
    }
  }

  // The file may call one teacher by name in one row and by username in another.
  for (const match of matches) {
    if (match.slot && !warnings.has(match)) leaveOutClashesWith(match.slot);
  }
  while (staying.length > 0) leaveOutClashesWith(staying.pop());

  return matches.map((match) => ({ ...match, warning: match.warning ?? warnings.get(match) }));
}
