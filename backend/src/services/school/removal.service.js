import { Refusal } from "@chalkbell/shared/errors/index.js";
import { sessionWhen } from "@chalkbell/shared/sessions.js";

export async function refuseIfBooked({ store, now, institution }, filter) {
  const session = await store.sessions.findFirst({
    ...filter,
    cancelled: false,
    endsAfter: now().toISOString(),
  });
  if (!session) return;
  throw new Refusal("used_by_session", {
    sessionId: session.id,
    exam: session.examTitle,
    when: sessionWhen(session, institution.timeZone),
  });
}

export async function refuseIfAny(queries, filter, code) {
  const count = await queries.count(filter);
  if (count > 0) throw new Refusal(code, { count });
}

export const refuseIfTimetabled = (school, filter) =>
  refuseIfAny(school.store.lessons, filter, "used_by_lessons");

/** Deletes the record, or archives it if history refers to it. */
export async function deleteOrArchive(queries, id) {
  await queries.getById(id);
  if (await queries.removeUnlessReferenced(id)) return { outcome: "deleted" };
  await queries.update(id, { archived: true });
  return { outcome: "archived" };
}

/** Restoring is saving again with `save`, so it meets the same checks. */
export const restoreRecord = (school, records, id, save) =>
  school.exclusively(async (school) => {
    const record = await school.store[records].getById(id);
    return save(school, { ...record, archived: false }, id);
  });
