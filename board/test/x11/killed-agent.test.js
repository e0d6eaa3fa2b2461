import { fork } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import x11 from "x11";
import { COLOURS } from "../../src/display/screens/theme.js";
import { NOTHING } from "../display/views.js";
import { appCode } from "../support/lone-board.js";
import { lockedBoardOf, tlsServer } from "../support/tls-server.js";
import { badgeOf, displayFor, expectLockScreen, FAR_CORNER, tryToUse } from "./support/board.js";
import { MONITOR, startDesktop } from "./support/desktop.js";
import { openLesson, WHITE } from "./support/programs.js";

const PROGRAM = new URL("support/agent-process.js", import.meta.url);

/** A locked board with its server down, whose agent is a process of its own. */
async function lockedBoard({ uptimeSeconds }) {
  const desktop = await startDesktop();
  const lesson = await openLesson(desktop);
  const site = await tlsServer();
  const stateDir = await lockedBoardOf(site);
  site.reply = { status: 503, body: {} };

  async function startAgent() {
    const { env } = desktop.environment;
    const agent = fork(PROGRAM, [stateDir, uptimeSeconds], { env, execArgv: [], silent: true });
    onTestFinished(() => agent.kill("SIGKILL"));
    await once(agent, "message");
    return agent;
  }

  const agent = await startAgent();
  await expectLockScreen(desktop);
  // The drawing process shares the agent's output, which closes once both have gone.
  return { desktop, lesson, agent, startAgent, bothEnded: once(agent, "close") };
}

async function coveredBoardWithKilledAgent() {
  const board = await lockedBoard({ uptimeSeconds: 3600 });
  board.agent.kill("SIGKILL");
  await expect.poll(() => board.desktop.colourAt(badgeOf(MONITOR))).toBe(COLOURS.ground);
  return board;
}

test("a locked board stays covered and takes no input when its agent is killed", async () => {
  const { desktop, lesson } = await coveredBoardWithKilledAgent();

  expect(await tryToUse(desktop, lesson)).toEqual([]);
});

test("the next agent takes the lock over", async () => {
  const { desktop, lesson, startAgent } = await coveredBoardWithKilledAgent();

  await startAgent();

  await expectLockScreen(desktop);
  expect(await tryToUse(desktop, lesson)).toEqual([]);
});

test("the next agent takes an unlock code at once", async () => {
  const { desktop, lesson, startAgent } = await coveredBoardWithKilledAgent();
  await startAgent();

  await desktop.run("xdotool", "type", appCode(0));

  await expect.poll(() => desktop.colourAt(FAR_CORNER)).toBe(WHITE);
  expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
});

test("a next agent that has no lock to show opens the board at once", async () => {
  const { desktop, lesson } = await coveredBoardWithKilledAgent();

  await displayFor(desktop).show(NOTHING);

  expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
});

test("a board whose agent never comes back opens by itself", async () => {
  const { desktop, lesson, bothEnded } = await coveredBoardWithKilledAgent();

  await bothEnded;

  expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
});

test("an agent that dies too soon for a code to be typed leaves no cover", async () => {
  const { desktop, agent, bothEnded } = await lockedBoard({ uptimeSeconds: 2 });
  const { client, screen, ask } = await desktop.openProgram();
  const eventMask = x11.eventMask.SubstructureNotify;
  await ask(client, "ChangeWindowAttributes", screen.root, { eventMask });
  const changes = [];
  client.on("event", ({ name }) => changes.push(name));

  agent.kill("SIGKILL");
  await bothEnded;

  await expect.poll(() => changes).toEqual(["UnmapNotify", "DestroyNotify"]);
});
