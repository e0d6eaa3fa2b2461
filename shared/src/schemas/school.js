import { z } from "zod";
import { isInsideRoom, MAX_ROOM_SIDE } from "../rooms.js";
import { id, ids, line, listQuery, refusedAs, search, time, weekday } from "./fields.js";

const roomSide = z.int().min(1).max(MAX_ROOM_SIDE);
const searchable = { search, archived: z.stringbool() };

export const roomSchema = z
  .object({
    name: line(60),
    rows: roomSide,
    cols: roomSide,
    blockedSeats: z
      .array(z.string().regex(/^[1-9]\d?-[1-9]\d?$/))
      .max(MAX_ROOM_SIDE * MAX_ROOM_SIDE)
      .overwrite((keys) => [...new Set(keys)])
      .default([]),
  })
  .refine(
    (room) => room.blockedSeats.every((key) => isInsideRoom(room, key)),
    refusedAs("seat_outside_room", "blockedSeats"),
  );

export const classSchema = z.object({
  name: line(40),
  grade: z.int().min(1).max(12),
  teacherIds: ids(200).default([]),
});

export const studentSchema = z.object({
  classId: id,
  fullName: line(120),
  number: line(20),
  needsFrontSeat: z.boolean().default(false),
});

export const subjectSchema = z.object({ name: line(80) });

export const outcomeSchema = z.object({ subjectId: id, code: line(40), text: line(1000) });

export const lessonSchema = z
  .object({
    teacherId: id,
    classId: id,
    subjectId: id,
    roomId: id.nullable().default(null),
    day: weekday,
    startTime: time,
    endTime: time,
  })
  .refine((lesson) => lesson.startTime < lesson.endTime, refusedAs("ends_before_start", "endTime"));

export const roomQuery = listQuery(searchable);
export const classQuery = listQuery({ ...searchable, teacherId: id });
export const studentQuery = listQuery({ ...searchable, classId: id });
export const subjectQuery = listQuery(searchable);
export const outcomeQuery = listQuery({ ...searchable, subjectId: id });
export const lessonQuery = listQuery({
  teacherId: id,
  classId: id,
  subjectId: id,
  roomId: id,
  day: z.coerce.number().pipe(weekday),
});
