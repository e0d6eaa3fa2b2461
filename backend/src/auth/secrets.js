import { createHash, randomBytes, randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

// No 0, o, 1, i or l: these are read off a slip of paper.
const LEGIBLE = "abcdefghjkmnpqrstuvwxyz23456789";

export const randomText = (length, alphabet = LEGIBLE) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const newTemporaryPassword = () => [randomText(4), randomText(4), randomText(4)].join("-");

export const newSecret = () => randomBytes(32).toString("base64url");

/** For random secrets only. A password needs slowHash. */
export const digest = (secret) => createHash("sha256").update(secret).digest("base64url");

// Keyboards differ in whether they send "ğ" as one code point or two.
export const slowHash = (password) => hash(password.normalize("NFC"));

/** Takes as long when there is no hash, so that timing does not reveal which usernames exist. */
export async function passwordMatches(password, storedHash) {
  if (storedHash) return verify(storedHash, password.normalize("NFC"));
  await slowHash(password);
  return false;
}
