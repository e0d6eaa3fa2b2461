import { compareNames } from "@chalkbell/shared/text.js";
import { groupBy, keyBy } from "es-toolkit";

const lacksKey = (student) => !student.paperId;

/** Sheets that are shared together. `filter` is the print route's query. */
const batchOf = (students, { id, name }, filter) => ({
  id,
  name,
  filter,
  sheetCount: students.length,
  needsKey: students.some(lacksKey),
});

export function roomBatches({ rooms, seats, students }) {
  const studentById = keyBy(students, (student) => student.id);
  const seatedIn = (room) =>
    seats.filter((seat) => seat.roomId === room.id).map((seat) => studentById[seat.studentId]);
  return rooms
    .map((room) => batchOf(seatedIn(room), room, { roomId: room.id }))
    .filter((batch) => batch.sheetCount > 0);
}

export const classBatches = ({ students }) =>
  Object.entries(groupBy(students, (student) => student.classId))
    .map(([id, members]) => batchOf(members, { id, name: members[0].className }, { classId: id }))
    .sort((a, b) => compareNames(a.name, b.name));

export const wholeBatch = ({ students }, name) => batchOf(students, { id: "all", name }, {});
