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
