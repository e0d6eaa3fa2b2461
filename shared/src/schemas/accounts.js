import { z } from "zod";
import { LANGUAGES } from "../languages.js";
import { USER_ROLES } from "../roles.js";
import { foldForSearch } from "../text.js";
import { isTimeZone } from "../time.js";
import { line, listQuery, refusedAs, search } from "./fields.js";

export const MIN_PASSWORD_LENGTH = 10;

// Codes and usernames are folded, so a Turkish keyboard's İ and ı sign in like I and i.
export const institutionCode = z
  .string()
  .overwrite((text) => foldForSearch(text).toUpperCase())
  .min(1)
  .max(40)
  .refine((text) => /^[A-Z0-9_-]*$/.test(text), refusedAs("institution_code_format"));

export const username = z
  .string()
  .overwrite(foldForSearch)
  .min(1)
  .max(64)
  .refine((text) => /^[a-z0-9._@-]*$/.test(text), refusedAs("username_format"));

export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200);

export const institutionSchema = z.object({
  name: line(120),
  timeZone: z.string().max(60).refine(isTimeZone, refusedAs("unknown_time_zone")),
  language: z.enum(LANGUAGES),
  gapThreshold: z.number().min(0).max(100),
});

export const institutionCodeSchema = z.object({ code: institutionCode });

export const userSchema = z.object({
  displayName: line(120),
  username,
  role: z.enum(USER_ROLES),
  active: z.boolean().default(true),
});

export const userQuery = listQuery({
  search,
  archived: z.stringbool(),
  role: z.enum(USER_ROLES),
  active: z.stringbool(),
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(200),
  newPassword,
});

/** Adds the second copy of `newPassword` that a form asks for. */
export const withConfirmation = (schema) =>
  schema
    .extend({ confirmPassword: z.string() })
    .refine(
      (form) => form.newPassword === form.confirmPassword,
      refusedAs("passwords_differ", "confirmPassword"),
    );
