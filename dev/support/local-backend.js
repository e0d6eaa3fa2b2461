import { createServer } from "node:http";
import { createApp } from "@chalkbell/backend/app.js";
import { newSecret } from "@chalkbell/backend/auth/secrets.js";
import { systemParts } from "@chalkbell/backend/parts.js";
import { serve } from "@chalkbell/backend/serve.js";
import { APP_REDIRECT_URI } from "@chalkbell/shared/oauth.js";

/** The backend's parts with a throwaway secret, and a log of faults only. `database` is required. */
export const localParts = ({ settings, ...standIns }) => ({
  ...systemParts(),
  log: { info() {}, error: console.error },
  settings: {
    tokenSecret: newSecret(),
    trustProxy: false,
    isAppRedirect: (uri) => uri === APP_REDIRECT_URI,
    ...settings,
  },
  ...standIns,
});

/** Serves plain HTTP on a free loopback port. */
export async function startLocalBackend(standIns, createHandler = createApp) {
  const parts = localParts(standIns);
  const { port, stop } = await serve(
    createServer,
    { port: 0, host: "127.0.0.1" },
    parts,
    createHandler,
  );
  return { url: `http://127.0.0.1:${port}`, parts, stop };
}
