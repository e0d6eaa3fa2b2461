import { z } from "zod";
import { date, id, ids, line, listQuery, refusedAs, search, timestamp } from "./fields.js";

export const MAX_CHOICES = 1000;
export const MAX_SESSION_STUDENTS = 20_000;

export const durationMin = z.int().min(10).max(300);

export const examSchema = z.object({
  title: line(120),
  subjectIds: ids(50).default([]),
  classIds: ids(MAX_CHOICES).min(1),
});

function dutiesFit({ duties, supervisorIds, roomIds }) {
  const posted = duties.map((duty) => duty.supervisorId);
  return (
    new Set(posted).size === posted.length &&
    posted.every((supervisorId) => supervisorIds.includes(supervisorId)) &&
    duties.every((duty) => roomIds.includes(duty.roomId))
  );
}

export const sessionSchema = z
  .object({
    examId: id,
    start: timestamp,
    durationMin,
    roomIds: ids(MAX_CHOICES).min(1),
    // Left out, the session takes all of its exam's classes.
    classIds: ids(MAX_CHOICES).min(1).optional(),
    supervisorIds: ids(MAX_CHOICES).default([]),
    markerIds: ids(MAX_CHOICES).default([]),
    // Narrows the roster, for a make-up. Empty means the whole of each class.
    studentIds: ids(MAX_SESSION_STUDENTS)
      .nullish()
      .transform((list) => list ?? []),
    // The supervisors who have a room of their own.
    duties: z
      .array(z.object({ supervisorId: id, roomId: id }))
      .max(MAX_CHOICES)
      .default([]),
    examMode: z.boolean().default(false),
    // Only "cancelled" is stored. The other three follow from the clock.
    status: z.enum(["scheduled", "in_progress", "finished", "cancelled"]).default("scheduled"),
  })
  .refine(dutiesFit, refusedAs("duty_outside_session", "duties"));

export const examQuery = listQuery({ search, classId: id, subjectId: id });

export const sessionQuery = listQuery({
  examId: id,
  classId: id,
  roomId: id,
  supervisorId: id,
  markerId: id,
  from: date,
  to: date,
});
