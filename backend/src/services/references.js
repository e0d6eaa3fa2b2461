import { Refusal } from "@chalkbell/shared/errors/index.js";
import { difference } from "es-toolkit";

export const labelOf = (record) =>
  record.name ?? record.displayName ?? record.fullName ?? record.code;

/**
 * Refuses ids that are unknown, another school's or archived.
 * A record may keep the archived ones that it `alreadyHas`.
 */
export async function requireLive(queries, ids, alreadyHas = []) {
  const records = await queries.getByIds(difference(ids, alreadyHas));
  const archived = records.find((record) => record.archived);
  if (archived) throw new Refusal("record_archived", { name: labelOf(archived) });
}

/** The live record, other than `ownId`, that already holds a value which must be unique. */
export async function findHolder(queries, filter, ownId) {
  const holder = await queries.findFirst({ ...filter, archived: false });
  return holder?.id === ownId ? undefined : holder;
}

/** Updates the record with this id, or with no id inserts one. */
export const writeRecord = (queries, id, draft) =>
  id ? queries.update(id, draft) : queries.insert(draft);

/** A page of the live records, or of the archived ones when the query asks for those. */
export const pageOf = (queries, query) => queries.page({ archived: false, ...query });
