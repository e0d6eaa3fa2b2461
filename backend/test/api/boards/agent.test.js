import { openDisplay } from "@chalkbell/board/display/index.js";
import { pairBoard } from "@chalkbell/board/pairing.js";
import { expect, onTestFinished, test } from "vitest";
import { temporaryFolder } from "../../../../board/test/support/lone-board.js";
import { startDemoBoards } from "../../../../dev/boards/index.js";
import { connectPlainly, standInNetwork } from "../../../../dev/boards/stand-in-network.js";
import { setLicence } from "../../../src/services/accounts/institutions.service.js";
import { backend, clock, newSchool, okBody } from "../../support/backend.js";
import {
  addDevice,
  deviceCalls,
  eventually,
  schoolWithAgent,
  secondBackend,
} from "../../support/boards.js";

const shows = (board, view) => eventually(() => expect(board.display.view()).toMatchObject(view));

const becomes = (read, fields) =>
  eventually(async () => expect(await read()).toMatchObject(fields));

test("acceptance check 6: a lock is done, and the board is locked", async () => {
  const { board, run, getDevice } = await schoolWithAgent();

  expect(await run("lock")).toMatchObject({ status: "done", error: null });

  expect(board.display.isLocked()).toBe(true);
  expect((await getDevice()).state).toBe("locked");
});

test("acceptance check 9: a rule locks the board at 12:00 on a Tuesday, and lastRun updates", async () => {
  clock.set("2027-01-12T11:59:00+03:00");
  const { board, addRule, getRule, at } = await schoolWithAgent();
  const rule = await addRule({ action: "lock", time: "12:00", days: [1, 2, 3, 4, 5] });
  await becomes(() => getRule(rule), { waitingDeviceIds: [], lastRun: null });

  clock.set(at("12:00"));

  await becomes(() => getRule(rule), { lastRun: at("12:00") });
  await shows(board, { locked: true });
});

test("a rule runs with no network, and its last run reaches the server later", async () => {
  const { board, addRule, getRule, at } = await schoolWithAgent();
  const rule = await addRule();
  await becomes(() => getRule(rule), { waitingDeviceIds: [] });
  board.network.unplug();

  clock.set(at("12:00"));
  await shows(board, { locked: true });
  clock.set(at("13:00"));
  board.network.plugIn();

  await becomes(() => getRule(rule), { lastRun: at("12:00") });
});

test("a disabled rule does not run", async () => {
  const { admin, board, addRule, getRule, run, at } = await schoolWithAgent();
  const rule = await addRule();
  await becomes(() => getRule(rule), { waitingDeviceIds: [] });
  await admin.put(`/rules/${rule.id}`, { ...rule, enabled: false });
  await becomes(() => getRule(rule), { waitingDeviceIds: [] });

  clock.set(at("12:00"));
  await run("message", { text: "Due rules run before any command", seconds: 5 });

  expect(board.display.isLocked()).toBe(false);
});

test("a lock survives a restart with no network", async () => {
  const { board, run } = await schoolWithAgent();
  await run("lock");
  board.network.unplug();

  await board.switchOff();
  await board.switchOn();

  expect(board.display.view()).toMatchObject({ locked: true, school: "Riverside High School" });
});

test("a board that cannot be locked says why, and is not shown as locked", async () => {
  const environment = { platform: "linux", env: { WAYLAND_DISPLAY: "wayland-0" } };
  const { run, getDevice } = await schoolWithAgent({
    openDisplay: ({ now }) => openDisplay({ now, environment }),
  });

  expect(await run("lock")).toMatchObject({
    status: "failed",
    failure: { code: "display_wayland" },
  });
  expect(await getDevice()).toMatchObject({
    state: "online",
    lockFailure: { code: "display_wayland" },
  });
});

test("a board is off from its shutdown until it is switched on", async () => {
  const { board, run, getDevice } = await schoolWithAgent();

  await run("shutdown");
  await board.switchOff();
  expect((await getDevice()).state).toBe("off");

  await board.switchOn();
  await becomes(getDevice, { state: "online" });
});

test("a shutdown that the system refuses fails with its reason", async () => {
  const power = { shutDown: () => Promise.reject(new Error("Access denied")) };
  const { run } = await schoolWithAgent({ power });

  expect((await run("shutdown")).error).toBe(
    "The board's system refused to shut down: Access denied",
  );
});

test("a command runs once when its delivery and its answer are each lost once", async () => {
  const network = standInNetwork(backend.url);
  const toLose = new Set(["delivery", "answer"]);
  const lose = (what, carried) => {
    if (carried.length > 0 && toLose.delete(what)) throw new Error(`The ${what} was lost`);
  };
  function connect(pairing) {
    const connection = network.connect(pairing);
    return {
      ...connection,
      async poll(...args) {
        const news = await connection.poll(...args);
        lose("delivery", news.commands);
        return news;
      },
      async report(report) {
        lose("answer", report.events);
        return connection.report(report);
      },
    };
  }
  const { board, run } = await schoolWithAgent({ network: { connect } });

  const { status } = await run("shutdown");

  expect([status, board.power.shutdowns, toLose.size]).toEqual(["done", 1, 0]);
});

