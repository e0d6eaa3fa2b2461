import { registerSchema } from "@chalkbell/shared/schemas/seating.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takes } from "../../middleware/takes.js";
import { getSessionOnDuty } from "../../services/exams/duties.service.js";
import { getAbsentees } from "../../services/seating/absentees.service.js";
import { takeRegister } from "../../services/seating/register.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.put(
  "/sessions/:id/register",
  allow("register.take"),
  takes({ body: registerSchema }),
  permissionFirst(getSessionOnDuty),
  async (req, res) => {
    res.json(await takeRegister(req.school, req.params.id, req.input.body.entries));
  },
);

router.get("/sessions/:id/absentees", allow("school.oversee"), async (req, res) => {
  res.json(await getAbsentees(req.school, req.params.id));
});
