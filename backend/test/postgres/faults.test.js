import { exec } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { difference, range } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import { standInDisplay } from "../../../dev/boards/stand-in-display.js";
import { apiClientAs } from "../../../dev/support/api-client.js";
import { startBackendProcess } from "../../../dev/support/backend-process.js";
import { backend, clock, newSchool } from "../support/backend.js";
import { eventually, schoolWithAgent, schoolWithDevice } from "../support/boards.js";
import { waitingLocks } from "../support/tables.js";

// A command that restarts PostgreSQL. .ci/run sets it, and runs this file alone on its own server.
const { RESTART_POSTGRES } = process.env;
const restartPostgres = () => promisify(exec)(RESTART_POSTGRES);

/** The production backend as a process, with a school whose real agent polls it. */
async function runningSchool() {
  clock.set(Date.now());
  const start = (port) => startBackendProcess(backend, { port, stderr: "ignore" });
  let server = await start();
  onTestFinished(() => server.stop());

  const messagesShown = [];
  function openDisplay(options) {
    const display = standInDisplay(options);
    function show(view) {
      if (view.message && view.message.text !== messagesShown.at(-1))
        messagesShown.push(view.message.text);
      return display.show(view);
    }
    return { ...display, show };
  }

  const remote = { url: server.url, parts: backend.parts };
  const school = await schoolWithAgent({ server: remote, now: () => new Date(), openDisplay });
  return {
    ...school,
    messagesShown,
    phone: await apiClientAs(remote, school.admin),
    stopBackend: (signal) => server.stop(signal),
    async killBackend() {
      await server.stop("SIGKILL");
      server = await start(server.port);
    },
  };
}

/** Keeps sending before, during and after the fault. Gives what the server acknowledged. */
async function sendThrough(fault, send, { senders }) {
  const acknowledged = [];
  let serial = 0;
  let enough = Infinity;

  async function keepSending() {
    while (acknowledged.length < enough && serial < 20_000) {
      const response = await send((serial += 1)).catch(() => undefined);
      if (response?.ok) acknowledged.push(response.body);
      await sleep(20);
    }
  }

  const sending = Promise.all(range(senders).map(keepSending));
  await eventually(() => expect(acknowledged.length).toBeGreaterThan(20));
  await fault();
  enough = acknowledged.length + 20;
  await sending;
  return acknowledged;
}

const FAULTS = [
  ["killing the backend", (school) => school.killBackend()],
  ...(RESTART_POSTGRES ? [["restarting PostgreSQL", restartPostgres]] : []),
];

test.each(FAULTS)("%s under load loses no acknowledged write", async (_name, strike) => {
  const school = await runningSchool();
  const addSubject = (serial) => school.phone.post("/subjects", { name: `Subject ${serial}` });

  const acknowledged = await sendThrough(() => strike(school), addSubject, { senders: 8 });

  expect(await school.store.subjects.all()).toEqual(expect.arrayContaining(acknowledged));
});

test.each(FAULTS)(
  "%s under load runs each acknowledged command exactly once",
  async (_name, strike) => {
    const school = await runningSchool();
    const { phone, device, messagesShown } = school;
    const sendMessage = (serial) =>
      phone.post(`/devices/${device.id}/commands`, {
        type: "message",
        payload: { text: `Message ${serial}`, seconds: 600 },
      });

    const acknowledged = await sendThrough(() => strike(school), sendMessage, { senders: 2 });

    const texts = acknowledged.map((command) => command.payload.text);
    await eventually(() => expect(difference(texts, messagesShown)).toEqual([]));
    expect(messagesShown).toEqual([...new Set(messagesShown)]);
  },
);

test.runIf(RESTART_POSTGRES)("wake-ups come back unaided after restarting PostgreSQL", async () => {
  const { institution, store } = await newSchool();
  const listener = vi.fn();
  onTestFinished(backend.parts.database.onWakeUp(institution.id, listener));
  await eventually(() => expect(listener).toHaveBeenCalledTimes(1));
  await restartPostgres();
  await eventually(() => expect(listener).toHaveBeenCalledTimes(2));

  await store.wakeBoards();

  await eventually(() => expect(listener).toHaveBeenCalledTimes(3));
});

test("SIGTERM lets a write in progress finish, then exits cleanly", async () => {
  const { context, phone, stopBackend } = await runningSchool();

  // The school's lock keeps the write in progress until the server has stopped listening.
  const { write, exitCode } = await context.exclusively(async () => {
    const write = Promise.resolve(phone.post("/subjects", { name: "Physics" }));
    await eventually(async () => expect(await waitingLocks(backend.databaseUrl)).toBe(1));
    const exitCode = stopBackend("SIGTERM");
    await eventually(() => expect(phone.get("/me")).rejects.toThrow());
    return { write, exitCode };
  });

  expect([(await write).status, await exitCode]).toEqual([201, 0]);
});

test("writes piled up behind one school's import leave room for another's lock command", async () => {
  const busy = await newSchool();
  const other = await schoolWithDevice();

  const { writes, command } = await busy.context.exclusively(async () => {
    const writes = Promise.all(range(40).map(() => busy.addSubject()));
    await eventually(async () =>
      expect(await waitingLocks(backend.databaseUrl)).toBeGreaterThan(2),
    );
    return { writes, command: await other.send("lock") };
  });
  await writes;

  expect(command.status).toBe("pending");
});
