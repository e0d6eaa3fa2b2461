import { seatingDraftSchema, seatingSchema } from "@chalkbell/shared/schemas/seating.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import {
  getSeating,
  proposeSeating,
  proposeSeatingTheRest,
  saveSeating,
} from "../../services/seating/seating.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/sessions/:id/seating", allow("seating.read"), async (req, res) => {
  res.json(await getSeating(req.school, req.params.id));
});

router.put(
  "/sessions/:id/seating",
  allow("seating.write"),
  takes({ body: seatingSchema }),
  async (req, res) => {
    res.json(await saveSeating(req.school, req.params.id, req.input.body));
  },
);

router.post(
  "/sessions/:id/seating/auto",
  allow("seating.write"),
  takes({ body: seatingDraftSchema }),
  async (req, res) => {
    res.json(await proposeSeating(req.school, req.params.id, req.input.body));
  },
);

router.post(
  "/sessions/:id/seating/rest",
  allow("seating.write"),
  takes({ body: seatingDraftSchema }),
  async (req, res) => {
    res.json(await proposeSeatingTheRest(req.school, req.params.id, req.input.body));
  },
);
