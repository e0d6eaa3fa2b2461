import { countBy, pick } from "es-toolkit";
import { idsOf } from "../records.js";

function statusOnSaving({ students, seats }) {
  if (seats.length === 0) return "none";
  return seats.length === students.length ? "ready" : "attention";
}

function layoutRows({ sessionId, rooms, seats }) {
  const seatedCounts = countBy(seats, (seat) => seat.roomId);
  return rooms.map((room) => ({
    ...pick(room, ["rows", "cols", "blockedSeats"]),
    sessionId,
    roomId: room.id,
    seatedCount: seatedCounts[room.id] ?? 0,
  }));
}

const seatRows = ({ sessionId, seats }) => seats.map((seat) => ({ ...seat, sessionId }));

export async function writePlans({ store }, plans) {
  const sessions = plans.map((plan) => ({
    id: plan.sessionId,
    seatingStatus: statusOnSaving(plan),
    seatingVersion: plan.version + 1,
  }));
  await store.seats.replacePlans(idsOf(sessions), {
    layouts: plans.flatMap(layoutRows),
    seats: plans.flatMap(seatRows),
  });
  await store.sessions.patchEach(sessions);
}
