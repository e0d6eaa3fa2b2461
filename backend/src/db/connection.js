import { camelCase, mapKeys, memoize, snakeCase } from "es-toolkit";
import knex from "knex";
import pg from "pg";

const POOL_SIZE = 12;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.NUMERIC, Number);
setTypeParser(builtins.INT8, Number);

export const columnName = memoize((field) => (field === "*" ? field : snakeCase(field)));
const fieldName = memoize(camelCase);

export const toFields = (row) => mapKeys(row, (_value, column) => fieldName(column));

// Long lists name their own fields, which saves copying every row.
const withFieldNames = (rows) =>
  Object.keys(rows[0] ?? {}).some((name) => name.includes("_")) ? rows.map(toFields) : rows;

/** Rows come back with camelCase fields, from built queries and raw SQL alike. */
function toRecords(response) {
  if (response instanceof pg.Result) return withFieldNames(response.rows);
  if (Array.isArray(response)) return withFieldNames(response);
  return response && typeof response === "object" ? toFields(response) : response;
}

export function connect(databaseUrl) {
  return knex({
    client: "pg",
    connection: { connectionString: databaseUrl },
    pool: { min: 0, max: POOL_SIZE },
    acquireConnectionTimeout: 15_000,
    // Keeps bound values, such as names and hashes, out of logged errors.
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(columnName(name)),
    postProcessResponse: toRecords,
  });
}
