import { randomBytes } from "node:crypto";
import { migrate } from "@chalkbell/backend/db/migrate.js";
import pg from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/chalkbell_dev";

const nameIn = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const urlOf = (name) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;

async function onServer(sql, values) {
  const client = new pg.Client({
    connectionString: urlOf("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

const createDatabase = (name, template = "template0") =>
  onServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );

export async function prepareDevDatabase() {
  const name = nameIn(DEV_DATABASE_URL);
  const { rowCount } = await onServer("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) await createDatabase(name);
  await migrate(DEV_DATABASE_URL);
}

async function createThrowaway(template) {
  const name = `chalkbell_scratch_${randomBytes(6).toString("hex")}`;
  await createDatabase(name, template);
  return { url: urlOf(name), drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

export const createEmptyDatabase = () => createThrowaway();

/** A migrated database of its own on the dev server. Cloning `templateUrl` is quicker than migrating. */
export async function createScratchDatabase(templateUrl) {
  if (templateUrl) return createThrowaway(nameIn(templateUrl));
  const database = await createEmptyDatabase();
  await migrate(database.url);
  return database;
}
