import { Refusal } from "@chalkbell/shared/errors/index.js";
import { studentSchema } from "@chalkbell/shared/schemas/school.js";
import { foldForSearch, nameKey } from "@chalkbell/shared/text.js";
import { classInTitle, isGrade, storableClassName } from "../class-names.js";
import { CLASS_HEADERS, headed, NAME_HEADERS, personIn, SECTION_HEADERS } from "../columns.js";
import { badValue, interpretRecords, present, storable, storableName } from "../entries.js";
import { openUpload } from "../files/open-file.js";
import { leadingNumber } from "../names.js";
import { isRemark, isSummary } from "../remarks.js";
import { tableRecords } from "../table.js";

const LIST_TITLE = /subesi|listesi|\blist\b/;

function isStudent(values, cells) {
  const { number } = values;
  const name = personIn(values);
  if (number && name) return !isSummary(number) && !isSummary(name);

  const half = name || (/\d/.test(number) ? number : "");
  return half !== "" && !isRemark(half) && !classInTitle(half) && !cells.some(isSummary);
}

const LAYOUT = {
  kind: "students",
  headers: {
    ...NAME_HEADERS,
    fullName: [
      ...headed("student full name, öğrenci adı soyadı, öğrencinin adı soyadı, öğrenci ad soyad"),
      ...NAME_HEADERS.fullName,
    ],
    firstName: [
      ...headed("student first name, öğrenci adı, öğrencinin adı"),
      ...NAME_HEADERS.firstName,
      ...headed("student name, pupil name, student, öğrenci"),
    ],
    lastName: [
      ...headed("student last name, student surname, öğrenci soyadı, öğrencinin soyadı"),
      ...NAME_HEADERS.lastName,
    ],
    number: headed(
      "student number, student no, öğrenci no, öğrenci numarası, öğr. no, okul no, okul numarası",
      "school number, school no, student id, admission number, number, numara, numarası, no, id",
    ),
    class: CLASS_HEADERS,
    grade: headed("grade, grade level, year group, sınıf düzeyi, sınıf seviyesi, düzey, seviye"),
    section: SECTION_HEADERS,
  },
  suffices: (has) => has("number") && (has("fullName") || has("firstName")),
  isRecord: isStudent,
};

/** In a table with no class column, a title names the class of the block below it. */
function withClassesFromTitles(records) {
  let block;
  return records.map((record, index) => {
    const { titles, values, sheetName } = record;
    const titled = titles.map(classInTitle).findLast(Boolean);
    if (sheetName !== records[index - 1]?.sheetName) block = titled ?? classInTitle(sheetName);
    // A block such as a nursery class, whose title has no grade, must not join the one above.
    else if (titled || titles.some((title) => LIST_TITLE.test(foldForSearch(title))))
      block = titled;

    return "class" in values ? record : { ...record, values: { ...block, ...values } };
  });
}

function gradeIn(text) {
  const grade = leadingNumber(present("grade", text));
  if (!isGrade(grade)) throw badValue("import_bad_grade", "grade", String(grade ?? text));
  return grade;
}

const namesSection = (text) => !/^\d*\.? ?(sinif)?$/.test(foldForSearch(text));

function classOf({ class: typed = "", grade, section }, { chosenClass, knownGrades }) {
  if (!typed && !section && chosenClass) return chosenClass;

  // Beside "Şube", the column "Sınıf" holds the grade. Either may also hold the whole name.
  const isWholeInSection = /^\d+\D/.test(section);
  if (section && !isWholeInSection && !namesSection(typed)) {
    const number = gradeIn(grade || typed);
    const name = `${number}/${section.replace(/ şubes[iİ]$/iu, "")}`;
    return { name: storableClassName(name), grade: number };
  }
  if (section === "" && !namesSection(typed)) present("section", section);

  const name = storableClassName(isWholeInSection ? section : typed);
  if (grade || isGrade(leadingNumber(name))) return { name, grade: gradeIn(grade || name) };
  return {
    name,
    grade: knownGrades.get(nameKey(name)) ?? gradeIn(leadingNumber(name)?.toString()),
  };
}

function numberIn(text) {
  storable("number", text, studentSchema.shape.number);
  if (/^[\d.,]+E\+\d+$/i.test(text)) throw badValue("import_value_converted", "number", text);
  return text.replace(/^(\d+)[.,]00?$/, "$1");
}

/**
 * `chosenClass` is `{ name, grade }` for rows that name none. `knownGrades` maps the name key of
 * each of the school's classes to its grade, for names such as "Maple".
 */
export default async function readStudents({ chosenClass, knownGrades = new Map(), ...upload }) {
  const table = tableRecords(await openUpload(upload, LAYOUT), LAYOUT);
  const records = withClassesFromTitles(table.records);
  const namesClass = records.some(({ values }) => "class" in values || "section" in values);
  if (records.length > 0 && !namesClass && !chosenClass) throw new Refusal("import_class_needed");

  const numbers = new Map();
  const classes = new Map();
  const reading = interpretRecords({ ...table, records }, ({ place, values }) => {
    const fullName = storableName("name", personIn(values), studentSchema.shape.fullName);
    const number = numberIn(values.number);
    const { name, grade } = classOf(values, { chosenClass, knownGrades });
    if (numbers.has(number)) {
      throw new Refusal("import_repeated", {
        field: "number",
        value: number,
        ...numbers.get(number),
      });
    }
    const classKey = nameKey(name);
    const first = classes.get(classKey) ?? { name, grade, row: place.row };
    if (first.grade !== grade) throw new Refusal("import_grade_differs", first);

    numbers.set(number, place);
    classes.set(classKey, first);
    return [{ row: { class: name, grade, number, fullName }, statesGrade: Boolean(values.grade) }];
  });

  // A student whose row has a problem is still in the file, and must not be offered for archiving.
  const readPlaces = new Set(numbers.values());
  const unread = records
    .filter(({ place }) => !readPlaces.has(place))
    .map(({ values }) => ({ number: values.number, fullName: personIn(values) }));
  return { ...reading, unread };
}
