import { Refusal } from "@chalkbell/shared/errors/index.js";
import { tidyLine } from "@chalkbell/shared/text.js";
import { decodeXML } from "entities";
import { XMLParser } from "fast-xml-parser";
import { requireRowsWithinLimit } from "./limits.js";

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  // Entities that a file defines for itself can expand without end.
  processEntities: false,
});

const attribute = (element, name) =>
  typeof element?.[name] === "string" ? tidyLine(decodeXML(element[name])) : "";

const nameOf = (element) =>
  attribute(element, "name") ||
  `${attribute(element, "firstname")} ${attribute(element, "lastname")}`.trim() ||
  attribute(element, "short");

/** A card's mask starts on Monday, which is day 1. */
const daysOf = (card) =>
  [...attribute(card, "days")].flatMap((bit, index) => (bit === "1" ? [String(index + 1)] : []));

function parseTimetable(xml) {
  let document;
  try {
    document = parser.parse(xml.trimStart(), true);
  } catch {
    throw new Refusal("import_unreadable");
  }
  if (!document.timetable) throw new Refusal("import_unreadable");
  return document.timetable;
}

/** An aSc Timetables export as a plain timetable's records. A card's position is its `row`. */
export function ascRecords(xml) {
  const timetable = parseTimetable(xml);
  const elements = (group, name) => [timetable[group]?.[name] ?? []].flat();
  const indexed = (group, name, key = "id") =>
    new Map(elements(group, name).map((element) => [attribute(element, key), element]));

  const periods = indexed("periods", "period", "period");
  const lessons = indexed("lessons", "lesson");
  const subjects = indexed("subjects", "subject");
  const teachers = indexed("teachers", "teacher");
  const classes = indexed("classes", "class");
  const rooms = indexed("classrooms", "classroom");

  function* slotsOf(card) {
    const lesson = lessons.get(attribute(card, "lessonid"));
    const period = periods.get(attribute(card, "period"));
    const common = {
      subject: nameOf(subjects.get(attribute(lesson, "subjectid"))),
      room: nameOf(rooms.get(attribute(card, "classroomids").split(",")[0])),
      startTime: attribute(period, "starttime"),
      endTime: attribute(period, "endtime"),
    };
    // A card with no teacher or class still gives a record, which is then shown as a problem.
    const namesIn = (list, known) =>
      attribute(lesson, list)
        .split(",")
        .map((id) => nameOf(known.get(id.trim())));

    for (const day of daysOf(card)) {
      for (const teacher of namesIn("teacherids", teachers)) {
        for (const name of namesIn("classids", classes))
          yield { ...common, day, teacher, class: name };
      }
    }
  }

  const records = [];
  for (const [index, card] of elements("cards", "card").entries()) {
    for (const values of slotsOf(card)) {
      records.push({ place: { row: index + 1 }, values });
      requireRowsWithinLimit(records.length);
    }
  }
  return { records, skippedSheets: [] };
}
