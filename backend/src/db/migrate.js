import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

const silent = () => {};

export async function migrate(databaseUrl) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: fileURLToPath(new URL("migrations", import.meta.url)),
    direction: "up",
    migrationsTable: "migrations",
    singleTransaction: true,
    // Backend processes that start together take turns.
    advisoryLockMode: "wait",
    // The runner also throws whatever it would log as an error.
    logger: { info: silent, warn: silent, error: silent },
  });
}
