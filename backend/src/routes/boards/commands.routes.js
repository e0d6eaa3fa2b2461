import {
  commandBatchSchema,
  commandSchema,
  historyQuery,
  targetsSchema,
} from "@chalkbell/shared/schemas/boards.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takes } from "../../middleware/takes.js";
import {
  getBatch,
  getCommand,
  listCommands,
  sendBatch,
  sendCommand,
} from "../../services/boards/commands.service.js";
import {
  findControlledDevices,
  getControlledDevice,
} from "../../services/boards/control.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get(
  "/devices/:id/commands",
  allow("devices.read"),
  takes({ query: historyQuery }),
  async (req, res) => {
    res.json(await listCommands(req.school, req.params.id, req.input.query));
  },
);

router.post(
  "/devices/:id/commands",
  allow("devices.command"),
  takes({ body: commandSchema }),
  permissionFirst(getControlledDevice),
  async (req, res) => {
    res.status(201).json(await sendCommand(req.school, req.params.id, req.input.body));
  },
);

router.get("/commands/:id", allow("devices.read"), async (req, res) => {
  res.json(await getCommand(req.school, req.params.id));
});

router.post(
  "/command-batches",
  allow("devices.command"),
  takes({ body: commandBatchSchema }),
  permissionFirst(findControlledDevices, targetsSchema),
  async (req, res) => {
    res.status(201).json(await sendBatch(req.school, req.input.body));
  },
);

router.get("/command-batches/:id", allow("devices.read"), async (req, res) => {
  res.json(await getBatch(req.school, req.params.id));
});
