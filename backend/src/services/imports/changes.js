import { randomUUID } from "node:crypto";
import { nameKey } from "@chalkbell/shared/text.js";
import { memoize, pickBy } from "es-toolkit";

/** Collects the writes to one kind of record. A preview never calls `write`. */
export function pendingWrites(queries) {
  const inserts = [];
  const updates = new Map();
  return {
    insert(draft) {
      const record = { ...draft, id: randomUUID() };
      inserts.push(record);
      return record;
    },
    update(record, changes) {
      updates.set(record.id, { ...record, ...updates.get(record.id), ...changes });
    },
    async write() {
      await queries.updateMany([...updates.values()]);
      await queries.insertMany(inserts);
    },
  };
}

/** What a row does to its record. `before` and `after` hold the same fields, as users see them. */
export function effectOn(record, before, after) {
  const replaced = pickBy(before, (value, field) => value !== after[field]);
  if (record.archived) return { action: "restored", before: replaced };
  if (Object.keys(replaced).length === 0) return { action: "unchanged" };
  return { action: "changed", before: replaced };
}

/** A live record wins its key from any archived ones. */
export const indexPreferringLive = (records, keyOf) =>
  new Map(
    records.toSorted((a, b) => b.archived - a.archived).map((record) => [keyOf(record), record]),
  );

/** A Map, since a key from a file may be "constructor". */
export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The school's classes, subjects or rooms, to be found by any spelling of their names. */
export async function namedRecords(queries) {
  const records = await queries.all();
  const keyOf = memoize(nameKey);
  const byName = indexPreferringLive(records, (record) => keyOf(record.name));
  const byId = new Map(records.map((record) => [record.id, record]));
  const writes = pendingWrites(queries);
  const newNames = [];

  const find = (name) => byName.get(keyOf(name));

  /** The record of this name, which is restored or created if need be. */
  function claim(name, fieldsIfNew) {
    const known = find(name);
    if (known && !known.archived) return known;

    if (known) writes.update(known, { archived: false });
    const record = known ? { ...known, archived: false } : writes.insert({ name, ...fieldsIfNew });
    byName.set(keyOf(name), record);
    newNames.push(record.name);
    return record;
  }

  return { ...writes, find, claim, newNames, nameOf: (id) => byId.get(id)?.name ?? null };
}

/**
 * `plan(school)` gives `{ report, write }`. Saving plans under the school's lock and writes in the
 * same transaction, so it is all or nothing, and its report is what was really done.
 */
export async function previewOrSave(school, apply, plan) {
  if (!apply) return (await plan(school)).report;
  return school.exclusively(async (school) => {
    const { report, write } = await plan(school);
    await write();
    return report;
  });
}
