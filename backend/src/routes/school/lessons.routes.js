import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { lessonQuery, lessonSchema } from "@chalkbell/shared/schemas/school.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import {
  getLesson,
  listLessons,
  removeLesson,
  saveLesson,
} from "../../services/school/lessons.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/lessons", allow("school.read"), takes({ query: lessonQuery }), async (req, res) => {
  res.json(await listLessons(req.school, req.input.query));
});

router.post("/lessons", allow("school.write"), takes({ body: lessonSchema }), async (req, res) => {
  res.status(201).json(await saveLesson(req.school, req.input.body));
});

router.get("/lessons/:id", allow("school.read"), async (req, res) => {
  res.json(await getLesson(req.school, req.params.id));
});

router.put(
  "/lessons/:id",
  allow("school.write"),
  takes({ body: withVersion(lessonSchema) }),
  async (req, res) => {
    res.json(await saveLesson(req.school, req.input.body, req.params.id));
  },
);

router.delete("/lessons/:id", allow("school.write"), async (req, res) => {
  await removeLesson(req.school, req.params.id);
  res.status(204).end();
});

router.get("/lessons/:id/removal", allow("school.write"), async (req, res) => {
  res.json(await req.school.rehearse((school) => removeLesson(school, req.params.id)));
});
