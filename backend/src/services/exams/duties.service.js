import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { supervisesOrMarks } from "@chalkbell/shared/sessions.js";

/** The session, for a manager or for a teacher who supervises or marks it. */
export async function getSessionOnDuty({ store, user }, sessionId) {
  const session = await store.sessions.getById(sessionId);
  if (overseesSchool(user) || supervisesOrMarks(user, session)) return session;
  throw new Refusal("not_permitted");
}

export async function dutySessions({ store, user }) {
  const supervised = await store.sessions.all({ supervisorIds: user.id, cancelled: false });
  const marked = await store.sessions.all({ markerIds: user.id, cancelled: false });
  return [...supervised, ...marked];
}
