import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import { range } from "es-toolkit";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { createAheadFetcher, FRESH_FOR_MS } from "../../src/services/fetch-ahead.js";
import { openQueryCache } from "../../src/services/query-cache.js";
import { MOST_STUDENTS, readAhead } from "../../src/services/reads-ahead.js";
import { diskOf, startServices } from "../support/bare-phone.js";
import { afterRestart } from "../support/restarted-cache.js";

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

const fake = await startFakeApi();
afterAll(fake.stop);
afterEach(() => {
  fake.setFault();
  vi.useRealTimers();
});

async function supervisorOnDutySoon() {
  const school = await openTestSchool(fake);
  const { teacher: user, institution } = school;
  const classIds = [(await school.addClass({ students: 3 })).id];
  const start = inHours(2);
  const session = await school.addSession({ start, classIds, supervisorIds: [user.id] });
  const storage = await diskOf(fake, user);
  const { api, server, setOnline } = await startServices({ fake, user, storage });
  const cache = await openQueryCache(storage, user.id);
  const profile = { user, institution };
  const { run } = createAheadFetcher({ api, cache, profile, isOnline: server.isOnline });
  return { school, session, api, run, setOnline, restart: () => afterRestart(storage, user.id) };
}

test("fetching ahead keeps what a supervisor's screens read, exactly as the server gives it", async () => {
  const { session, api, run, restart } = await supervisorOnDutySoon();
  const { id, examId } = session;

  await run();

  const cached = await restart();
  for (const read of [
    [`/sessions/${id}`],
    [`/sessions/${id}/seating`],
    [`/exams/${examId}`],
    [`/exams/${examId}/marking`],
    [`/exams/${examId}/marking`, { sessionId: id }],
    ["/reports"],
    ["/reports/trend"],
  ])
    expect(cached(...read)).toEqual(await api.get(...read));
});

test("fetching ahead asks for nothing that is still fresh", async () => {
  const { run } = await supervisorOnDutySoon();
  await run();
  fake.requests.length = 0;

  await run();

  expect(fake.requests).toEqual([]);
});

test("fetching ahead asks again for a duty's students once they are no longer fresh", async () => {
  const { session, run } = await supervisorOnDutySoon();
  await run();
  fake.requests.length = 0;
  vi.setSystemTime(Date.now() + FRESH_FOR_MS);

  await run();

  expect(fake.requests).toContain(`GET /api/sessions/${session.id}/seating`);
});

test.each([{ status: 500 }, { offline: true, times: 1 }])(
  "fetching ahead gets past a read that meets %o",
  async (fault) => {
    const { session, run, setOnline, restart } = await supervisorOnDutySoon();
    fake.setFault({ ...fault, path: "/api/reports" });
    await run();
    setOnline(true);

    await run();

    expect((await restart())(`/sessions/${session.id}/seating`)).toBeDefined();
  },
);

test("fetching ahead takes only the nearest of many large duties, and the very nearest last", async () => {
  const sessions = range(1, 9).map((hours) => ({
    id: `in-${hours}h`,
    start: inHours(hours),
    supervisorIds: ["ayse"],
    studentCount: MOST_STUDENTS / 2,
  }));
  const one = vi.fn();
  const reader = { one, list: (path) => (path === "/sessions" ? sessions : []), fill() {} };

  await readAhead(reader, { user: { id: "ayse" }, institution: { timeZone: "UTC" } });

  const seatings = one.mock.calls.map(([path]) => path).filter((path) => path.endsWith("/seating"));
  expect(seatings).toEqual(["/sessions/in-2h/seating", "/sessions/in-1h/seating"]);
});
