import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { answerKeyQuery, answerKeySchema } from "@chalkbell/shared/schemas/marking.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takes } from "../../middleware/takes.js";
import { getEditingAccess } from "../../services/marking/access.service.js";
import { getKey, listKeys } from "../../services/marking/key-reading.service.js";
import {
  addKey,
  getEditableKey,
  previewKeyChange,
  removeKey,
  reviseKey,
} from "../../services/marking/keys.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get(
  "/answer-keys",
  allow("keys.read"),
  takes({ query: answerKeyQuery }),
  async (req, res) => {
    res.json(await listKeys(req.school, req.input.query));
  },
);

router.post(
  "/answer-keys",
  allow("keys.write"),
  takes({ body: answerKeySchema }),
  permissionFirst(getEditingAccess, answerKeySchema.pick({ examId: true })),
  async (req, res) => {
    res.status(201).json(await addKey(req.school, req.input.body));
  },
);

router.get("/answer-keys/:id", allow("keys.read"), async (req, res) => {
  res.json(await getKey(req.school, req.params.id));
});

router.put(
  "/answer-keys/:id",
  allow("keys.write"),
  takes({ body: withVersion(answerKeySchema) }),
  permissionFirst(getEditableKey),
  async (req, res) => {
    res.json(await reviseKey(req.school, req.params.id, req.input.body));
  },
);

router.post(
  "/answer-keys/:id/preview",
  allow("keys.write"),
  takes({ body: withVersion(answerKeySchema) }),
  permissionFirst(getEditableKey),
  async (req, res) => {
    res.json(await previewKeyChange(req.school, req.params.id, req.input.body));
  },
);

router.delete("/answer-keys/:id", allow("keys.write"), async (req, res) => {
  await removeKey(req.school, req.params.id);
  res.status(204).end();
});
