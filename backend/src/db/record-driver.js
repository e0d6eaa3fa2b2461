import { Refusal } from "@chalkbell/shared/errors/index.js";
import { searchWords } from "@chalkbell/shared/text.js";
import { mapValues, omit } from "es-toolkit";
import { columnName } from "./connection.js";
import { recordStore, sortOrder } from "./record-store.js";

const isDataException = (error) => error.code?.startsWith("22");

const quoted = (name) => `"${columnName(name)}"`;

/** The record's columns, then each list of ids and computed field. Every name is the code's own. */
function selectList({ table, fields, links = {} }, computed) {
  const lists = mapValues(
    links,
    (link) => `ARRAY(
      SELECT ${quoted(link.member)} FROM ${quoted(link.table)}
      WHERE (institution_id, ${quoted(link.owner)}) = (${quoted(table)}.institution_id, ${quoted(table)}.id)
      ORDER BY position
    )`,
  );
  const columns = ["id", ...fields, "version"].map((field) => [field, quoted(field)]);
  return [...columns, ...Object.entries({ ...lists, ...computed })]
    .map(([field, sql]) => `${sql} AS "${field}"`)
    .join(", ");
}

/**
 * The common queries of record-store.js on PostgreSQL.
 * `filters` adds named filters, as `(query, value) => …`. `computed` adds read-only fields, as SQL.
 */
export function recordQueries(scope, kind, { filters = {}, computed = {} } = {}) {
  const { db, from, insertRows, rowSet } = scope;
  const { table, links = {} } = kind;
  const order = sortOrder(kind);

  const toRow = (record) => ({ ...omit(record, Object.keys(links)), ...kind.derive?.(record) });

  function narrow(query, name, value) {
    if (filters[name]) {
      filters[name](query, value);
    } else if (name === "search") {
      for (const word of searchWords(value)) query.whereRaw("strpos(search_text, ?) > 0", [word]);
    } else if (links[name]) {
      const owners = from(links[name].table).select(links[name].owner);
      query.whereIn("id", owners.whereRaw("?? = ANY(?)", [links[name].member, [value].flat()]));
    } else if (Array.isArray(value)) {
      query.whereRaw("?? = ANY(?)", [name, value]);
    } else {
      query.where(name, value);
    }
  }

  function matching(filter) {
    const query = from(table);
    for (const [name, value] of Object.entries(filter)) {
      if (value !== undefined) narrow(query, name, value);
    }
    return query;
  }

  /** Writes each of `rows`, as `next`, over the row with its id. */
  function updateEach(rows) {
    return from(table)
      .update(mapValues(omit(rows[0], ["id"]), (_value, field) => db.ref(`next.${field}`)))
      .updateFrom(db.raw("? AS next", [rowSet(table, rows)]))
      .whereRaw("next.id = ??.id", [table]);
  }

  async function insertLinks(records) {
    for (const [field, link] of Object.entries(links)) {
      const rows = records.flatMap((record) =>
        record[field].map((id, position) => ({
          [link.owner]: record.id,
          [link.member]: id,
          position,
        })),
      );
      await insertRows(link.table, rows);
    }
  }

  return recordStore(kind, {
    async select(filter, { after, limit } = {}) {
      const query = matching(filter)
        .select(db.raw(selectList(kind, computed)))
        .orderBy(order);
      if (limit) query.limit(limit);
      if (!after) return query;

      query.whereRaw(`(??) > (${after.map(() => "?").join(", ")})`, [order, ...after]);
      return query.catch((error) => {
        throw isDataException(error) ? new Refusal("bad_cursor") : error;
      });
    },

    async count(filter) {
      const [{ count }] = await matching(filter).count();
      return count;
    },

    async insert(records) {
      await insertRows(table, records.map(toRow));
      await insertLinks(records);
    },

    /** Writes each record that is one version ahead of its row, and gives their ids. */
    async replace(records) {
      if (records.length === 0) return [];
      const written = await updateEach(records.map(toRow))
        .whereRaw("next.version = ??.version + 1", [table])
        .returning(`${table}.id`);

      const ids = new Set(written.map((row) => row.id));
      for (const link of Object.values(links)) {
        await from(link.table)
          .whereIn(link.owner, [...ids])
          .delete();
      }
      await insertLinks(records.filter((record) => ids.has(record.id)));
      return ids;
    },

    patch: async (filter, values) => matching(filter).update(values),
    async patchEach(rows) {
      if (rows.length > 0) await updateEach(rows);
    },
    remove: async (filter) => matching(filter).delete(),
    removeUnlessReferenced: (id) => scope.deleteUnlessReferenced(from(table).where({ id })),
  });
}
