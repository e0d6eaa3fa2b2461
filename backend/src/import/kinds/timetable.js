import { isDeepStrictEqual } from "node:util";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { lessonsClash } from "@chalkbell/shared/lessons.js";
import { userSchema } from "@chalkbell/shared/schemas/accounts.js";
import { roomSchema, subjectSchema } from "@chalkbell/shared/schemas/school.js";
import { foldForSearch, nameKey } from "@chalkbell/shared/text.js";
import { storableClassName } from "../class-names.js";
import { CLASS_HEADERS, headed, SECTION_HEADERS, SUBJECT_HEADERS } from "../columns.js";
import { interpretRecords, storableName } from "../entries.js";
import { ascRecords } from "../files/asc.js";
import { openUpload } from "../files/open-file.js";
import { clockTimeIn, dayIn } from "../slots.js";
import { tableRecords } from "../table.js";

// Far above any real day. It bounds the search for clashes, which compares every pair.
const MAX_LESSONS_A_DAY = 100;

/** A break has times but neither teacher nor class, and a title or total fills a cell or two. */
const isLesson = (values) =>
  Boolean(values.teacher || values.class) && Object.values(values).filter(Boolean).length > 2;

const LAYOUT = {
  kind: "timetable",
  headers: {
    teacher: headed(
      "teacher, teacher name, teachers, öğretmen, öğretmeni, öğretmen adı, öğretmen adı soyadı",
      "ders öğretmeni, öğretmenler, username, kullanıcı adı",
    ),
    class: CLASS_HEADERS,
    section: SECTION_HEADERS,
    subject: [...SUBJECT_HEADERS, ...headed("lesson")],
    room: headed(
      "room, room name, classroom, salon, salon adı, derslik, derslik adı, oda, location, yer",
    ),
    day: headed("day, weekday, day of week, gün, günü"),
    startTime: headed(
      "start time, start, starts, from, başlangıç saati, başlangıç, başlama saati, başlama",
    ),
    endTime: headed("end time, end, ends, finish, to, bitiş saati, bitiş"),
    times: headed("time, times, saat, saati, ders saati"),
  },
  suffices: (has) =>
    ["teacher", "subject", "day"].every(has) &&
    ["class", "section"].some(has) &&
    (["startTime", "endTime"].every(has) || has("times")),
  isRecord: isLesson,
};

/** A cell holds several only if each part looks whole, so "Kaya, Ali" stays one teacher. */
function listedIn(cell, separator, whole) {
  const parts = cell.split(separator).map((part) => part.trim());
  return parts.every((part) => whole.test(part)) ? parts : [cell];
}

function classCell({ class: typed = "", section }) {
  if (section && /^\d+$/.test(typed)) return `${typed}/${section}`;
  return typed || section || "";
}

function rowsIn(values) {
  const teachers = listedIn(values.teacher, /[,;/&]/, / /).map((name) =>
    storableName("teacher", name, userSchema.shape.displayName),
  );
  const classes = listedIn(classCell(values), /[,;+&]/, /^\d+\D/).map(storableClassName);
  const [from, to] = values.times?.split(/[-–]/) ?? [];
  const slot = {
    subject: storableName("subject", values.subject, subjectSchema.shape.name),
    room: values.room ? storableName("room", values.room, roomSchema.shape.name) : null,
    day: dayIn(values.day),
    startTime: clockTimeIn("startTime", values.startTime ?? from),
    endTime: clockTimeIn("endTime", values.endTime ?? to),
  };
  if (slot.endTime <= slot.startTime) throw new Refusal("ends_before_start");
  return teachers.flatMap((teacher) => classes.map((name) => ({ teacher, class: name, ...slot })));
}

/** Names stand in for ids, so that the file can be checked against itself. */
const asLesson = ({ teacher, class: className, subject, room, ...slot }) => ({
  ...slot,
  teacherId: foldForSearch(teacher),
  classId: nameKey(className),
  subjectId: nameKey(subject),
  roomId: room && nameKey(room),
});

export default async function readTimetable(upload) {
  const file = await openUpload(upload, LAYOUT);
  const table = file.xml ? ascRecords(file.xml) : tableRecords(file, LAYOUT);
  const teachingDays = new Map();

  return interpretRecords(table, function* ({ values }) {
    for (const row of rowsIn(values)) {
      const lesson = asLesson(row);
      const key = `${lesson.day} ${lesson.teacherId}`;
      const earlier = teachingDays.get(key) ?? [];
      if (earlier.length === MAX_LESSONS_A_DAY) {
        throw new Refusal("import_day_too_full", { name: row.teacher, limit: MAX_LESSONS_A_DAY });
      }
      const other = earlier.find((candidate) => lessonsClash(candidate, lesson));
      if (!other) {
        teachingDays.set(key, [...earlier, lesson]);
        yield { row };
      } else if (!isDeepStrictEqual(other, lesson)) {
        const { startTime, endTime } = other;
        throw new Refusal("lesson_clash", { name: row.teacher, startTime, endTime });
      }
    }
  });
}
