import { historyQuery, targetsSchema } from "@chalkbell/shared/schemas/boards.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { throttle } from "../../middleware/throttle.js";
import {
  issueAppCode,
  listIssuedCodes,
  printCodes,
} from "../../services/boards/unlock-codes.service.js";
import { apiRouter } from "../router.js";

export function unlockCodeRoutes(parts) {
  const router = apiRouter();
  const { tokenSecret } = parts.settings;
  // An offline board looks only so far ahead in its series of codes.
  const limitCodes = throttle(parts, {
    name: "unlock-code",
    limit: 10,
    minutes: 60,
    key: (req) => `${req.school.user.id} ${req.params.id}`,
  });

  router.get(
    "/devices/:id/unlock-codes",
    allow("school.oversee"),
    takes({ query: historyQuery }),
    async (req, res) => {
      res.json(await listIssuedCodes(req.school, req.params.id, req.input.query));
    },
  );

  router.post(
    "/devices/:id/unlock-codes",
    allow("devices.command"),
    limitCodes,
    async (req, res) => {
      res.status(201).json(await issueAppCode(req.school, req.params.id, tokenSecret));
    },
  );

  router.post(
    "/unlock-codes/print",
    allow("devices.write"),
    takes({ body: targetsSchema }),
    async (req, res) => {
      const page = await printCodes(req.school, req.input.body, tokenSecret);
      res.status(201).type("html").send(page);
    },
  );

  return router;
}
