import { fileURLToPath } from "node:url";
import { runProgram } from "@chalkbell/backend/config/run-program.js";
import concurrently from "concurrently";
import QRCode from "qrcode";
import {
  BACKEND_PORT,
  EXPO_GO_URL,
  EXPO_PORT,
  LAN_HOST,
  PREVIEW_ORIGINS,
  PREVIEW_PORT,
} from "./addresses.js";
import { startDevBackend } from "./backend.js";
import { DEMO_CODE, DEMO_LOGINS, DEMO_PASSWORD, EXPIRED_CODE } from "./demo/logins.js";
import { DEV_DATABASE_URL } from "./support/databases.js";

const isFake = process.argv.includes("--fake");
const backendUrl = `http://localhost:${BACKEND_PORT}`;

const expo = (name, folder, port, env) => ({
  name,
  command: `expo start --port ${port}`,
  cwd: fileURLToPath(new URL(folder, import.meta.url)),
  // Chalkbell uses none of Expo's hosted services.
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
});

const demoLines = `  Demo boards   ${backendUrl}/dev/boards

  Institution   ${DEMO_CODE}, or ${EXPIRED_CODE} for a school whose licence has run out
  Usernames     ${DEMO_LOGINS.map((login) => login.username).join(", ")}
  Password      ${DEMO_PASSWORD}`;

const backend = await runProgram(() => startDevBackend({ isFake }), DEV_DATABASE_URL);

console.log(`
${await QRCode.toString(EXPO_GO_URL, { type: "terminal", small: true })}
  Phone         ${EXPO_GO_URL} (scan the code to open it in Expo Go)
  Browser       ${PREVIEW_ORIGINS[0]}
  ${isFake ? "Fake API" : "Backend "}      ${backendUrl}
${backend.hasDemo ? demoLines : "\n  This database holds other institutions, so the demo school was not added."}
`);

const bundlers = concurrently(
  [
    expo("phone", "../mobile", EXPO_PORT, {
      API_URL: `http://${LAN_HOST}:${BACKEND_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
    }),
    expo("preview", ".", PREVIEW_PORT, { EXPO_PUBLIC_API_URL: backendUrl }),
  ],
  { killOthersOn: ["success", "failure"] },
);

// concurrently passes Ctrl+C on to both bundlers, and has printed why if one of them failed.
await bundlers.result.catch(() => {
  process.exitCode = 1;
});
await backend.stop();
