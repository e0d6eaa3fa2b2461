import { NEW_ROOM_LAYOUT } from "@chalkbell/shared/schemas/imports.js";
import { pick, uniq } from "es-toolkit";
import { leadingNumber } from "../../import/names.js";
import { idsOf } from "../records.js";
import { addTeachersToClasses } from "../school/lessons.service.js";
import { effectOn, namedRecords, pendingWrites, previewOrSave } from "./changes.js";
import { matchLessons, timesOf, withClashWarnings } from "./lesson-matching.js";
import { readInWorker } from "./reading.js";

async function planTimetable(school, entries, replace) {
  const { store } = school;
  const lessons = await store.lessons.all();
  const users = await store.users.all();
  const classes = await namedRecords(store.classes);
  const subjects = await namedRecords(store.subjects);
  const rooms = await namedRecords(store.rooms);
  const writes = pendingWrites(store.lessons);
  const taught = [];

  const teacherNames = new Map(users.map((user) => [user.id, user.displayName]));
  const asRow = (lesson) => ({
    teacher: teacherNames.get(lesson.teacherId),
    class: classes.nameOf(lesson.classId),
    subject: subjects.nameOf(lesson.subjectId),
    room: rooms.nameOf(lesson.roomId),
    ...timesOf(lesson),
  });

  function enter({ row, slot, lesson, warning }) {
    if (warning) return { action: "skipped" };

    const classId = classes.claim(row.class, { grade: leadingNumber(row.class) }).id;
    const subject = subjects.claim(row.subject);
    const room = row.room ? rooms.claim(row.room, NEW_ROOM_LAYOUT) : { id: null, name: null };
    const draft = { ...slot, classId, subjectId: subject.id, roomId: room.id };
    taught.push(draft);
    if (!lesson) {
      writes.insert(draft);
      return { action: "added" };
    }
    const after = { subject: subject.name, room: room.name, endTime: row.endTime };
    const effect = effectOn(lesson, pick(asRow(lesson), Object.keys(after)), after);
    if (effect.action === "changed") writes.update(lesson, draft);
    return effect;
  }

  const found = matchLessons(entries, { lessons, users, classes, rooms });
  const listed = new Set(found.map((match) => match.lesson));
  const missing = lessons.filter((lesson) => !listed.has(lesson));
  // A file of which nothing can be saved must not leave the school with no timetable.
  const replaces = replace && found.some((match) => match.slot);
  const matches = withClashWarnings(found, replaces ? [] : missing);
  const effects = matches.map(enter);
  const warnings = matches.flatMap((match) => match.warning ?? []);
  const strangers = warnings.filter((warning) => warning.code === "import_unknown_teacher");

  return {
    report: {
      effects,
      warnings,
      removed: replaces ? missing.length : 0,
      newClasses: classes.newNames,
      newSubjects: subjects.newNames,
      newRooms: rooms.newNames,
      unknownTeachers: uniq(strangers.map((warning) => warning.details.name)),
      missing: missing.map((lesson) => ({ id: lesson.id, ...asRow(lesson) })),
    },
    async write() {
      if (replaces) await store.lessons.removeAll({ id: idsOf(missing) });
      for (const records of [classes, subjects, rooms, writes]) await records.write();
      await addTeachersToClasses(school, taught);
    },
  };
}

export async function importLessons(school, upload, { apply, replace }) {
  const reading = await readInWorker(school, "timetable", upload);
  const plan = (school) => planTimetable(school, reading.entries, replace);
  return { reading, report: await previewOrSave(school, apply, plan) };
}
