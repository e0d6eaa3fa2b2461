import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { readArguments } from "../src/arguments.js";
import { temporaryFolder } from "./support/lone-board.js";
import { OTHER_PIN, pairWith, tlsServer } from "./support/tls-server.js";

const MAIN = fileURLToPath(new URL("../src/main.js", import.meta.url));

async function pairByCommand(site, pin) {
  const options = ["--server", site.url, "--code", "CODE", "--pin", pin];
  const stateDir = ["--state-dir", await temporaryFolder()];
  return promisify(execFile)(process.execPath, [MAIN, "pair", ...options, ...stateDir]);
}

/** The command's power switch is `systemctl`, so this puts one that only refuses ahead of it. */
async function pathWithStandInPower() {
  const folder = await temporaryFolder();
  await writeFile(path.join(folder, "systemctl"), "#!/bin/sh\nexit 1\n", { mode: 0o755 });
  return folder + path.delimiter + process.env.PATH;
}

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

test("a SIGTERM that is sent to npm alone stops the agent", async () => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);
  site.reply = { status: 503, body: {} };
  const npm = spawn("npm", ["run", "--silent", "board", "--", "run", "--state-dir", stateDir], {
    env: { PATH: await pathWithStandInPower(), npm_config_update_notifier: "false" },
    stdio: ["ignore", "pipe", "ignore"],
    detached: true,
  });
  // The agent shares npm's output, which therefore ends only once both have gone.
  const haveBothEnded = () => npm.stdout.readableEnded;
  onTestFinished(() => haveBothEnded() || process.kill(-npm.pid, "SIGKILL"));
  await once(npm.stdout, "data");

  npm.kill("SIGTERM");

  await expect.poll(haveBothEnded, { timeout: 20_000 }).toBe(true);
});
