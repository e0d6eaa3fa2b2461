import { randomUUID } from "node:crypto";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { pick } from "es-toolkit";
import { findHolder, pageOf } from "../records.js";
import { deleteOrArchive, refuseIfBooked, refuseIfTimetabled } from "../school/removal.service.js";
import { prepareTemporaryPassword } from "./passwords.service.js";

export const canSignIn = (user) => user.active && !user.archived;

/** Teachers see their colleagues' names only. */
const asSeenBy = (reader, user) =>
  overseesSchool(reader) ? user : pick(user, ["id", "displayName"]);

export async function listUsers({ store, user: reader }, query) {
  // A filter would tell a teacher what the reply leaves out.
  const allowed = overseesSchool(reader) ? query : pick(query, ["cursor", "limit", "archived"]);
  const page = await pageOf(store.users, allowed);
  return { ...page, items: page.items.map((user) => asSeenBy(reader, user)) };
}

export const getUser = async ({ store, user: reader }, id) =>
  asSeenBy(reader, await store.users.getById(id));

async function requireFreeUsername({ store }, username, ownId) {
  if (await findHolder(store.users, { username }, ownId)) {
    throw new Refusal("username_taken", { username });
  }
}

async function requireAnAdministrator({ store }) {
  const admins = await store.users.count({ role: "admin", active: true, archived: false });
  if (admins === 0) throw new Refusal("last_administrator");
}

/** Takes `{ draft, password }` for each, with a password from prepareTemporaryPassword. */
export async function insertAccounts({ store }, accounts) {
  const users = await store.users.insertMany(
    accounts.map(({ draft }) => ({ ...draft, externalSubject: randomUUID() })),
  );
  await store.passwords.replace(
    users.map((user, index) => ({ userId: user.id, ...accounts[index].password.stored })),
  );
  return users;
}

export async function addUser(school, draft) {
  const password = await prepareTemporaryPassword(school.now());
  return school.exclusively(async (school) => {
    await requireFreeUsername(school, draft.username);
    const [{ id }] = await insertAccounts(school, [{ draft, password }]);
    const user = await school.store.users.getById(id);
    return { ...user, temporaryPassword: password.temporaryPassword };
  });
}

export const editUser = (school, draft, id) =>
  school.exclusively(async (school) => {
    await school.store.users.getById(id);
    await requireFreeUsername(school, draft.username, id);
    const user = await school.store.users.update(id, draft);
    await requireAnAdministrator(school);
    if (!canSignIn(user)) await school.store.signIns.endAllFor(id);
    return user;
  });

export const removeUser = (school, id) =>
  school.exclusively(async (school) => {
    await refuseIfBooked(school, { supervisorIds: id });
    await refuseIfTimetabled(school, { teacherId: id });
    await school.store.signIns.endAllFor(id);
    const removal = await deleteOrArchive(school.store.users, id);
    await requireAnAdministrator(school);
    return removal;
  });
