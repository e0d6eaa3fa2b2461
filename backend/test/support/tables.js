import pg from "pg";

async function withClient(databaseUrl, work) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Every row of every table, as sorted JSON texts by table name. */
export const everyTable = (databaseUrl) =>
  withClient(databaseUrl, async (client) => {
    const tables = {};
    const names = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    for (const { tablename } of names.rows) {
      const { rows } = await client.query(
        `SELECT to_json(whole)::text AS json FROM ${tablename} AS whole ORDER BY 1`,
      );
      tables[tablename] = rows.map((row) => row.json);
    }
    return tables;
  });

export const waitingLocks = (databaseUrl) =>
  withClient(databaseUrl, async (client) => {
    const waiting =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
    return (await client.query(waiting)).rowCount;
  });
