import { institutionCodeSchema } from "@chalkbell/shared/schemas/accounts.js";
import { takes } from "../../middleware/takes.js";
import { byAddress, throttle } from "../../middleware/throttle.js";
import { enterByCode } from "../../services/accounts/institutions.service.js";
import { apiRouter } from "../router.js";

export function publicRoutes(parts) {
  const router = apiRouter();
  const limitGuesses = throttle(parts, {
    name: "institution-code",
    limit: 500,
    minutes: 15,
    key: byAddress,
    failuresOnly: true,
  });

  router.get("/health", (_req, res) => {
    res.status(204).end();
  });

  // Lets the app say that a code is mistyped before it opens the browser.
  router.get(
    "/institution-code",
    limitGuesses,
    takes({ query: institutionCodeSchema }),
    async (req, res) => {
      await enterByCode(parts, req.input.query.code);
      res.status(204).end();
    },
  );

  return router;
}
