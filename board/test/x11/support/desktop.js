import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";
import { connect } from "../../../src/display/x11/connection.js";

export const MONITOR = { x: 0, y: 0, width: 1280, height: 720 };

const OPENBOX_SETTINGS = join(import.meta.dirname, "openbox.xml");
const Z_PIXMAP = 2;
const ALL_PLANES = 0xffffffff;

/** Starts a program that ends with the test, and gives the first line that it prints. */
async function start(program, options, env) {
  const child = spawn(program, options, { env, stdio: ["ignore", "pipe", "ignore"] });
  await once(child, "spawn");
  const ended = once(child, "exit");
  onTestFinished(async () => {
    child.kill();
    await ended;
  });
  const [line] = await once(createInterface(child.stdout), "line");
  return line;
}

/** An X server and a window manager of the test's own. */
export async function startDesktop({ serverOptions = [] } = {}) {
  const home = await mkdtemp(join(tmpdir(), "chalkbell-desktop-"));
  onTestFinished(() => rm(home, { recursive: true }));

  const screenOptions = ["-screen", "0", `${MONITOR.width}x${MONITOR.height}x24`];
  const quietOptions = ["-nolisten", "tcp", "-noreset", "-extension", "GLX"];
  const options = ["-displayfd", "1", ...screenOptions, ...quietOptions, ...serverOptions];
  const address = `:${await start("Xvfb", options)}`;
  const env = { PATH: process.env.PATH, HOME: home, DISPLAY: address };
  await start("openbox", ["--config-file", OPENBOX_SETTINGS, "--startup", "echo ready"], env);

  async function openProgram() {
    const connection = await connect(address);
    onTestFinished(connection.close);
    return connection;
  }

  const run = (program, ...words) => promisify(execFile)(program, words.map(String), { env });
  const { client, screens, ask } = await openProgram();

  return {
    environment: { platform: "linux", env, uptime: process.uptime },
    run,
    openProgram,
    pressKeys: (...keys) => run("xdotool", "key", ...keys),
    click: ({ x, y }) => run("xdotool", "mousemove", x, y, "mousedown", 1, "mouseup", 1),

    async colourAt({ x, y }, screenNumber = 0) {
      const { root } = screens[screenNumber];
      const { data } = await ask(client, "GetImage", Z_PIXMAP, root, x, y, 1, 1, ALL_PLANES);
      return `#${data.subarray(0, 3).reverse().toString("hex").toUpperCase()}`;
    },

    async topWindow() {
      const { children } = await ask(client, "QueryTree", screens[0].root);
      return children.at(-1);
    },
  };
}
