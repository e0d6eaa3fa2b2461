import { Refusal } from "@chalkbell/shared/errors/index.js";
import { studentSchema } from "@chalkbell/shared/schemas/school.js";
import { classInTitle } from "../class-names.js";
import { CLASS_HEADERS, headed, SECTION_HEADERS } from "../columns.js";
import { badValue, interpretRecords, storable } from "../entries.js";
import { openUpload } from "../files/open-file.js";
import { NAME_HEADERS, personIn, storablePerson } from "../people.js";
import { isRemark, isSummary } from "../remarks.js";
import { classFinder, withClassesFromTitles } from "../student-classes.js";
import { tableRecords } from "../table.js";

// 2106 as a spreadsheet may show it: "2106,00" or "2.106".
const FORMATTED_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[., ]\d{3})+)(?:[.,]00?)?$/;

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

function numberIn(text) {
  const number = storable("number", text.normalize("NFKC"), studentSchema.shape.number);
  if (/^[\d.,]+E\+\d+$/i.test(text)) throw badValue("import_value_converted", "number", text);
  return FORMATTED_NUMBER.exec(number)?.[1].replace(/\D/g, "") ?? number;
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
  const classIn = classFinder({ chosenClass, knownGrades });
  const reading = interpretRecords({ ...table, records }, ({ place, values }) => {
    const fullName = storablePerson(values, studentSchema.shape.fullName);
    const number = numberIn(values.number);
    const { name, grade, classKey } = classIn(values);
    if (numbers.has(number)) {
      throw new Refusal("import_repeated", {
        field: "number",
        value: number,
        ...numbers.get(number),
      });
    }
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
