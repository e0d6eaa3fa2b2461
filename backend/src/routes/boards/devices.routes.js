import { deviceQuery, deviceSchema } from "@chalkbell/shared/schemas/boards.js";
import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import {
  addDevice,
  editDevice,
  getDevice,
  listDevices,
  removeDevice,
  startPairing,
} from "../../services/boards/devices.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/devices", allow("devices.read"), takes({ query: deviceQuery }), async (req, res) => {
  res.json(await listDevices(req.school, req.input.query));
});

router.post("/devices", allow("devices.write"), takes({ body: deviceSchema }), async (req, res) => {
  res.status(201).json(await addDevice(req.school, req.input.body));
});

router.get("/devices/:id", allow("devices.read"), async (req, res) => {
  res.json(await getDevice(req.school, req.params.id));
});

router.put(
  "/devices/:id",
  allow("devices.write"),
  takes({ body: withVersion(deviceSchema) }),
  async (req, res) => {
    res.json(await editDevice(req.school, req.input.body, req.params.id));
  },
);

router.delete("/devices/:id", allow("devices.write"), async (req, res) => {
  await removeDevice(req.school, req.params.id);
  res.status(204).end();
});

router.post("/devices/:id/pairing", allow("devices.write"), async (req, res) => {
  res.status(201).json(await startPairing(req.school, req.params.id));
});
