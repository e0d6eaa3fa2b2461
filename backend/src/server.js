import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import { createApp } from "./app.js";
import { runProgram } from "./config/run-program.js";
import { readSettings } from "./config/settings.js";
import { openDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { systemParts } from "./parts.js";
import { serve } from "./serve.js";

const serverMaker = (tls) => (options) =>
  tls
    ? https.createServer({
        ...options,
        cert: readFileSync(tls.certFile),
        key: readFileSync(tls.keyFile),
      })
    : http.createServer(options);

await runProgram(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);

  const parts = { ...systemParts(), settings, database: openDatabase(settings.databaseUrl) };
  const running = await serve(serverMaker(settings.tls), { port: settings.port }, parts, createApp);
  console.log(`Chalkbell is serving ${settings.publicUrl} on port ${running.port}`);

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await running.stop();
});
