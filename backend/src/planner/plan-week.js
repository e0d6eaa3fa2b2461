import { seededRandom } from "../random.js";
import { whyUnplaced } from "./causes.js";
import { shareDuties } from "./duties.js";
import { lessonsAround } from "./lessons.js";
import { preferOwnRooms } from "./own-rooms.js";
import { repackRooms } from "./repack.js";
import { seatsIn } from "./room-sets.js";
import { fillGaps, searchSlots } from "./slot-search.js";
import { spreadExams, withEvenDays } from "./spread.js";
import { bookedExams, openWeek } from "./week.js";

function asSession(exam, { lessons, roomOrder }) {
  const { slot, rooms, supervisors } = exam.booking;
  const busy = lessons.busyDuring(slot);
  const bookedIds = new Set(rooms.map((room) => room.id));
  const roomIds = roomOrder.filter((id) => bookedIds.has(id));
  const supervisorIds = supervisors.map((supervisor) => supervisor.id);
  return {
    examId: exam.examId,
    start: slot.time.timestamp,
    durationMin: exam.durationMin,
    classIds: [...exam.classIds],
    roomIds,
    supervisorIds,
    duties: roomIds.map((roomId, index) => ({ supervisorId: supervisorIds[index], roomId })),
    studentCount: exam.size,
    capacity: seatsIn(rooms),
    roomIdsWithLesson: roomIds.filter((id) => busy.roomIds.has(id)),
    supervisorIdsWithLesson: supervisorIds.filter((id) => busy.teacherIds.has(id)),
  };
}

/**
 * Proposes `{ sessions, unplaced }` for a request of plain data:
 *   exams          `{ examId, classIds, durationMin }`, with a `time` if it must be held then
 *   times          the start times on offer, as start-time.js gives them
 *   saved          `{ time, durationMin, classIds, roomIds, supervisorIds }`
 *   classes        `{ id, name, size }`
 *   rooms          `{ id, capacity }`, in the order that sessions list them
 *   lessons        the weekly timetable
 *   supervisorIds, maxPerDay, seed, and the timeLimitMs that its three searches share
 */
export default function planWeek(request) {
  const week = openWeek(request);
  const search = { random: seededRandom(request.seed), timeLimitMs: request.timeLimitMs / 3 };
  searchSlots(withEvenDays(week), search);
  // Whatever is left over may use the manager's whole daily limit.
  searchSlots(week, search);
  fillGaps(week);
  repackRooms(week, search);
  spreadExams(week);
  preferOwnRooms(week, lessonsAround(week, request.lessons));
  // Those moves can open a gap, and an exam is only called unplaced if it really has none.
  fillGaps(week);

  const lessons = lessonsAround(week, request.lessons);
  shareDuties(week, lessons);

  const roomOrder = request.rooms.map((room) => room.id);
  return {
    sessions: bookedExams(week)
      .sort((a, b) => a.booking.slot.start - b.booking.slot.start)
      .map((exam) => asSession(exam, { lessons, roomOrder })),
    unplaced: week.exams
      .filter((exam) => !exam.booking)
      .map((exam) => ({ examId: exam.examId, ...whyUnplaced(week, exam) })),
  };
}
