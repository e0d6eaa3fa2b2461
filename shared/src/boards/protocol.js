import { z } from "zod";
import { commandFailures } from "../errors/boards.js";
import { displayErrors } from "../errors/displays.js";
import { MAX_RULES, messageSchema } from "../schemas/boards.js";
import { id, line, version } from "../schemas/fields.js";
import { tidyLine } from "../text.js";
import { UNLOCK_CODE_KINDS } from "./unlock-codes.js";

export const POLL_HOLD_MS = 25_000;
export const COMMANDS_PER_REPLY = 20;
export const MAX_REPORTED_EVENTS = 200;
const MAX_DETAIL_LENGTH = 300;
const MAX_CODE_COUNT = 1_000_000;

// A board with a flat battery believes that it is 1970, and must still be able to report.
const boardTimestamp = z.iso
  .datetime()
  .refine((text) => text >= "1900")
  .transform((text) => new Date(text).toISOString());

const detail = z.string().overwrite((text) => tidyLine(text.slice(0, MAX_DETAIL_LENGTH)));

const isBoardFailure = (code) =>
  Object.hasOwn(commandFailures, code) || Object.hasOwn(displayErrors, code);

const failure = z.object({
  // An agent that is newer than the server may know more reasons.
  code: z.string().overwrite((code) => (isBoardFailure(code) ? code : "board_fault")),
  details: z.record(z.string().regex(/^[a-z]{1,40}$/i), z.union([detail, z.number()])),
});

const event = z.discriminatedUnion("type", [
  z.object({ type: z.literal("commandEnded"), commandId: id, failure: failure.nullable() }),
  z.object({ type: z.literal("ruleRan"), ruleId: id, at: boardTimestamp }),
  z.object({
    type: z.literal("codeUsed"),
    kind: z.enum(UNLOCK_CODE_KINDS),
    serial: z.int32().min(0),
    at: boardTimestamp,
  }),
]);

export const pairingSchema = z.object({ code: line(40) });

export const newsQuery = z.object({ setup: z.string().max(100).optional() });

export const boardReportSchema = z.object({
  state: z.enum(["online", "locked", "off"]),
  clock: boardTimestamp,
  timeZone: line(60),
  message: z
    .object({ text: messageSchema.shape.text, until: boardTimestamp })
    .nullable()
    .default(null),
  exam: z
    .object({ title: line(200), end: boardTimestamp })
    .nullable()
    .default(null),
  lockFailure: failure.nullable().default(null),
  rules: z.array(z.object({ id, version })).max(MAX_RULES).default([]),
  codeCounts: z
    .record(z.enum(UNLOCK_CODE_KINDS), z.int().min(0).max(MAX_CODE_COUNT))
    .nullable()
    .default(null),
  events: z.array(event).max(MAX_REPORTED_EVENTS).default([]),
});
