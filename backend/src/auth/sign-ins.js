import { randomUUID } from "node:crypto";
import { DAY_MS, instantAfter } from "@chalkbell/shared/time.js";
import { canSignIn } from "../services/accounts/users.service.js";
import { digest, newSecret } from "./secrets.js";
import { ACCESS_TOKEN, findClaims, signToken } from "./signed-tokens.js";

const REFRESH_TOKEN_MS = 30 * DAY_MS;

export const accessTokenFor = (parts, { user, signInId }) =>
  signToken(parts, ACCESS_TOKEN, { sub: user.externalSubject, sid: signInId });

function newTokens(parts, account, parentHash) {
  const refreshToken = newSecret();
  const stored = {
    hash: digest(refreshToken),
    institutionId: account.user.institutionId,
    signInId: account.signInId,
    parentHash,
    expiresAt: instantAfter(parts.now(), REFRESH_TOKEN_MS),
  };
  return { tokens: { accessToken: accessTokenFor(parts, account), refreshToken }, stored };
}

async function findLiveAccount({ database }, signInId) {
  const account = await database.signIns.findAccount(signInId);
  return account && canSignIn(account.user) ? { ...account, signInId } : undefined;
}

export async function startSignIn(parts, user) {
  const signIn = { id: randomUUID(), institutionId: user.institutionId, userId: user.id };
  const { tokens, stored } = newTokens(parts, { user, signInId: signIn.id }, null);
  await parts.database.signIns.start(signIn, stored);
  return { ...tokens, signInId: signIn.id };
}

/**
 * The used token stays valid until one of its successors is used, so a reply that is lost on the
 * way signs nobody out. Gives undefined if the sign-in has just ended.
 */
export async function renewSignIn(parts, account, usedRefreshToken) {
  const { tokens, stored } = newTokens(parts, account, digest(usedRefreshToken));
  return (await parts.database.signIns.addSuccessor(stored)) ? tokens : undefined;
}

export async function findAccountByAccessToken(parts, accessToken) {
  const claims = findClaims(parts, ACCESS_TOKEN, accessToken);
  const account = claims && (await findLiveAccount(parts, claims.sid));
  return account && account.user.externalSubject === claims.sub ? account : undefined;
}

export async function findAccountByRefreshToken(parts, refreshToken) {
  const stored = await parts.database.signIns.findRefreshToken(digest(refreshToken));
  if (!stored || new Date(stored.expiresAt) <= parts.now()) return undefined;
  return findLiveAccount(parts, stored.signInId);
}

/** Takes either of the sign-in's tokens. */
export async function endSignIn(parts, token) {
  const account =
    (await findAccountByRefreshToken(parts, token)) ??
    (await findAccountByAccessToken(parts, token));
  if (account) await parts.database.signIns.end(account.signInId);
}
