import { countPairs, totalCapacity } from "@chalkbell/shared/seating.js";
import { pick } from "es-toolkit";
import autoSeat from "../../auto-seat/auto-seat.js";
import { getSessionOnDuty } from "../exams/duties.service.js";
import { refuseIfStale } from "../records.js";
import { needsWorker, refuseTooLarge } from "./plan-size.js";
import { readPlan, writePlan } from "./saved-plan.js";
import { checkSeats, refuseOverCapacity } from "./seat-checks.js";

const AUTO_SEAT = new URL("../../auto-seat/auto-seat.js", import.meta.url);

const withFigures = (plan) => ({
  enrolled: plan.students.length,
  capacity: totalCapacity(plan.rooms),
  pairs: countPairs(plan),
  ...plan,
});

const keepingPinned = (plan) => ({ ...plan, seats: plan.seats.filter((seat) => seat.pinned) });

/** The plan with its unseated students seated, and nobody moved. */
async function filled({ newSeed, workers }, plan) {
  refuseTooLarge(plan);
  const task = { ...pick(plan, ["rooms", "students", "seats"]), seed: newSeed() };
  const seats = needsWorker(plan) ? await workers.planning.run(AUTO_SEAT, task) : autoSeat(task);
  return { ...plan, seats };
}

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

/** An unsaved plan in which everyone but the pinned students is seated afresh. */
export async function proposeSeating(school, sessionId, input) {
  const draft = await readDraft(school, sessionId, input);
  return withFigures(await filled(school, keepingPinned(draft)));
}

/** An unsaved plan in which those without a seat have one, and nobody has moved. */
export async function proposeSeatingTheRest(school, sessionId, input) {
  const draft = await readDraft(school, sessionId, input);
  return withFigures(await filled(school, draft));
}

export const saveSeating = (school, sessionId, { version, seats }) =>
  school.exclusively(async (school) => {
    const current = await getSeating(school, sessionId);
    refuseIfStale({ version }, current);

    const plan = { ...current, seats };
    refuseOverCapacity(plan);
    await checkSeats(school, plan);
    await writePlan(school, sessionId, plan);
    return getSeating(school, sessionId);
  });

/** Auto-seats a session around its pinned seats, and saves the plan. */
export const seatAndSave = (school, sessionId) =>
  school.exclusively(async (school) => {
    const plan = await readPlan(school, await school.store.sessions.getById(sessionId));
    refuseOverCapacity(plan);
    await writePlan(school, sessionId, await filled(school, keepingPinned(plan)));
  });
