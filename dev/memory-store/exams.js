import { EXAM } from "@chalkbell/backend/db/queries/exams/exams.queries.js";
import { SESSION } from "@chalkbell/backend/db/queries/exams/sessions.queries.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { omit, pick } from "es-toolkit";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

export const rosterKey = ({ sessionId, studentId }) => `${sessionId} ${studentId}`;

function sessionTable(tables) {
  const sessions = memoryRecords(tables, SESSION, {
    references: [
      refersTo("exams", "examId", "cascade"),
      refersTo("rooms", "roomIds"),
      refersTo("classes", "classIds"),
      refersTo("users", "supervisorIds"),
      refersTo("users", "markerIds"),
      refersTo("students", "studentIds"),
    ],
    filters: {
      startsFrom: (instant) => (row) => row.start >= instant,
      startsAfter: (instant) => (row) => row.start > instant,
      startsBefore: (instant) => (row) => row.start < instant,
      endsAfter: (instant) => (row) => row.endsAt > instant,
    },
    computed: {
      examTitle: (row) => tables.peek("exams").get(row.examId).title,
      duties: (row) => row.duties ?? [],
    },
  });

  return {
    ...sessions,
    replaceDuties: (saved) => sessions.patchEach(saved.map(({ id, duties }) => ({ id, duties }))),
    // Bookings only back up the service's clash check against a race, and nothing races here.
    replaceBookings: async () => {},
  };
}

function rosterTable(tables) {
  const entries = tables.open("rosterEntries", {
    keyOf: rosterKey,
    references: [
      refersTo("sessions", "sessionId", "cascade"),
      refersTo("students", "studentId"),
      refersTo("classes", "classId"),
    ],
  });

  const among = (sessionId, studentIds) => (entry) =>
    entry.sessionId === sessionId && studentIds.includes(entry.studentId);

  const withNames = (entry) => ({
    ...omit(entry, ["institutionId"]),
    ...pick(tables.peek("students").get(entry.studentId), ["fullName", "number", "needsFrontSeat"]),
    className: tables.peek("classes").get(entry.classId).name,
  });

  return {
    forSessions: async (sessionIds) =>
      entries
        .where((entry) => sessionIds.includes(entry.sessionId))
        .map(withNames)
        .sort((a, b) => compareNames(a.fullName, b.fullName)),
    forStudent: async (studentId, sessionIds) =>
      sessionIds.flatMap((sessionId) => entries.find(rosterKey({ sessionId, studentId })) ?? []),
    inClasses: async (sessionIds, classIds) =>
      entries.where(
        (entry) =>
          sessionIds.includes(entry.sessionId) &&
          [entry, tables.peek("students").get(entry.studentId)].some(({ classId }) =>
            classIds.includes(classId),
          ),
      ),
    add: async (added) => added.forEach((entry) => entries.put({ ...entry, attendance: null })),
    patch: async (sessionId, studentIds, values) =>
      entries.patchWhere(among(sessionId, studentIds), values),
    removeUnlessReferenced: async (sessionId, studentIds) =>
      entries.removeUnlessReferenced(among(sessionId, studentIds)),
  };
}

function isScheduled(tables, exam) {
  const live = [...tables.peek("sessions").values()].filter(
    (session) => session.examId === exam.id && !session.cancelled,
  );
  return exam.classIds.every((id) => live.some((session) => session.classIds.includes(id)));
}

export const examTables = (tables) => ({
  exams: memoryRecords(tables, EXAM, {
    computed: { isScheduled: (exam) => isScheduled(tables, exam) },
    references: [
      refersTo("users", "createdBy"),
      refersTo("subjects", "subjectIds"),
      refersTo("classes", "classIds"),
    ],
  }),
  sessions: sessionTable(tables),
  rosters: rosterTable(tables),
});
