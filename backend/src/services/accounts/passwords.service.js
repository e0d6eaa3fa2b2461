import { Refusal } from "@chalkbell/shared/errors/index.js";
import { DAY_MS, instantAfter } from "@chalkbell/shared/time.js";
import { slowHash, newTemporaryPassword, passwordMatches } from "../../auth/secrets.js";

const TEMPORARY_PASSWORD_MS = 7 * DAY_MS;

/** Hashing is slow on purpose, so this comes before the transaction that stores it. */
export async function prepareTemporaryPassword(now) {
  const temporaryPassword = newTemporaryPassword();
  const temporaryUntil = instantAfter(now, TEMPORARY_PASSWORD_MS);
  return {
    temporaryPassword,
    stored: { hash: await slowHash(temporaryPassword), temporaryUntil },
  };
}

/** Also ends the user's sign-ins, other than the one that is acting. */
const storePassword = (school, userId, stored) =>
  school.exclusively(async ({ store, signInId }) => {
    const user = await store.users.getById(userId);
    await store.passwords.replace([{ userId, ...stored }]);
    await store.signIns.endAllFor(userId, { except: signInId });
    return user;
  });

export async function resetPassword(school, userId) {
  // Changing one's own password asks for the current one, and a reset would be a way round that.
  if (userId === school.user?.id) throw new Refusal("own_password_reset");
  const { temporaryPassword, stored } = await prepareTemporaryPassword(school.now());
  return { ...(await storePassword(school, userId, stored)), temporaryPassword };
}

export async function choosePassword(school, newPassword) {
  const old = await school.store.passwords.findForUser(school.user.id);
  if (await passwordMatches(newPassword, old.hash)) throw new Refusal("password_unchanged");
  const hash = await slowHash(newPassword);
  await storePassword(school, school.user.id, { hash, temporaryUntil: null });
}

export async function changeOwnPassword(school, { currentPassword, newPassword }) {
  const old = await school.store.passwords.findForUser(school.user.id);
  if (!(await passwordMatches(currentPassword, old?.hash))) throw new Refusal("wrong_password");
  await choosePassword(school, newPassword);
}
