import { spellingKey } from "../../import/names.js";
import { groupsOf } from "./changes.js";

// A spreadsheet drops leading zeros, so 7 is 007 when the name agrees.
const numberKey = ({ number }) => number.replace(/^0+(?=.)/, "");

const haveOneName = (a, b) =>
  a.fullName === b.fullName || spellingKey(a.fullName) === spellingKey(b.fullName);

/**
 * Adds to each entry the `student` on file with its number and name, and the `rival`: a live
 * student who holds its number under another name. Either may be undefined.
 */
export function matchStudents(entries, students) {
  const byNumber = groupsOf(students, numberKey);
  const spokenFor = new Set(entries.map(({ row }) => row.number));

  return entries.map((entry) => {
    const { row } = entry;
    const alike = byNumber.get(numberKey(row)) ?? [];
    const holderOf = ({ number }) =>
      alike.find((other) => !other.archived && other.number === number);

    const holder = holderOf(row);
    if (holder && haveOneName(holder, row)) return { ...entry, student: holder };

    const canKeepNumber = (student) =>
      student.number === row.number ||
      (!holder && !spokenFor.has(student.number) && (holderOf(student) ?? student) === student);
    const candidates = alike.filter((other) => haveOneName(other, row) && canKeepNumber(other));
    const student = candidates.find((other) => !other.archived) ?? candidates[0];
    if (student) spokenFor.add(student.number);
    return { ...entry, student, rival: holder };
  });
}

/** The live students whom the file mentions nowhere, not even in a row that has a problem. */
export function studentsLeftOut(students, matches, unread) {
  const matched = new Set(matches.flatMap(({ student, rival }) => [student, rival]));
  const unreadNumbers = new Set(unread.map(numberKey));
  const unreadNames = new Set(unread.map(({ fullName }) => spellingKey(fullName)));
  const isUnread = (student) =>
    unread.length > 0 &&
    (unreadNumbers.has(numberKey(student)) || unreadNames.has(spellingKey(student.fullName)));
  return students.filter(
    (student) => !student.archived && !matched.has(student) && !isUnread(student),
  );
}
