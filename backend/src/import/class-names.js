import { classSchema } from "@chalkbell/shared/schemas/school.js";
import { foldForSearch, tidyLine } from "@chalkbell/shared/text.js";
import { badValue, storableName } from "./entries.js";

const MAX_TITLE_LENGTH = 500;

// The /i flag does not pair ı with I or i with İ.
const SINIF = "s[ıi]n[ıi]f[ıi]?";
const SUBESI = "[şs]ubes[iİ]";
const SHORT_NAME = String.raw`(\d{1,2}) ?[-/._]? ?(\p{L})`;

const CLASS_TITLES = [
  String.raw`(?<!\d)(\d{1,2}) ?\. ?${SINIF}(?:[^/]*/| -)? ?([\p{L}\d]+) ${SUBESI}`,
  String.raw`(?<!\d)${SHORT_NAME} (?:${SINIF}|${SUBESI}|class|student|öğrenc)`,
  String.raw`(?:class|${SINIF}|şube) ?:? ${SHORT_NAME}(?!\p{L})`,
  `^${SHORT_NAME}$`,
].map((source) => new RegExp(source, "iu"));

const MONTH =
  "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|oca|sub|nis|haz|tem|agu|eyl|eki|kas|ara)";
const DATE_OR_TIME = new RegExp(
  String.raw`^(\d+[-./ ]${MONTH}([-./ ]\d+)?$|${MONTH}[-./ ]\d+$|\d+[-./]\d+[-./]\d+|\d+:\d\d|\d{5}$)`,
);

/** `{ grade, section }` from a title such as "AL - 9. Sınıf / A Şubesi" or "9-A", or undefined. */
export function classInTitle(title) {
  const line = tidyLine(title.slice(0, MAX_TITLE_LENGTH));
  const match = CLASS_TITLES.map((pattern) => pattern.exec(line)).find(Boolean);
  return match && { grade: match[1], section: match[2] };
}

/** Excel makes a date of "9-1" and a time of "9 A", and which was the day depends on its locale. */
export function storableClassName(name) {
  storableName("class", name, classSchema.shape.name);
  if (DATE_OR_TIME.test(foldForSearch(name)))
    throw badValue("import_value_converted", "class", name);
  return name;
}

export const isGrade = (grade) => classSchema.shape.grade.safeParse(grade).success;
