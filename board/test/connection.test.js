import { execFile } from "node:child_process";
import { createHash, createPublicKey } from "node:crypto";
import { once } from "node:events";
import https from "node:https";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import selfsigned from "selfsigned";
import { expect, onTestFinished, test, vi } from "vitest";
import { standInDisplay } from "../../dev/boards/stand-in-display.js";
import { standInPower } from "../../dev/boards/stand-in-power.js";
import { startAgent } from "../src/agent.js";
import { readArguments } from "../src/arguments.js";
import { systemClock } from "../src/clock.js";
import { getPairing, pairBoard, replacePins } from "../src/pairing.js";
import { connectPinned as connect } from "../src/pinned-tls.js";
import { retryDelayMs } from "../src/server-link.js";
import { openState } from "../src/state.js";
import { KEYPAD, SILENT_LOG, temporaryFolder } from "./support/lone-board.js";

const MAIN = fileURLToPath(new URL("../src/main.js", import.meta.url));
const sha256 = (data) => createHash("sha256").update(data).digest("base64");
const OTHER_PIN = sha256("another key");

/** A TLS server with a self-signed certificate, which gives every request its `reply`. */
async function tlsServer() {
  const pems = await selfsigned.generate(null, { keyType: "ec", algorithm: "sha256" });
  const site = {
    pin: sha256(createPublicKey(pems.public).export({ type: "spki", format: "der" })),
    reply: { status: 201, body: { credential: "secret", name: "Front board", roomName: "A101" } },
    bytesHeard: 0,
  };
  const server = https.createServer({ key: pems.private, cert: pems.cert }, (_req, res) => {
    res.writeHead(site.reply.status).end(JSON.stringify(site.reply.body));
  });
  server.on("secureConnection", (socket) =>
    socket.on("data", ({ length }) => (site.bytesHeard += length)),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  site.url = `https://127.0.0.1:${server.address().port}`;
  site.close = () => once(server.close(), "close");
  return site;
}

async function pairWith(site, pins) {
  const stateDir = await temporaryFolder();
  await pairBoard({ connect, server: site.url, pins, code: "CODE", stateDir });
  return stateDir;
}

async function pairByCommand(site, pin) {
  const options = ["--server", site.url, "--code", "CODE", "--pin", pin];
  const stateDir = ["--state-dir", await temporaryFolder()];
  return promisify(execFile)(process.execPath, [MAIN, "pair", ...options, ...stateDir]);
}

test("a self-signed server is trusted when any one pin is its key", async () => {
  const site = await tlsServer();

  const stateDir = await pairWith(site, [OTHER_PIN, site.pin]);

  expect((await getPairing(stateDir)).credential).toBe("secret");
  expect(site.bytesHeard).toBeGreaterThan(0);
});

test("a server with a wrong key is refused, and is sent nothing", async () => {
  const site = await tlsServer();
  const connection = connect({ server: site.url, pins: [OTHER_PIN], credential: "secret" });

  await expect(connection.poll()).rejects.toMatchObject({ code: "server_key_not_pinned" });

  await site.close();
  expect(site.bytesHeard).toBe(0);
});

test("a pinned connection cannot be used for plain HTTP", async () => {
  const site = await tlsServer();
  const connection = connect({ server: site.url.replace("https", "http"), pins: [site.pin] });

  await expect(connection.poll()).rejects.toThrow('Protocol "http:" not supported');
});

test("the pair command says which board it has become", async () => {
  const site = await tlsServer();

  expect((await pairByCommand(site, site.pin)).stdout).toBe("Paired as Front board in A101\n");
});

test("the pair command fails on a wrong key, and mentions TLS inspection", async () => {
  await expect(pairByCommand(await tlsServer(), OTHER_PIN)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("inspects TLS"),
  });
});

test.each([
  [["--server", "http://127.0.0.1", "--pin", OTHER_PIN], "--server must be an https:// address"],
  [["--server", "https://127.0.0.1"], "--pin is required"],
  [["--server", "https://127.0.0.1", "--pin", "abc"], "--pin must be a base64 SHA-256"],
])("pairing with %j is refused: %s", (options, advice) => {
  expect(() => readArguments(["pair", "--code", "C", "--state-dir", "d", ...options])).toThrow(
    advice,
  );
});

test("pins can be replaced without pairing again", async () => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);
  const pins = [site.pin, OTHER_PIN];

  await replacePins({ connect, pins, stateDir });

  expect(await getPairing(stateDir)).toMatchObject({ pins, credential: "secret" });
});

test("pins that would strand the board are not stored", async () => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);

  await expect(replacePins({ connect, pins: [OTHER_PIN], stateDir })).rejects.toThrow();

  expect((await getPairing(stateDir)).pins).toEqual([site.pin]);
});

test.each([
  [401, "board_removed", false],
  [403, "licence_inactive", false],
  [401, "board_unknown", true],
  [403, undefined, true],
  [404, "not_found", true],
  [500, "server_fault", true],
])("after a reply of %i %s, a locked board is locked: %s", async (status, code, isLocked) => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);
  const { state, save } = await openState(stateDir, SILENT_LOG);
  const setup = { rules: [], exams: [], keypad: KEYPAD };
  Object.assign(state, { pairingId: (await getPairing(stateDir)).id, wantsLock: true, setup });
  await save();
  site.reply = { status, body: { code, message: "No" } };
  const clock = systemClock();
  const display = standInDisplay(clock);
  const log = { ...SILENT_LOG, error: vi.fn() };

  const agent = await startAgent({ display, power: standInPower(), clock, stateDir, connect, log });
  await vi.waitFor(() => expect(log.error).toHaveBeenCalled(), 40_000);
  await agent.stop();

  expect(display.isLocked()).toBe(isLocked);
  await display.close();
});

test("retries slow down to at most 30 seconds apart, each at a random moment", () => {
  const span = (failures) => [0, 1].map((draw) => retryDelayMs(failures, () => draw));

  expect([span(0), span(2), span(5000)]).toEqual([
    [250, 1000],
    [1000, 4000],
    [7500, 30_000],
  ]);
});
