import { z } from "zod";
import { BOARD_ACTIONS } from "../boards/commands.js";
import {
  id,
  ids,
  line,
  listQuery,
  paragraphs,
  refusedAs,
  search,
  time,
  weekday,
} from "./fields.js";

export const MAX_MESSAGE_LENGTH = 280;
export const MAX_RULES = 500;
const MAX_TARGETS = 2000;

export const deviceSchema = z.object({ name: line(60), roomId: id });

export const messageSchema = z.object({
  text: paragraphs(MAX_MESSAGE_LENGTH).min(1),
  seconds: z.int().min(5).max(600),
});

/** Adds `payload`, which must be a whole message when `actionField` says "message". */
function withPayload(actionField, shape) {
  const has = (part) => (input) =>
    input[actionField] !== "message" || input.payload[part] !== undefined;
  return z
    .object({ ...shape, payload: messageSchema.partial().default({}) })
    .refine(has("text"), refusedAs("field_required", "payload", "text"))
    .refine(has("seconds"), refusedAs("field_required", "payload", "seconds"));
}

export const commandSchema = withPayload("type", { type: z.enum(BOARD_ACTIONS) });

const targets = {
  all: z.boolean().default(false),
  roomIds: ids(MAX_TARGETS).default([]),
  deviceIds: ids(MAX_TARGETS).default([]),
};

const needingTargets = (schema) =>
  schema.refine(
    ({ all, roomIds, deviceIds }) => all || roomIds.length + deviceIds.length > 0,
    refusedAs("no_boards_chosen", "deviceIds"),
  );

export const targetsSchema = needingTargets(z.object(targets));

export const commandBatchSchema = needingTargets(
  withPayload("type", {
    // With an id of its own, a request can be repeated safely after a lost reply.
    id: id.optional(),
    type: z.enum(BOARD_ACTIONS).exclude(["shutdown"]),
    ...targets,
  }),
);

export const ruleSchema = withPayload("action", {
  name: line(80),
  action: z.enum(BOARD_ACTIONS),
  days: z
    .array(weekday)
    .min(1)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  time,
  deviceIds: ids(MAX_TARGETS),
  enabled: z.boolean().default(true),
});

export const deviceQuery = listQuery({ roomId: id, search });
export const ruleQuery = listQuery({ deviceId: id });
export const historyQuery = listQuery();
