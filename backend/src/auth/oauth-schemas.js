import { LANGUAGES } from "@chalkbell/shared/languages.js";
import { OAUTH_CLIENT_ID } from "@chalkbell/shared/oauth.js";
import {
  institutionCode,
  newPassword,
  withConfirmation,
} from "@chalkbell/shared/schemas/accounts.js";
import { z } from "zod";

const printable = z.string().regex(/^[\x20-\x7e]{1,1000}$/);

export const pageLanguage = z.enum(LANGUAGES).catch("en");

export const authorizeRequestSchema = z.object({
  response_type: z.literal("code"),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: printable,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
  state: printable.optional(),
  institution: institutionCode,
  ui_locales: pageLanguage,
});

export const signInFormSchema = z.object({
  username: z.string().max(200).catch(""),
  password: z.string().max(200).catch(""),
  ticket: printable.optional().catch(undefined),
});

export const newPasswordFormSchema = withConfirmation(z.object({ newPassword }));

export const tokenRequestSchema = z
  .object({
    grant_type: printable,
    client_id: printable,
    code: printable,
    code_verifier: printable,
    redirect_uri: printable,
    refresh_token: printable,
  })
  .partial();

export const revokeRequestSchema = z.object({ token: printable });
