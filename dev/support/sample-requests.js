import { createRoutes } from "@chalkbell/backend/routes/index.js";
import { listRoutes } from "@chalkbell/backend/routes/route-list.js";
import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { omit } from "es-toolkit";
import supertest from "supertest";

/** The backend's own routes, each with a `name` such as "GET /api/rooms/:id". */
export const servedRoutes = (backend) =>
  listRoutes(createRoutes({ ...backend.parts, stopping: new AbortController().signal })).map(
    (route) => ({
      ...route,
      name: `${route.method.toUpperCase()} ${route.path}`,
    }),
  );

function specialInputs({ institution, one, manager, at }) {
  const { exams: exam, rooms: room, students: student, classes: classGroup } = one;
  const today = dateIn(at("12:00"), institution.timeZone);
  const fortnight = { from: today, to: dateAfter(today, 13) };
  const ofClass = { query: { classId: classGroup.id } };
  const seats = [{ roomId: room.id, row: 1, col: 1, studentId: student.id, pinned: true }];
  const message = { type: "message", payload: { text: "Five minutes left", seconds: 10 } };

  return {
    "POST /oauth/token": {
      body: { grant_type: "refresh_token", client_id: "chalkbell", refresh_token: "unknown" },
    },
    "GET /api/institution-code": { query: { code: institution.code } },
    "POST /api/board/reports": {
      body: {
        state: "online",
        clock: at("08:00"),
        timeZone: "UTC",
        events: [{ type: "commandEnded", commandId: one.commands.id, failure: null }],
      },
    },
    "PUT /api/institution": { body: omit(institution, ["id"]) },
    "POST /api/password-slips": {
      body: { accounts: [{ id: manager.id, temporaryPassword: "abcd" }] },
    },
    "POST /api/room-series": { body: { name: "C1", rows: 2, cols: 2, count: 2 } },
    "POST /api/imports/:kind": {
      file: { field: "file", bytes: Buffer.from("class,number,name\n9/A,1,Ada Koç") },
    },
    "PUT /api/sessions/:id/seating": { body: { version: 1, seats } },
    "POST /api/sessions/:id/seating/auto": { body: { seats } },
    "POST /api/sessions/:id/seating/rest": { body: { seats } },
    "PUT /api/sessions/:id/register": {
      body: { entries: [{ studentId: student.id, attendance: "present" }] },
    },
    "POST /api/exam-weeks/proposals": {
      body: {
        exams: [{ examId: exam.id, durationMin: 40 }],
        starts: [at("12:00")],
        roomIds: [room.id],
        supervisorIds: [manager.id],
      },
    },
    "POST /api/exam-weeks": { body: { sessions: [one.sessions] } },
    "GET /api/exam-weeks/print/timetable": { query: fortnight },
    "GET /api/exam-weeks/print/duty-roster": { query: fortnight },
    "POST /api/answer-keys/:id/preview": { body: one["answer-keys"] },
    "POST /api/exams/:id/scans": { file: { field: "photo", bytes: Buffer.from("no photo") } },
    "GET /api/reports/gap": { query: { classId: classGroup.id, outcomeId: one.outcomes.id } },
    "GET /api/reports/exams/:id": ofClass,
    "GET /api/reports/exams/:id/print/analysis": ofClass,
    "GET /api/reports/exams/:id/print/slips": ofClass,
    "GET /api/reports/exams/:id/workbook": ofClass,
    "POST /api/devices/:id/commands": { body: message },
    "POST /api/command-batches": { body: { ...message, roomIds: [room.id] } },
    "POST /api/unlock-codes/print": { body: { deviceIds: [one.devices.id] } },
    "GET /api/plans/print/week": { query: { date: today } },
  };
}

// What a copy of the sample record needs in order to be a new one.
const NEW_RECORD = {
  name: "Spare",
  username: "spare",
  number: "0",
  code: "S.1",
  day: 0,
  start: "2040-01-02T09:00:00Z",
};

/** A well-formed request to the named route, about the school's sample records in `one`. */
export function sampleRequest(name, school) {
  const [method, pattern] = name.split(" ");
  const path = pattern
    .replace(/([\w-]+)\/:id/, (_match, kind) => `${kind}/${school.one[kind].id}`)
    .replace(":kind", "students");

  const record = school.one[pattern.match(/^\/api\/([\w-]+)(\/:id)?$/)?.[1]];
  const body =
    record &&
    {
      POST: { ...omit(record, ["id", "institutionId", "externalSubject"]), ...NEW_RECORD },
      PUT: record,
    }[method];
  return { method: method.toLowerCase(), path, body, ...specialInputs(school)[name] };
}

export function sendRequest(backend, { method, path, query = {}, body, file }, token) {
  const request = supertest(backend.url)[method](path).query(query);
  if (token) request.auth(token, { type: "bearer" });
  if (file) return request.attach(file.field, file.bytes, "upload");
  if (path.startsWith("/oauth")) return request.type("form").send({ ...body });
  return body === undefined ? request : request.type("json").send(JSON.stringify(body));
}
