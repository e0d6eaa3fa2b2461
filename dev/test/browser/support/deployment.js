import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { createApp } from "@chalkbell/backend/app.js";
import { openDatabase } from "@chalkbell/backend/db/database.js";
import { enterByCode } from "@chalkbell/backend/services/accounts/institutions.service.js";
import express from "express";
import { createScratchDatabase } from "../../../support/databases.js";
import { runExpo } from "../../../support/expo-cli.js";
import { startLocalBackend } from "../../../support/local-backend.js";

const DEV = path.join(import.meta.dirname, "../../..");
const OPERATOR = path.join(DEV, "../backend/src/operator.js");

// With no address of its own, the preview calls the origin that serves it.
const exportPreview = (folder) =>
  runExpo(["export", "--platform", "web", "--no-minify", "--output-dir", folder], {
    cwd: DEV,
    env: { EXPO_PUBLIC_API_URL: undefined },
  });

const withPreviewFrom = (folder) => (parts) =>
  express()
    .all(["/api/*rest", "/oauth/*rest"], createApp(parts))
    .use(express.static(folder), (_req, res) => res.sendFile("index.html", { root: folder }));

/** The backend on a PostgreSQL database of its own, with the browser preview at the same address. */
export async function startDeployment() {
  const folder = await mkdtemp(path.join(tmpdir(), "chalkbell-preview-"));
  await exportPreview(folder);
  const scratch = await createScratchDatabase();
  const backend = await startLocalBackend(
    {
      database: openDatabase(scratch.url),
      settings: { isAppRedirect: (uri) => uri === `${backend.url}/sign-in` },
    },
    withPreviewFrom(folder),
  );

  /** Runs the operator's command. Gives the administrator's first sign-in, and the school's store. */
  async function addInstitution(code) {
    const options = {
      code,
      name: "Riverside High School",
      "time-zone": "Europe/Istanbul",
      "licence-expires": "2099-08-31",
      admin: "ayse.demir",
    };
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [OPERATOR, "create-institution", ...flags],
      { env: { DATABASE_URL: scratch.url } },
    );
    const [, password] = stdout.match(/Temporary password: (\S+)/);
    const { store } = await enterByCode(backend.parts, code);
    return { login: { code, username: options.admin, password }, store };
  }

  async function stop() {
    await backend.stop();
    await Promise.all([scratch.drop(), rm(folder, { recursive: true })]);
  }

  return { url: backend.url, addInstitution, stop };
}
