import { Refusal } from "@chalkbell/shared/errors/index.js";
import { foldForSearch } from "@chalkbell/shared/text.js";
import { canSignIn } from "../services/accounts/users.service.js";
import { digest, passwordMatches } from "./secrets.js";
import { findClaims, PASSWORD_TICKET, signToken } from "./signed-tokens.js";

/** `{ username, user, password }`, where the last two are undefined for an unknown name. */
export async function lookUpLogin({ store }, typedUsername) {
  const username = foldForSearch(typedUsername);
  const user = await store.users.findFirst({ username, archived: false });
  return { username, user, password: user && (await store.passwords.findForUser(user.id)) };
}

export async function checkLogin({ now }, { user, password }, typedPassword) {
  if (!(await passwordMatches(typedPassword, password?.hash)))
    throw new Refusal("wrong_credentials");
  if (!canSignIn(user)) throw new Refusal("account_inactive");
  if (password.temporaryUntil && new Date(password.temporaryUntil) <= now()) {
    throw new Refusal("temporary_password_expired");
  }
}

// The ticket names the password that it replaces, so it works once.
export const issueTicket = (parts, { username, password }) =>
  signToken(parts, PASSWORD_TICKET, { username, replaces: digest(password.hash) });

export async function getTicketHolder(parts, school, ticket) {
  const claims = findClaims(parts, PASSWORD_TICKET, ticket);
  if (!claims) throw new Refusal("bad_sign_in_link");

  const { user, password } = await lookUpLogin(school, claims.username);
  if (!password || digest(password.hash) !== claims.replaces || !canSignIn(user)) {
    throw new Refusal("bad_sign_in_link");
  }
  return user;
}