test("a removed board unlocks and drops its rules", async () => {
  const { admin, board, device, addRule, run, at } = await schoolWithAgent();
  await addRule();
  await run("lock");

  await admin.delete(`/devices/${device.id}`);
  await shows(board, { locked: false });
  await board.switchOff();
  clock.set(at("12:00"));
  await board.switchOn();

  expect(board.display.isLocked()).toBe(false);
});

test("a board unlocks when the licence ends", async () => {
  const { board, context, run } = await schoolWithAgent();
  await run("lock");

  await setLicence(context, "2027-01-06");

  await shows(board, { locked: false });
});

test("a running board can be paired again", async () => {
  const { admin, board, device, run } = await schoolWithAgent();
  const { pairingCode: code } = await okBody(admin.post(`/devices/${device.id}/pairing`));

  await pairBoard({ connect: connectPlainly, server: backend.url, code, stateDir: board.stateDir });

  expect((await run("lock")).status).toBe("done");
});

test("a code from the app unlocks an offline board, and its use is recorded", async () => {
  const { manager, board, device, run, at } = await schoolWithAgent();
  const path = `/devices/${device.id}/unlock-codes`;
  await run("lock");
  board.network.unplug();

  // A poll that was already on its way can still mark the board as seen.
  const { code } = await eventually(() => {
    clock.advance({ minutes: 3 });
    return okBody(manager.post(path));
  });
  clock.set(at("09:00"));
  board.display.type(code);
  await shows(board, { locked: false });
  board.network.plugIn();

  await becomes(() => okBody(manager.get(path)), {
    items: [{ kind: "app", issuedByName: "Murat Kaya", usedAt: at("09:00") }],
  });
});

async function printCodes(admin) {
  const page = await admin.post("/unlock-codes/print", { all: true });
  return page.text.match(/\d{4} \d{4}/g).map((code) => code.replace(" ", ""));
}

test("a code printed while the board was offline unlocks it", async () => {
  const { admin, board, run } = await schoolWithAgent();
  await run("lock");
  board.network.unplug();

  board.display.type((await printCodes(admin)).at(-1));

  await shows(board, { locked: false });
});

test("a database restored from a backup gives out no code that the board has spent", async () => {
  const { admin, store, board, device, run } = await schoolWithAgent();
  const { codeCounts } = await store.devices.getById(device.id);
  const [spent] = await printCodes(admin);
  await run("lock");
  board.display.type(spent);
  await shows(board, { locked: false });
  await board.switchOff();

  await store.devices.patch({ id: device.id }, { codeCounts });
  await board.switchOn();
  await run("lock");

  expect(await printCodes(admin)).not.toContain(spent);
});

/** An exam-mode session from 09:00 to 10:00, which the board has stored. */
async function boardWithExam(options) {
  const school = await schoolWithAgent(options);
  const { device, addSession, manager, run, at } = school;
  const session = await addSession({
    start: at("09:00"),
    roomIds: [device.roomId],
    examMode: true,
  });
  // News arrives in order, so once this is done the board knows of the session.
  await run("unlock");
  const change = (fields) =>
    okBody(manager.put(`/sessions/${session.id}`, { ...session, ...fields }));
  return { ...school, session, change };
}

test("a real agent shows and ends the exam clock with the backend stopped", async () => {
  const server = await secondBackend();
  const { board, session, at } = await boardWithExam({ server });
  await server.stop();

  clock.set(at("09:00"));
  await shows(board, { locked: true, exam: { title: session.examTitle, end: at("10:00") } });

  clock.set(at("10:00"));
  await shows(board, { locked: false, exam: null });
});

test("the exam clock follows a session that is moved and then cancelled", async () => {
  const { board, change, at } = await boardWithExam();

  await change({ start: at("07:45") });
  await shows(board, { locked: true, exam: { end: at("08:45") } });

  await change({ start: at("07:45"), status: "cancelled", version: 2 });
  await shows(board, { locked: false, exam: null });
});

test("an exam starts by the server's time on a board whose clock is an hour slow", async () => {
  const { board, at } = await boardWithExam({ now: () => new Date(clock.now() - 3_600_000) });

  clock.set(at("09:00"));

  await shows(board, { locked: true, exam: { end: at("10:00") } });
});

test("a demo board pairs itself and takes up its first state", async () => {
  const school = await newSchool({ code: "DEMO" });
  const { getDevice } = deviceCalls(school, await addDevice(school, { roomName: "A103" }));

  const demo = await startDemoBoards({ ...backend, stateDir: await temporaryFolder() });
  onTestFinished(demo.stop);

  await becomes(getDevice, { paired: true, state: "locked" });
});
