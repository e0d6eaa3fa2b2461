const SIGN_IN_TABLES = ["passwords", "authorization_codes", "sign_ins", "refresh_tokens"];

/** For the operator, who alone may take an institution's data out or delete it. */
export const wholeInstitutionQueries = (db) => ({
  /** Calls `write(table, json)` for each table as it stood at one moment, leaving out every secret. */
  exportTables: (institutionId, write) =>
    db.transaction(
      async (snapshot) => {
        const tables = await snapshot.raw(
          `SELECT table_name::text AS name, array_agg(column_name::text ORDER BY ordinal_position) AS columns
           FROM information_schema.columns
           WHERE table_schema = current_schema() AND table_name <> ALL(?) AND column_name !~ 'hash$'
           GROUP BY table_name HAVING bool_or(column_name = 'institution_id')`,
          [SIGN_IN_TABLES],
        );
        for (const { name, columns } of tables) {
          const rows = snapshot(name).select(columns).where({ institutionId });
          const [{ json }] = await snapshot.raw(
            "SELECT coalesce(json_agg(own), '[]')::text AS json FROM ? AS own",
            [rows],
          );
          await write(name, json);
        }
      },
      { isolationLevel: "repeatable read", readOnly: true },
    ),

  async remove(id) {
    await db("institutions").where({ id }).delete();
  },
});
