import { roomSeriesSchema } from "@chalkbell/shared/schemas/room-series.js";
import { union } from "es-toolkit";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { addRoomSeries } from "../../services/school/rooms.service.js";
import { summariseSchool } from "../../services/school/summary.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/institution/summary", allow("school.write"), async (req, res) => {
  res.json(await summariseSchool(req.school));
});

// The phone's engine cannot list zones. The school's own may be an alias that the list leaves out.
router.get("/time-zones", allow("school.write"), (req, res) => {
  const items = union([req.school.institution.timeZone], Intl.supportedValuesOf("timeZone"));
  res.json({ items, nextCursor: null });
});

router.post(
  "/room-series",
  allow("school.write"),
  takes({ body: roomSeriesSchema }),
  async (req, res) => {
    res.status(201).json({ rooms: await addRoomSeries(req.school, req.input.body) });
  },
);
