import { createSecretKey } from "node:crypto";
import jwt from "jsonwebtoken";

export const ACCESS_TOKEN = { audience: "api", seconds: 15 * 60 };

/** Carries a checked temporary password from the sign-in form to the new-password form. */
export const PASSWORD_TICKET = { audience: "new-password", seconds: 15 * 60 };

const inSeconds = (date) => Math.floor(date.getTime() / 1000);

// Given a string, jsonwebtoken first tries it as a public key, which costs more than the check.
const keyFrom = (settings) => createSecretKey(settings.tokenSecret, "utf8");

export const signToken = ({ settings, now }, kind, claims) =>
  jwt.sign({ ...claims, iat: inSeconds(now()) }, keyFrom(settings), {
    audience: kind.audience,
    expiresIn: kind.seconds,
  });

/** The token's claims, or undefined if it is forged, expired or of another kind. */
export function findClaims({ settings, now }, kind, token) {
  try {
    return jwt.verify(token, keyFrom(settings), {
      algorithms: ["HS256"],
      audience: kind.audience,
      clockTimestamp: inSeconds(now()),
    });
  } catch {
    return undefined;
  }
}
