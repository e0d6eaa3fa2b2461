import { seededRandom } from "@chalkbell/backend/random.js";
import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { mapValues } from "es-toolkit";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { diskOf, planMaker } from "../support/bare-phone.js";
import { startTroubledRun } from "../support/troubled-phone.js";

const PLAN_COUNT = 1000;
const CHANCES = {
  dropped: 0.08,
  replyLost: 0.12,
  serverFault: 0.08,
  expiry: 0.04,
  kill: 0.01,
  editInFlight: 0.1,
  editLater: 0.3,
  reconnect: 0.7,
};

const random = seededRandom(5);
const tally = mapValues(CHANCES, () => 0);

function strikes(event) {
  const happens = random.fraction() < CHANCES[event];
  tally[event] += Number(happens);
  return happens;
}

let clockLead = 0;
const fake = await startFakeApi({ now: () => new Date(Date.now() + clockLead) });
const school = await openTestSchool(fake);
const newPlan = await planMaker(school);
const disk = await diskOf(fake, school.teacher);
afterAll(fake.stop);

/** By plan, each title that the teacher was told is saved. */
const savedTitles = new Map();
const serverCopies = new Map();
const unconfirmed = new Set();
let app;

async function save(record) {
  unconfirmed.add(record);
  await app.outbox.put({ path: "/plans", record });
  unconfirmed.delete(record);
  savedTitles.set(record.id, [...(savedTitles.get(record.id) ?? []), record.title]);
}

function edit(id) {
  const draft = app.outbox.drafts.getState().find(({ record }) => record.id === id);
  const title = `Edit ${tally.editInFlight + tally.editLater}`;
  return save({ ...(draft?.record ?? serverCopies.get(id)), title });
}

async function restart() {
  app = await startTroubledRun({
    fake,
    disk,
    strikes,
    user: school.teacher,
    expireTokens: () => (clockLead += 16 * MINUTE_MS),
    whileInFlight: (id) => strikes("editInFlight") && edit(id),
    onServerCopy: (_path, plan) => serverCopies.set(plan.id, plan),
  });
  // The teacher saves again what the app never called saved.
  await attempt(Promise.all([...unconfirmed].map(save)));
}

async function attempt(work) {
  if (!(await app.survives(work))) await restart();
}

async function reconnect() {
  app.setOnline(true);
  await attempt(app.outbox.sync());
}

describe("1,000 drafts under dropped requests, lost replies, 500s, expired tokens and restarts", () => {
  let plans;

  beforeAll(async () => {
    await restart();
    while (savedTitles.size < PLAN_COUNT) {
      await attempt(save(newPlan(`Plan ${savedTitles.size}`)));
      await attempt(app.outbox.sync());
      const recentIds = [...savedTitles.keys()].slice(-4);
      if (strikes("editLater")) await attempt(edit(random.pick(recentIds)));
      if (strikes("reconnect")) await reconnect();
    }
    while (app.outbox.drafts.getState().some((draft) => !draft.problem)) await reconnect();
    app.outbox.close();
    plans = await school.store.plans.all({});
  }, 300_000);

  test("meet every kind of trouble many times", () => {
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(50);
  });

  test("all reach the server once, as they were last saved", () => {
    const expected = [...savedTitles].map(([id, titles]) => `${id} ${titles.at(-1)}`);

    expect(plans.map(({ id, title }) => `${id} ${title}`).sort()).toEqual(expected.sort());
  });

  test("are never written more often than they were saved", () => {
    expect(plans.filter(({ id, version }) => version > savedTitles.get(id).length)).toEqual([]);
  });

  test("arrive in the order in which they were written", () => {
    expect([...serverCopies.keys()]).toEqual([...savedTitles.keys()]);
  });

  test("leave nothing waiting or refused on the phone", () => {
    expect([...disk.rows.keys()]).toEqual(["tokens"]);
  });
});
