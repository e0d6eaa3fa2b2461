import { keyBy } from "es-toolkit";
import { passwordSlipsDocument } from "../../print/imports/password-slips.js";

/** The server keeps only hashes, so the caller hands back the passwords that it was just given. */
export async function printPasswordSlips({ store, institution }, accounts) {
  const users = await store.users.getByIds(accounts.map((account) => account.id));
  const passwordOf = keyBy(await store.passwords.allTemporary(), (password) => password.userId);
  const slips = users.map((user, index) => ({
    ...user,
    ...accounts[index],
    temporaryUntil: passwordOf[user.id]?.temporaryUntil,
  }));
  return passwordSlipsDocument(institution, slips);
}
