import { paperForClass } from "@chalkbell/shared/papers.js";
import { roomCapacity } from "@chalkbell/shared/rooms.js";
import { attentionReasons, indexById, usableIn } from "@chalkbell/shared/seating.js";
import { hasEnded } from "@chalkbell/shared/sessions.js";
import { groupBy, keyBy, memoize, pick } from "es-toolkit";
import { bySession, idsOf } from "../records.js";

/** A session that is over keeps its rooms as they were when it was seated. */
function roomsAsSat({ now }, session, { rooms, layouts }) {
  const pastLayouts = hasEnded(session, now()) ? keyBy(layouts, ({ roomId }) => roomId) : {};
  return rooms.getByIds(session.roomIds).map((room) => {
    const layout = pick(pastLayouts[room.id] ?? room, ["rows", "cols", "blockedSeats"]);
    return { id: room.id, name: room.name, ...layout, capacity: roomCapacity(layout) };
  });
}

/** The saved seats in the rooms that the session still has, by its room order, row and column. */
function inRoomOrder({ roomIds }, rows = []) {
  const seats = rows.map(({ sessionId, ...seat }) => seat);
  const byRoom = groupBy(seats, (seat) => seat.roomId);
  return roomIds.flatMap((roomId) => byRoom[roomId] ?? []);
}

/** For each session, its `rooms`, and the `layouts` and `seats` that were saved for it. */
async function readSaved(school, sessions) {
  const { store } = school;
  const seatedIds = idsOf(sessions.filter((session) => session.seatingStatus !== "none"));
  const layoutsOf = bySession(await store.seats.layoutsForSessions(seatedIds));
  const seatsOf = bySession(await store.seats.forSessions(seatedIds));
  const rooms = await store.rooms.preload(sessions.flatMap((session) => session.roomIds));

  return sessions.map((session) => {
    const layouts = layoutsOf[session.id] ?? [];
    return {
      rooms: roomsAsSat(school, session, { rooms, layouts }),
      layouts,
      seats: inRoomOrder(session, seatsOf[session.id]),
    };
  });
}

function studentsOn(roster, papers) {
  const paperIdOf = memoize((classId) => paperForClass(papers, classId)?.id ?? null);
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

function planOf(session, { saved, roster = [], papers = [] }) {
  const students = studentsOn(roster, papers);
  const isUsable = usableIn(saved.rooms);
  // Outside a transaction, a student may leave between the reads of the seats and the roster.
  const enrolled = indexById(students);
  const seats = saved.seats.filter((seat) => isUsable(seat) && enrolled.has(seat.studentId));
  const plan = { rooms: saved.rooms, students, seats };

  return {
    ...plan,
    sessionId: session.id,
    papers: papers.map((paper) => pick(paper, ["id", "name"])),
    version: session.seatingVersion,
    status: session.seatingStatus,
    attention: session.seatingStatus === "attention" ? attentionReasons(plan, saved) : [],
  };
}

/** Each session's plan, with those of its saved seats that can still be sat in. */
export async function readPlans(school, sessions) {
  const { store } = school;
  const saved = await readSaved(school, sessions);
  const rosters = bySession(await store.rosters.forSessions(idsOf(sessions)));
  const papers = await store.answerKeys.all({ examId: sessions.map(({ examId }) => examId) });
  const papersOf = groupBy(papers, (paper) => paper.examId);

  return sessions.map((session, index) =>
    planOf(session, {
      saved: saved[index],
      roster: rosters[session.id],
      papers: papersOf[session.examId],
    }),
  );
}

export const readPlan = async (school, session) => (await readPlans(school, [session]))[0];

/** The sessions' usable seats, each with its `roomName` and its `order` in a walk through the rooms. */
export async function seatsInWalkOrder(school, sessions) {
  const saved = await readSaved(school, sessions);
  return saved
    .flatMap(({ rooms, seats }, index) => {
      const roomsById = indexById(rooms);
      return seats.filter(usableIn(rooms)).map((seat) => ({
        ...seat,
        sessionId: sessions[index].id,
        roomName: roomsById.get(seat.roomId).name,
      }));
    })
    .map((seat, order) => ({ ...seat, order }));
}
