import { mapKeys } from "es-toolkit";
import { columnName } from "./connection.js";

const FOREIGN_KEY_VIOLATION = "23503";

/** What a school's queries are written on. `db` is the pool, or the open transaction. */
export function schoolScope(db, institutionId) {
  /** Raw SQL with `:named` bindings, of which `:institutionId` is always there. */
  const sql = (text, bindings) => db.raw(text, { ...bindings, institutionId });

  /** Any number of rows as one bound value, typed as the table's columns are. */
  function rowSet(table, rows) {
    const json = JSON.stringify(
      rows.map((row) => mapKeys({ ...row, institutionId }, (_value, field) => columnName(field))),
    );
    return db.raw("json_populate_recordset(null::??, ?)", [table, json]);
  }

  return {
    db,
    institutionId,
    sql,
    rowSet,

    /** A query on the school's rows of a table. */
    from: (table) => db(table).where(`${table}.institutionId`, institutionId),

    async insertRows(table, rows) {
      if (rows.length === 0) return;
      await db.raw("INSERT INTO ?? SELECT * FROM ?", [table, rowSet(table, rows)]);
    },

    /** Gives false, and deletes nothing, if another row still refers to one of these. */
    async deleteUnlessReferenced(query) {
      try {
        await db.transaction((savepoint) => query.transacting(savepoint).delete());
        return true;
      } catch (error) {
        if (error.code === FOREIGN_KEY_VIOLATION) return false;
        throw error;
      }
    },
  };
}
