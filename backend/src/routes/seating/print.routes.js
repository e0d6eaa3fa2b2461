import { printPackQuery } from "@chalkbell/shared/schemas/seating.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { printPack } from "../../services/seating/print-pack.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/sessions/:id/print/seating-plan", allow("seating.read"), async (req, res) => {
  const page = await printPack(req.school, req.params.id, { section: "seating-plans" });
  res.type("html").send(page);
});

router.get(
  "/sessions/:id/print/pack",
  allow("seating.read"),
  takes({ query: printPackQuery }),
  async (req, res) => {
    const page = await printPack(req.school, req.params.id, req.input.query);
    res.type("html").send(page);
  },
);
