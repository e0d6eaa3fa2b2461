import { z } from "zod";
import { MAX_IMPORT_ROWS } from "../import-limits.js";
import { LANGUAGES } from "../languages.js";
import { username } from "./accounts.js";
import { id, ids, line } from "./fields.js";

export const IMPORT_KINDS = ["students", "staff", "outcomes", "timetable"];

/** The ones that the app offers. The server takes any label of the Encoding Standard. */
export const IMPORT_ENCODINGS = ["utf-8", "windows-1254", "windows-1252", "utf-16le"];

// Each one is hashed slowly on purpose, and the phone waits only 15 s for the reply.
export const MAX_PASSWORDS_AT_ONCE = 500;

/** A timetable names rooms without saying how large they are. */
export const NEW_ROOM_LAYOUT = { rows: 5, cols: 6 };

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.issues.push({ code: "custom", input: text });
    return z.NEVER;
  }
}

const jsonField = (schema) => z.string().transform(parseJson).pipe(schema);

export const importQuery = z
  .object({ apply: z.stringbool(), encoding: line(40), classId: id, subjectId: id })
  .partial();

export const importSchema = importQuery
  .extend({
    decisions: jsonField(z.record(id, z.enum(["same", "different"]))),
    archiveIds: jsonField(ids(MAX_IMPORT_ROWS)),
    renewPasswords: z.stringbool(),
    renewUsernames: jsonField(z.array(username).max(MAX_IMPORT_ROWS)),
    replace: z.stringbool(),
  })
  .partial();

export const templateQuery = z.object({ language: z.enum(LANGUAGES).optional() });

export const passwordSlipsSchema = z.object({
  accounts: z
    .array(z.object({ id, temporaryPassword: line(20) }))
    .min(1)
    .max(MAX_PASSWORDS_AT_ONCE),
});
