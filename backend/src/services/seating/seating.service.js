import { countPairs, totalCapacity } from "@chalkbell/shared/seating.js";
import seatEach from "../../auto-seat/seat-each.js";
import { getSessionOnDuty } from "../exams/duties.service.js";
import { refuseIfStale } from "../records.js";
import { needsWorker, refuseTooLarge } from "./plan-size.js";
import { writePlans } from "./plan-writing.js";
import { readPlan } from "./saved-plan.js";
import { checkSeats, refuseOverCapacity } from "./seat-checks.js";

const SEAT_EACH = new URL("../../auto-seat/seat-each.js", import.meta.url);

const withFigures = (plan) => ({
  enrolled: plan.students.length,
  capacity: totalCapacity(plan.rooms),
  pairs: countPairs(plan),
  ...plan,
});

const keepingPinned = (plan) => ({ ...plan, seats: plan.seats.filter((seat) => seat.pinned) });

/** The plans with their unseated students seated, and nobody moved. */
async function filled({ newSeed, workers }, plans) {
  plans.forEach(refuseTooLarge);
  const tasks = plans.map(({ rooms, students, seats }) => ({
    rooms,
    students,
    seats,
    seed: newSeed(),
  }));
  const seats = needsWorker(plans) ? await workers.planning.run(SEAT_EACH, tasks) : seatEach(tasks);
  return plans.map((plan, index) => ({ ...plan, seats: seats[index] }));
}

/** The plans with everyone but the pinned students seated afresh. */
export const reseated = (school, plans) => filled(school, plans.map(keepingPinned));

/** The saved plan, or with `seats` the editor's unsaved one. */
async function readDraft(school, sessionId, { seats }) {
  const saved = await readPlan(school, await school.store.sessions.getById(sessionId));
  if (!seats) return saved;
  const draft = { ...saved, seats };
  await checkSeats(school, draft);
  return draft;
}

export const getSeating = async (school, sessionId) =>
  withFigures(await readPlan(school, await getSessionOnDuty(school, sessionId)));

/** Auto-seat, which saves nothing. */
export async function proposeSeating(school, sessionId, input) {
  const draft = await readDraft(school, sessionId, input);
  const [plan] = await reseated(school, [draft]);
  return withFigures(plan);
}

/** An unsaved plan in which those without a seat have one, and nobody has moved. */
export async function proposeSeatingTheRest(school, sessionId, input) {
  const draft = await readDraft(school, sessionId, input);
  const [plan] = await filled(school, [draft]);
  return withFigures(plan);
}

export const saveSeating = (school, sessionId, { version, seats }) =>
  school.exclusively(async (school) => {
    const current = await getSeating(school, sessionId);
    refuseIfStale({ version }, current);

    const plan = { ...current, seats };
    refuseOverCapacity(plan);
    await checkSeats(school, plan);
    await writePlans(school, [plan]);
    return getSeating(school, sessionId);
  });
