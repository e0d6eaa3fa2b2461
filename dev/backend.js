import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import { createApp } from "@chalkbell/backend/app.js";
import { openDatabase } from "@chalkbell/backend/db/database.js";
import { serve } from "@chalkbell/backend/serve.js";
import { APP_REDIRECT_URI } from "@chalkbell/shared/oauth.js";
import cors from "cors";
import express from "express";
import { BACKEND_PORT, EXPO_GO_URL, LAN_HOST, PREVIEW_ORIGINS } from "./addresses.js";
import { startDemoBoards } from "./boards/index.js";
import { cameraRoutes } from "./camera-routes.js";
import { loadDemoOnce } from "./demo/index.js";
import { faultyApp } from "./fake-api/index.js";
import { openMemoryDatabase } from "./memory-store/index.js";
import { DEV_DATABASE_URL, prepareDevDatabase } from "./support/databases.js";
import { localParts } from "./support/local-backend.js";

const REDIRECTS = [
  APP_REDIRECT_URI,
  `${EXPO_GO_URL}/--/sign-in`,
  ...PREVIEW_ORIGINS.map((origin) => `${origin}/sign-in`),
];

const settings = {
  publicUrl: `http://${LAN_HOST}:${BACKEND_PORT}`,
  isAppRedirect: (uri) => REDIRECTS.includes(uri),
};

async function openDevDatabase() {
  await prepareDevDatabase();
  return openDatabase(DEV_DATABASE_URL);
}

/** The backend over plain HTTP, with the demo school, and open to Expo Go and the preview. */
export async function startDevBackend({ isFake }) {
  const parts = localParts({
    settings,
    database: isFake ? openMemoryDatabase() : await openDevDatabase(),
  });
  const hasDemo = await loadDemoOnce(parts);

  const boards = await startDemoBoards({
    url: `http://127.0.0.1:${BACKEND_PORT}`,
    parts,
    stateDir: fileURLToPath(
      new URL(isFake ? ".state/fake-boards" : ".state/boards", import.meta.url),
    ),
  });

  const devRoutes = express
    .Router()
    .use("/boards", boards.router)
    .use("/camera", cameraRoutes(parts));
  const server = await serve(createServer, { port: BACKEND_PORT }, parts, (serving) =>
    express()
      .use(cors({ origin: PREVIEW_ORIGINS, maxAge: 600 }))
      .use("/dev", devRoutes)
      .use(isFake ? faultyApp(serving) : createApp(serving)),
  );

  async function stop() {
    await boards.stop();
    await server.stop();
  }

  return { hasDemo, stop };
}
