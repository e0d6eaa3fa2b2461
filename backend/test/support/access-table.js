// Who gets in at each route of a furnishedSchool. "teacher" is one with no class or duty there:
// each feature's own tests cover what a class or a duty adds.
const ADMINS = ["admin"];
const LEADERS = ["admin", "manager"];
const STAFF = ["admin", "manager", "teacher"];
const BOARDS = ["board"];
export const ANYONE = [...STAFF, "board", "nobody"];

const crud = (name, { list, read = list, create, change = create }) => ({
  [`GET /api/${name}`]: list,
  [`POST /api/${name}`]: create,
  [`GET /api/${name}/:id`]: read,
  [`PUT /api/${name}/:id`]: change,
  [`DELETE /api/${name}/:id`]: change,
});

const kept = (name, read = STAFF) => ({
  ...crud(name, { list: STAFF, read, create: ADMINS }),
  [`GET /api/${name}/:id/removal`]: ADMINS,
  [`POST /api/${name}/:id/restore`]: ADMINS,
});

export const ACCESS = {
  "GET /oauth/authorize": ANYONE,
  "POST /oauth/authorize": ANYONE,
  "POST /oauth/token": ANYONE,
  "POST /oauth/revoke": ANYONE,
  "GET /api/health": ANYONE,
  "GET /api/openapi.json": ANYONE,
  "GET /api/institution-code": ANYONE,
  "POST /api/board/pairing": ANYONE,
  "GET /api/board/news": BOARDS,
  "POST /api/board/reports": BOARDS,

  "GET /api/me": STAFF,
  "POST /api/me/password": STAFF,
  "PUT /api/institution": ADMINS,
  "GET /api/institution/summary": ADMINS,
  "GET /api/time-zones": ADMINS,
  ...kept("users"),
  "POST /api/users/:id/password-reset": ADMINS,
  "POST /api/password-slips": ADMINS,
  ...kept("rooms"),
  "POST /api/room-series": ADMINS,
  ...kept("classes"),
  ...kept("students", LEADERS),
  ...kept("subjects"),
  ...kept("outcomes"),
  ...crud("lessons", { list: STAFF, create: ADMINS }),
  "GET /api/lessons/:id/removal": ADMINS,
  "POST /api/imports/:kind": ADMINS,
  "GET /api/imports/:kind/template": ADMINS,

  ...crud("exams", { list: STAFF, create: LEADERS }),
  "GET /api/exams/:id/removal": LEADERS,
  ...crud("sessions", { list: STAFF, create: LEADERS }),
  "GET /api/sessions/:id/seating": LEADERS,
  "PUT /api/sessions/:id/seating": LEADERS,
  "POST /api/sessions/:id/seating/auto": LEADERS,
  "POST /api/sessions/:id/seating/rest": LEADERS,
  "PUT /api/sessions/:id/register": LEADERS,
  "GET /api/sessions/:id/absentees": LEADERS,
  "GET /api/sessions/:id/print/seating-plan": LEADERS,
  "GET /api/sessions/:id/print/pack": LEADERS,
  "POST /api/exam-weeks/proposals": LEADERS,
  "POST /api/exam-weeks": LEADERS,
  "GET /api/exam-weeks/print/timetable": STAFF,
  "GET /api/exam-weeks/print/duty-roster": STAFF,

  ...crud("answer-keys", { list: STAFF, read: LEADERS, create: LEADERS }),
  "POST /api/answer-keys/:id/preview": LEADERS,
  "GET /api/answer-keys/:id/sheets": LEADERS,
  "GET /api/sessions/:id/answer-sheets": LEADERS,
  "GET /api/sessions/:id/print/answer-sheets": LEADERS,
  "POST /api/exams/:id/scans": LEADERS,
  "GET /api/exams/:id/marking": LEADERS,
  ...crud("results", { list: STAFF, read: LEADERS, create: LEADERS }),
  "GET /api/results/:id/history": LEADERS,

  "GET /api/reports": STAFF,
  "GET /api/reports/trend": STAFF,
  "GET /api/reports/gap": LEADERS,
  "GET /api/reports/students/:id": LEADERS,
  "GET /api/reports/exams/:id": LEADERS,
  "GET /api/reports/exams/:id/print/analysis": LEADERS,
  "GET /api/reports/exams/:id/print/slips": LEADERS,
  "GET /api/reports/exams/:id/workbook": LEADERS,

  ...crud("devices", { list: STAFF, create: ADMINS }),
  "POST /api/devices/:id/pairing": ADMINS,
  "GET /api/devices/:id/commands": STAFF,
  "POST /api/devices/:id/commands": LEADERS,
  "GET /api/commands/:id": STAFF,
  "POST /api/command-batches": LEADERS,
  "GET /api/command-batches/:id": STAFF,
  ...crud("rules", { list: ADMINS, create: ADMINS }),
  "GET /api/devices/:id/unlock-codes": LEADERS,
  "POST /api/devices/:id/unlock-codes": LEADERS,
  "POST /api/unlock-codes/print": ADMINS,

  // The school's one plan is the administrator's.
  ...crud("plans", { list: STAFF, read: LEADERS, create: STAFF, change: ADMINS }),
  "GET /api/plans/print/week": STAFF,
};
