import { randomUUID } from "node:crypto";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { pick, uniq } from "es-toolkit";
import { readCursor, writeCursor } from "./cursor.js";

/*
 * A kind of record is described once, as an object with:
 *   table     its table
 *   fields    its columns, besides id and version
 *   sortBy    the fields that order its lists
 *   defaults  values for fields that a new record leaves out
 *   links     its lists of ids, as `field: { table, owner, member }`, each a join table
 *   derive    a function giving further columns to filter on, which are never read back
 */

export const sortOrder = (kind) => [...kind.sortBy, "id"];

/**
 * The queries that every kind of record has, on a `driver` that reads and writes its rows.
 *
 * A filter maps fields to the value, or any of the values, that they must hold. For a list of ids
 * it is the id, or any of the ids, that the list must include. `search` looks in `searchText`.
 * `find…` gives undefined for a missing record, and `get…` refuses with "not found".
 */
export function recordStore(kind, driver) {
  const order = sortOrder(kind);
  const storedFields = ["id", "version", ...kind.fields, ...Object.keys(kind.links ?? {})];
  const toStored = (record) => pick(record, storedFields);

  async function findFirst(filter) {
    const [record] = await driver.select(filter, { limit: 1 });
    return record;
  }

  /** Reads these records at once, and gives a `getById` and `getByIds` that answer from them. */
  async function preload(ids) {
    const records = ids.length > 0 ? await driver.select({ id: uniq(ids) }) : [];
    const found = new Map(records.map((record) => [record.id, record]));
    function getById(id) {
      if (!found.has(id)) throw new Refusal("not_found");
      return found.get(id);
    }
    return { getById, getByIds: (someIds) => someIds.map(getById) };
  }

  const getById = async (id) => (await preload([id])).getById(id);

  async function insertMany(drafts) {
    const records = drafts.map((draft) =>
      toStored({ ...kind.defaults, ...draft, id: draft.id ?? randomUUID(), version: 1 }),
    );
    await driver.insert(records);
    return records;
  }

  /** Takes whole records, each with the version that it had when read. */
  async function updateMany(records) {
    const next = records.map((record) => toStored({ ...record, version: record.version + 1 }));
    const written = new Set(await driver.replace(next));
    const stale = records.find((record) => !written.has(record.id));
    if (stale) throw new Refusal("stale_version", { current: await getById(stale.id) });
  }

  return {
    findFirst,
    findById: (id) => findFirst({ id: [id] }),
    getById,
    /** In the order of `ids`. */
    getByIds: async (ids) => (await preload(ids)).getByIds(ids),
    preload,
    all: (filter = {}) => driver.select(filter),
    count: (filter = {}) => driver.count(filter),

    async page({ cursor, limit, ...filter }) {
      const after = cursor ? readCursor(cursor, order) : undefined;
      const records = await driver.select(filter, { after, limit: limit + 1 });
      const items = records.slice(0, limit);
      return {
        items,
        nextCursor: records.length > limit ? writeCursor(items.at(-1), order) : null,
      };
    },

    insertMany,
    async insert(draft) {
      const [{ id }] = await insertMany([draft]);
      return getById(id);
    },

    updateMany,
    /** If `changes` has a version and the record has moved on from it, this refuses. */
    async update(id, changes) {
      await updateMany([{ ...(await getById(id)), ...changes, id }]);
      return getById(id);
    },

    /** Sets columns that the server keeps, without making anyone's open editor stale. */
    patch: (filter, columns) => driver.patch(filter, columns),
    /** As `patch`, with each record's own values. Takes `{ id, …the same columns }` for each. */
    patchEach: (rows) => driver.patchEach(rows),

    remove: (id) => driver.remove({ id: [id] }),
    removeAll: (filter) => driver.remove(filter),
    /** Gives false, and keeps the record, if another record refers to it. */
    removeUnlessReferenced: (id) => driver.removeUnlessReferenced(id),
  };
}
