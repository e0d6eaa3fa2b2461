import { printPackQuery } from "@chalkbell/shared/schemas/seating.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { printPack } from "../../services/seating/print-pack.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/sessions/:id/print/seating-plan", allow("seating.read"), async (req, res) => {
  res.type("html").send(await printPack(req.school, req.params.id, { section: "seating-plans" }));
});

router.get(
  "/sessions/:id/print/pack",
  allow("seating.read"),
  takes({ query: printPackQuery }),
  async (req, res) => {
    res.type("html").send(await printPack(req.school, req.params.id, req.input.query));
  },
);
