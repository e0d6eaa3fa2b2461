import { sessionQuery, sessionSchema } from "@chalkbell/shared/schemas/exams.js";
import {
  addSession,
  changeSession,
  getSession,
  listSessions,
  removeSession,
} from "../../services/exams/sessions.service.js";
import { recordRoutes } from "../record-routes.js";

export const router = recordRoutes({
  path: "/sessions",
  permissions: { read: "sessions.read", write: "sessions.write" },
  schema: sessionSchema,
  query: sessionQuery,
  list: listSessions,
  get: getSession,
  add: addSession,
  save: changeSession,
  remove: removeSession,
});
