import { z } from "zod";
import { MAX_ROOM_SIDE } from "../rooms.js";
import { MAX_SESSION_STUDENTS } from "./exams.js";
import { id, version } from "./fields.js";

export const PACK_SECTIONS = [
  "paper-counts",
  "seating-plans",
  "door-lists",
  "signature-lists",
  "class-notices",
];

const position = z.int().min(1).max(MAX_ROOM_SIDE);

const seat = z.object({
  roomId: id,
  row: position,
  col: position,
  studentId: id,
  pinned: z.boolean().default(false),
});

const seats = z.array(seat).max(MAX_SESSION_STUDENTS);

export const seatingSchema = z.object({ version, seats });

/** The editor's unsaved seats. Left out, the saved ones are used. */
export const seatingDraftSchema = z.object({ seats: seats.optional() });

export const registerSchema = z.object({
  entries: z
    .array(z.object({ studentId: id, attendance: z.enum(["present", "absent"]).nullable() }))
    .max(MAX_SESSION_STUDENTS),
});

export const printPackQuery = z.object({ section: z.enum(PACK_SECTIONS).optional() });
