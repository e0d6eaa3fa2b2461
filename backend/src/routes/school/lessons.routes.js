import { lessonQuery, lessonSchema } from "@chalkbell/shared/schemas/school.js";
import { allow } from "../../middleware/allow.js";
import {
  getLesson,
  listLessons,
  removeLesson,
  saveLesson,
} from "../../services/school/lessons.service.js";
import { recordRoutes } from "../record-routes.js";

export const router = recordRoutes({
  path: "/lessons",
  permissions: { read: "school.read", write: "school.write" },
  schema: lessonSchema,
  query: lessonQuery,
  list: listLessons,
  get: getLesson,
  save: saveLesson,
  remove: removeLesson,
});

router.get("/lessons/:id/removal", allow("school.write"), async (req, res) => {
  res.json(await req.school.rehearse((school) => removeLesson(school, req.params.id)));
});
