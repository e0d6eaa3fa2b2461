import {
  classTimetableQuery,
  dutyRosterQuery,
  examWeekSchema,
  proposalSchema,
} from "@chalkbell/shared/schemas/weeks.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { saveWeek } from "../../services/weeks/exam-weeks.service.js";
import { proposeWeek } from "../../services/weeks/proposals.service.js";
import { printClassTimetable, printDutyRoster } from "../../services/weeks/week-pages.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.post(
  "/exam-weeks/proposals",
  allow("sessions.write"),
  takes({ body: proposalSchema }),
  async (req, res) => {
    res.json(await proposeWeek(req.school, req.input.body));
  },
);

router.post(
  "/exam-weeks",
  allow("sessions.write"),
  takes({ body: examWeekSchema }),
  async (req, res) => {
    res.status(201).json({ sessions: await saveWeek(req.school, req.input.body.sessions) });
  },
);

router.get(
  "/exam-weeks/print/timetable",
  allow("sessions.read"),
  takes({ query: classTimetableQuery }),
  async (req, res) => {
    const page = await printClassTimetable(req.school, req.input.query);
    res.type("html").send(page);
  },
);

router.get(
  "/exam-weeks/print/duty-roster",
  allow("sessions.read"),
  takes({ query: dutyRosterQuery }),
  async (req, res) => {
    const page = await printDutyRoster(req.school, req.input.query);
    res.type("html").send(page);
  },
);
