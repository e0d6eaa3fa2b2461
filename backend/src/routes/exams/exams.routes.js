import { examQuery, examSchema } from "@chalkbell/shared/schemas/exams.js";
import { allow } from "../../middleware/allow.js";
import {
  countExamContents,
  readExam,
  listExams,
  removeExam,
  saveExam,
} from "../../services/exams/exams.service.js";
import { recordRoutes } from "../record-routes.js";

export const router = recordRoutes({
  path: "/exams",
  permissions: { read: "sessions.read", write: "sessions.write" },
  schema: examSchema,
  query: examQuery,
  list: listExams,
  get: readExam,
  save: saveExam,
  remove: removeExam,
});

router.get("/exams/:id/removal", allow("sessions.write"), async (req, res) => {
  res.json(await countExamContents(req.school, req.params.id));
});
