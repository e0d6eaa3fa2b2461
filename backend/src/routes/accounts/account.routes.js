import { institutionSchema, passwordChangeSchema } from "@chalkbell/shared/schemas/accounts.js";
import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { throttle } from "../../middleware/throttle.js";
import { changeInstitution } from "../../services/accounts/institutions.service.js";
import { changeOwnPassword } from "../../services/accounts/passwords.service.js";
import { apiRouter } from "../router.js";

export function accountRoutes(parts) {
  const router = apiRouter();
  const limitGuesses = throttle(parts, {
    name: "password-change",
    limit: 10,
    minutes: 15,
    key: (req) => req.school.user.id,
    failuresOnly: true,
  });

  // The one route with no allow(): the app needs it to learn that the licence has expired.
  router.get("/me", (req, res) => {
    res.json({ user: req.school.user, institution: req.school.institution });
  });

  router.post(
    "/me/password",
    allow("account.use"),
    limitGuesses,
    takes({ body: passwordChangeSchema }),
    async (req, res) => {
      await changeOwnPassword(req.school, req.input.body);
      res.status(204).end();
    },
  );

  router.put(
    "/institution",
    allow("school.write"),
    takes({ body: withVersion(institutionSchema) }),
    async (req, res) => {
      res.json(await changeInstitution(req.school, req.input.body));
    },
  );

  return router;
}
