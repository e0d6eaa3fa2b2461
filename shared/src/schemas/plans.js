import { z } from "zod";
import { date, id, ids, line, listQuery, paragraphs } from "./fields.js";

const MAX_PLAN_TEXT = 10_000;

export const planSchema = z.object({
  id: id.optional(),
  title: line(200),
  classId: id,
  subjectId: id,
  date,
  outcomeIds: ids(50).default([]),
  objectives: paragraphs(MAX_PLAN_TEXT).default(""),
  activities: paragraphs(MAX_PLAN_TEXT).default(""),
});

export const planQuery = listQuery({
  teacherId: id,
  classId: id,
  subjectId: id,
  from: date,
  to: date,
});

/** `date` is any day of the week. */
export const planWeekQuery = z.object({ date, teacherId: id.optional(), classId: id.optional() });
