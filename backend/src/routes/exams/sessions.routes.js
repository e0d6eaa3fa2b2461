import { sessionQuery, sessionSchema } from "@chalkbell/shared/schemas/exams.js";
import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import {
  addSession,
  changeSession,
  getSession,
  listSessions,
  removeSession,
} from "../../services/exams/sessions.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get(
  "/sessions",
  allow("sessions.read"),
  takes({ query: sessionQuery }),
  async (req, res) => {
    res.json(await listSessions(req.school, req.input.query));
  },
);

router.post(
  "/sessions",
  allow("sessions.write"),
  takes({ body: sessionSchema }),
  async (req, res) => {
    res.status(201).json(await addSession(req.school, req.input.body));
  },
);

router.get("/sessions/:id", allow("sessions.read"), async (req, res) => {
  res.json(await getSession(req.school, req.params.id));
});

router.put(
  "/sessions/:id",
  allow("sessions.write"),
  takes({ body: withVersion(sessionSchema) }),
  async (req, res) => {
    res.json(await changeSession(req.school, req.params.id, req.input.body));
  },
);

router.delete("/sessions/:id", allow("sessions.write"), async (req, res) => {
  await removeSession(req.school, req.params.id);
  res.status(204).end();
});
