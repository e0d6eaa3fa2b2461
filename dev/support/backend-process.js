import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";

const ROOT = new URL("../../", import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL("package.json", ROOT)));
// What `npm start` runs, without npm, so that the process can be killed and measured.
const START_ARGUMENTS = scripts.start.split("node ")[1].split(" ");

/**
 * The production backend as a process of its own, on a local backend's database and secret.
 * Without `pemFile`, which holds a key and certificate, it serves HTTP as if behind a TLS proxy.
 */
export async function startBackendProcess(
  { databaseUrl, parts },
  { port = 0, pemFile, stderr = "inherit" } = {},
) {
  const env = {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: "https://127.0.0.1",
    TOKEN_SECRET: parts.settings.tokenSecret,
    ...(pemFile ? { TLS_CERT_FILE: pemFile, TLS_KEY_FILE: pemFile } : { TRUST_PROXY: "loopback" }),
  };
  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: ROOT,
    env,
    stdio: ["ignore", "pipe", stderr],
  });
  const exit = once(child, "exit");
  const [greeting] = await Promise.race([once(child.stdout, "data"), exit]);
  if (child.exitCode !== null) throw new Error("The backend did not start");
  const servedPort = Number(String(greeting).match(/port (\d+)/)[1]);

  return {
    pid: child.pid,
    port: servedPort,
    url: `${pemFile ? "https" : "http"}://127.0.0.1:${servedPort}`,

    /** Gives the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
