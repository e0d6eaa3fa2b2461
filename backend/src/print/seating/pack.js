import { seatKey } from "@chalkbell/shared/rooms.js";
import { PACK_SECTIONS } from "@chalkbell/shared/schemas/seating.js";
import { indexById } from "@chalkbell/shared/seating.js";
import { sessionWhen } from "@chalkbell/shared/sessions.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { groupBy, keyBy } from "es-toolkit";
import { numberedSheets, paperDocument } from "../paper.js";
import { classNotice, doorList, paperCounts, signatureList, unseatedList } from "./lists.js";
import { roomGrid } from "./room-grid.js";
import { PACK_STYLE } from "./style.js";
import { PACK_WORDS } from "./words.js";

/** The students in name order, each with their paper, room and seat as they are printed. */
function printedStudents(plan, words) {
  const seats = keyBy(plan.seats, (seat) => seat.studentId);
  const rooms = indexById(plan.rooms);
  const papers = indexById(plan.papers);
  return plan.students.map((student) => {
    const seat = seats[student.id];
    const place = seat && { ...seat, seat: seatKey(seat), room: rooms.get(seat.roomId).name };
    return { ...student, ...place, paper: papers.get(student.paperId)?.name ?? words.noPaper };
  });
}

function printedRooms({ plan, session, supervisors }, students) {
  const studentsByRoom = groupBy(students, (student) => student.roomId);
  const supervisorsById = indexById(supervisors);
  return plan.rooms.map((room) => ({
    ...room,
    students: studentsByRoom[room.id] ?? [],
    supervisorNames: session.duties
      .filter((duty) => duty.roomId === room.id)
      .map((duty) => supervisorsById.get(duty.supervisorId).displayName),
  }));
}

const forEachRoom = (rooms, heading, draw) =>
  rooms.map((room) => ({ heading, place: room.name, pages: draw(room) }));

/** Each section gives its handouts, as `{ heading, place, pages }`. */
const SECTIONS = {
  "paper-counts": (pack) => [
    {
      heading: pack.words.paperCounts,
      place: pack.words.allRooms,
      pages: paperCounts(pack),
    },
  ],

  "seating-plans"({ rooms, students, words }) {
    const unseated = students.filter((student) => !student.seat);
    return [
      ...forEachRoom(rooms, words.seatingPlan, (room) => roomGrid(room, words)),
      { heading: words.unseatedList, pages: unseatedList(unseated, words) },
    ];
  },

  "door-lists": ({ rooms, words }) =>
    forEachRoom(rooms, words.doorList, (room) => doorList(room, words)),

  "signature-lists": ({ rooms, ...pack }) =>
    forEachRoom(rooms, pack.words.signatureList, (room) => signatureList(room, pack)),

  "class-notices": ({ students, words }) =>
    Object.values(groupBy(students, (student) => student.classId))
      .map((classmates) => ({
        heading: words.classNotice,
        place: classmates[0].className,
        pages: classNotice(classmates, words),
      }))
      .sort((a, b) => compareNames(a.place, b.place)),
};

/** The whole print pack, or one `section` of it. */
export default function packDocument({ institution, session, plan, supervisors, section }) {
  const { language, timeZone } = institution;
  const words = PACK_WORDS[language];
  const students = printedStudents(plan, words);
  const rooms = printedRooms({ plan, session, supervisors }, students);
  const pack = { rooms, students, words, hasSeveralPapers: plan.papers.length > 1 };

  const title = session.examTitle;
  const when = sessionWhen(session, timeZone)[language];
  const warning = plan.status === "attention" ? ` (${words.needsAttention})` : "";

  function sheetsOf({ heading, place, pages }) {
    const head = { school: institution.name, title, subtitle: heading + warning, place, when };
    return numberedSheets(head, pages);
  }

  const handouts = (section ? [section] : PACK_SECTIONS).flatMap((name) => SECTIONS[name](pack));
  return paperDocument({ language, title, style: PACK_STYLE, sheets: handouts.flatMap(sheetsOf) });
}
