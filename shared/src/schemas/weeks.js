import { z } from "zod";
import { DAY_MS } from "../time.js";
import { durationMin, MAX_CHOICES, sessionSchema } from "./exams.js";
import { date, id, ids, refusedAs, timestamp } from "./fields.js";

export const MAX_WEEK_EXAMS = 500;
export const DEFAULT_MAX_PER_DAY = 2;
const MAX_PRINTED_DAYS = 100;

const listsEachOnce = (exams) => new Set(exams.map((exam) => exam.examId)).size === exams.length;

const examToPlan = z.object({
  examId: id,
  durationMin,
  // Left out, these are all of the exam's classes that have no session of it yet.
  classIds: ids(MAX_CHOICES).min(1).optional(),
  // Holds the exam at this time, so that a manager can adjust a proposal and ask again.
  start: timestamp.optional(),
});

export const proposalSchema = z.object({
  exams: z
    .array(examToPlan)
    .min(1)
    .max(MAX_WEEK_EXAMS)
    .refine(listsEachOnce, refusedAs("week_exam_repeated")),
  starts: z.array(timestamp).min(1).max(MAX_CHOICES),
  roomIds: ids(MAX_CHOICES).min(1),
  supervisorIds: ids(MAX_CHOICES).min(1),
  maxPerDay: z.int().min(1).max(100).default(DEFAULT_MAX_PER_DAY),
});

export const examWeekSchema = z.object({
  sessions: z.array(sessionSchema).min(1).max(MAX_WEEK_EXAMS),
});

const daysBetween = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const printQuery = (filters) =>
  z
    .object({ from: date, to: date, ...filters })
    .refine((range) => daysBetween(range) >= 0 && daysBetween(range) < MAX_PRINTED_DAYS, {
      params: { code: "week_range", details: { limit: MAX_PRINTED_DAYS } },
      path: ["to"],
    });

export const classTimetableQuery = printQuery({ classId: id.optional() });

export const dutyRosterQuery = printQuery({ supervisorId: id.optional() });
