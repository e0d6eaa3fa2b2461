import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs an Expo command to its end, without Expo's hosted services. */
export function runExpo(args, { cwd, env }) {
  // A test runner's NODE_ENV would override the one that each command sets for itself.
  const { NODE_ENV, ...inherited } = process.env;
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...inherited, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}
