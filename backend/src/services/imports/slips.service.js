import { passwordSlipsDocument } from "../../print/imports/password-slips.js";

/** The server keeps only hashes, so the caller hands back the passwords that it was just given. */
export async function printPasswordSlips({ store, institution }, accounts) {
  const users = await store.users.getByIds(accounts.map((account) => account.id));
  const slips = [];
  for (const [index, user] of users.entries()) {
    const stored = await store.passwords.findForUser(user.id);
    slips.push({ ...user, ...accounts[index], temporaryUntil: stored?.temporaryUntil });
  }
  return passwordSlipsDocument(institution, slips);
}
