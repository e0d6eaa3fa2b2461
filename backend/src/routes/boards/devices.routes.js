import { deviceQuery, deviceSchema } from "@chalkbell/shared/schemas/boards.js";
import { allow } from "../../middleware/allow.js";
import {
  addDevice,
  editDevice,
  getDevice,
  listDevices,
  removeDevice,
  startPairing,
} from "../../services/boards/devices.service.js";
import { recordRoutes } from "../record-routes.js";

export const router = recordRoutes({
  path: "/devices",
  permissions: { read: "devices.read", write: "devices.write" },
  schema: deviceSchema,
  query: deviceQuery,
  list: listDevices,
  get: getDevice,
  add: addDevice,
  save: editDevice,
  remove: removeDevice,
});

router.post("/devices/:id/pairing", allow("devices.write"), async (req, res) => {
  res.status(201).json(await startPairing(req.school, req.params.id));
});
