import { paperForClass } from "@chalkbell/shared/papers.js";
import { attentionReasons, indexById, usableIn } from "@chalkbell/shared/seating.js";
import { roomCapacity } from "@chalkbell/shared/rooms.js";
import { hasEnded } from "@chalkbell/shared/sessions.js";
import { countBy, keyBy, memoize, pick } from "es-toolkit";

async function readSaved({ store }, session) {
  if (session.seatingStatus === "none") return { layouts: [], seats: [] };
  return {
    layouts: await store.seats.layoutsForSession(session.id),
    seats: await store.seats.forSession(session.id),
  };
}

/** A session that is over keeps its rooms as they were when it was seated. */
async function readRooms({ store, now }, session, savedLayouts) {
  const pastLayouts = hasEnded(session, now()) ? keyBy(savedLayouts, ({ roomId }) => roomId) : {};
  const rooms = await store.rooms.getByIds(session.roomIds);
  return rooms.map((room) => {
    const layout = pick(pastLayouts[room.id] ?? room, ["rows", "cols", "blockedSeats"]);
    return { id: room.id, name: room.name, ...layout, capacity: roomCapacity(layout) };
  });
}

async function readStudents({ store }, session, papers) {
  const paperIdOf = memoize((classId) => paperForClass(papers, classId)?.id ?? null);
  const roster = await store.rosters.forSessions([session.id]);
  return roster.map((entry) => ({
    id: entry.studentId,
    fullName: entry.fullName,
    number: entry.number,
    classId: entry.classId,
    className: entry.className,
    paperId: paperIdOf(entry.classId),
    needsFrontSeat: entry.needsFrontSeat,
    attendance: entry.attendance,
  }));
}

/** The session's plan, with those of its saved seats that can still be sat in. */
export async function readPlan(school, session) {
  const saved = await readSaved(school, session);
  const papers = await school.store.answerKeys.all({ examId: session.examId });
  const rooms = await readRooms(school, session, saved.layouts);
  const students = await readStudents(school, session, papers);

  const isUsable = usableIn(rooms);
  // Outside a transaction, a student may leave between the reads above.
  const enrolled = indexById(students);
  const seats = saved.seats.filter((seat) => isUsable(seat) && enrolled.has(seat.studentId));
  const plan = { rooms, students, seats };

  return {
    ...plan,
    papers: papers.map((paper) => pick(paper, ["id", "name"])),
    version: session.seatingVersion,
    status: session.seatingStatus,
    attention: session.seatingStatus === "attention" ? attentionReasons(plan, saved) : [],
  };
}

/** Each student's usable seat, with its `roomName` and its `order` in a walk through the rooms. */
export async function seatsByStudent(school, session) {
  const saved = await readSaved(school, session);
  const rooms = await readRooms(school, session, saved.layouts);
  const roomsById = indexById(rooms);
  const seats = saved.seats
    .filter(usableIn(rooms))
    .map((seat, order) => ({ ...seat, order, roomName: roomsById.get(seat.roomId).name }));
  return keyBy(seats, (seat) => seat.studentId);
}

function statusOnSaving({ students, seats }) {
  if (seats.length === 0) return "none";
  return seats.length === students.length ? "ready" : "attention";
}

export async function writePlan({ store }, sessionId, plan) {
  const seatedCounts = countBy(plan.seats, (seat) => seat.roomId);
  const layouts = plan.rooms.map(({ id, rows, cols, blockedSeats }) => ({
    roomId: id,
    rows,
    cols,
    blockedSeats,
    seatedCount: seatedCounts[id] ?? 0,
  }));
  await store.seats.replacePlan(sessionId, { layouts, seats: plan.seats });
  await store.sessions.patch(
    { id: sessionId },
    { seatingStatus: statusOnSaving(plan), seatingVersion: plan.version + 1 },
  );
}
