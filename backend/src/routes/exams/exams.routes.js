import { examQuery, examSchema } from "@chalkbell/shared/schemas/exams.js";
import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import {
  countExamContents,
  readExam,
  listExams,
  removeExam,
  saveExam,
} from "../../services/exams/exams.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/exams", allow("sessions.read"), takes({ query: examQuery }), async (req, res) => {
  res.json(await listExams(req.school, req.input.query));
});

router.post("/exams", allow("sessions.write"), takes({ body: examSchema }), async (req, res) => {
  res.status(201).json(await saveExam(req.school, req.input.body));
});

router.get("/exams/:id", allow("sessions.read"), async (req, res) => {
  res.json(await readExam(req.school, req.params.id));
});

router.put(
  "/exams/:id",
  allow("sessions.write"),
  takes({ body: withVersion(examSchema) }),
  async (req, res) => {
    res.json(await saveExam(req.school, req.input.body, req.params.id));
  },
);

router.get("/exams/:id/removal", allow("sessions.write"), async (req, res) => {
  res.json(await countExamContents(req.school, req.params.id));
});

router.delete("/exams/:id", allow("sessions.write"), async (req, res) => {
  await removeExam(req.school, req.params.id);
  res.status(204).end();
});
