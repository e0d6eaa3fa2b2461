import { durationMin } from "@chalkbell/shared/schemas/exams.js";
import { date, ids, time } from "@chalkbell/shared/schemas/fields.js";
import {
  DEFAULT_MAX_PER_DAY,
  MAX_WEEK_EXAMS,
  proposalSchema,
} from "@chalkbell/shared/schemas/weeks.js";
import { dateAfter, instantAt, mondayOf } from "@chalkbell/shared/time.js";
import { countBy, range } from "es-toolkit";
import { z } from "zod";
import { isSchoolDay } from "./calendar.js";

const DAYS_ON_OFFER = 42;

export const weekFormSchema = proposalSchema.omit({ exams: true, starts: true }).extend({
  examIds: ids(MAX_WEEK_EXAMS).min(1),
  durationMin,
  // By exam id, for those that differ from the usual duration.
  ownDurations: z.record(z.string(), durationMin.nullish()),
  days: z.array(date).min(1),
  times: z.array(time).min(1).max(20),
});

export const daysOnOffer = (firstDay) =>
  range(DAYS_ON_OFFER).map((day) => dateAfter(firstDay, day));

/** The weekdays of the fortnight that starts on `firstDay`. */
export const usualDays = (firstDay) => daysOnOffer(firstDay).slice(0, 14).filter(isSchoolDay);

export function blankWeekForm(today) {
  const firstDay = mondayOf(dateAfter(today, 7));
  return {
    examIds: [],
    durationMin: 40,
    ownDurations: {},
    firstDay,
    days: usualDays(firstDay),
    times: ["09:00", "11:00", "13:30"],
    roomIds: [],
    supervisorIds: [],
    maxPerDay: DEFAULT_MAX_PER_DAY,
    examMode: false,
  };
}

export const proposalRequest = (form, timeZone) => ({
  exams: form.examIds.map((examId) => ({
    examId,
    durationMin: form.ownDurations[examId] ?? form.durationMin,
  })),
  starts: form.days.flatMap((day) => form.times.map((clock) => instantAt(day, clock, timeZone))),
  roomIds: form.roomIds,
  supervisorIds: form.supervisorIds,
  maxPerDay: form.maxPerDay,
});

/** The request that holds every session at its time, but for the one that moves. */
export const moveRequest = ({ request, sessions }, moved) => ({
  ...request,
  exams: sessions.map(({ examId, durationMin: minutes, classIds, start }) => ({
    examId,
    durationMin: minutes,
    classIds,
    start: examId === moved.examId ? moved.start : start,
  })),
});

/** A proposed session has one supervisor a room, so its duties say who and where. */
export function withDutyChanged(session, index, changes) {
  const duties = session.duties.map((duty, at) => (at === index ? { ...duty, ...changes } : duty));
  return {
    ...session,
    duties,
    roomIds: duties.map((duty) => duty.roomId),
    supervisorIds: duties.map((duty) => duty.supervisorId),
  };
}

/** A function from a supervisor's id to how many of the sessions they have. */
export function dutyCounter(sessions) {
  const counts = countBy(
    sessions.flatMap((session) => session.supervisorIds),
    (id) => id,
  );
  return (id) => counts[id] ?? 0;
}
