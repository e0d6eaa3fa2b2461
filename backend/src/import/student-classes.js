import { Refusal } from "@chalkbell/shared/errors/index.js";
import { foldForSearch, nameKey } from "@chalkbell/shared/text.js";
import { classInTitle, isGrade, storableClassName } from "./class-names.js";
import { badValue, present } from "./entries.js";
import { leadingNumber } from "./names.js";

const isListTitle = (title) => /subesi|listesi|\blist\b/.test(foldForSearch(title));

const isGradeAlone = (text) => /^\d*\.? ?(sinif)?$/.test(foldForSearch(text));

/** In a table with no class column, a title or the sheet's name gives the class of a block. */
export function withClassesFromTitles(records) {
  let block;
  return records.map((record, index) => {
    const { titles, values, sheetName } = record;
    // A block whose title has no grade, such as a nursery class, must not join the one above.
    const startsBlock = sheetName !== records[index - 1]?.sheetName || titles.some(isListTitle);
    if (startsBlock) block = classInTitle(sheetName);
    block = titles.map(classInTitle).findLast(Boolean) ?? block;

    return "class" in values ? record : { ...record, values: { ...block, ...values } };
  });
}

function gradeIn(text) {
  const grade = leadingNumber(present("grade", text));
  if (!isGrade(grade)) throw badValue("import_bad_grade", "grade", String(grade ?? text));
  return grade;
}

function fromGradeAndSection(gradeText, section) {
  const grade = gradeIn(gradeText);
  const name = `${grade}/${present("section", section).replace(/ şubes[iİ]$/iu, "")}`;
  return { name: storableClassName(name), grade };
}

function fromWholeName(text, gradeText, knownGrades) {
  const name = storableClassName(text);
  if (gradeText) return { name, grade: gradeIn(gradeText) };

  const grade = [leadingNumber(name), knownGrades.get(nameKey(name))].find(isGrade);
  if (grade) return { name, grade };
  throw new Refusal("import_class_without_grade", { name });
}

/** Gives a function from a row's values to its class, as `{ name, grade, classKey }`. */
export function classFinder({ chosenClass, knownGrades }) {
  function classOf({ class: typed = "", grade, section }) {
    if (!typed && !section && chosenClass) return chosenClass;
    if (/^\d+\D/.test(section ?? "")) return fromWholeName(section, grade, knownGrades);
    // Beside "Şube", the column "Sınıf" holds the grade.
    if (section !== undefined && isGradeAlone(typed))
      return fromGradeAndSection(grade || typed, section);
    return fromWholeName(typed, grade, knownGrades);
  }

  // A class is named once for each of its students, and worked out only the first time.
  const found = new Map();
  return (values) => {
    const cells = JSON.stringify([values.class, values.grade, values.section]);
    if (!found.has(cells)) {
      const { name, grade } = classOf(values);
      found.set(cells, { name, grade, classKey: nameKey(name) });
    }
    return found.get(cells);
  };
}
