import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_IMPORT_MEGABYTES } from "@chalkbell/shared/import-limits.js";
import {
  IMPORT_KINDS,
  importQuery,
  importSchema,
  passwordSlipsSchema,
  templateQuery,
} from "@chalkbell/shared/schemas/imports.js";
import { templateWorkbook } from "../../import/templates.js";
import { allow } from "../../middleware/allow.js";
import { takesFile } from "../../middleware/takes-file.js";
import { takes } from "../../middleware/takes.js";
import { importUpload } from "../../services/imports/imports.service.js";
import { printPasswordSlips } from "../../services/imports/slips.service.js";
import { apiRouter } from "../router.js";

function requireKnownKind(_req, _res, next, kind) {
  if (!IMPORT_KINDS.includes(kind)) throw new Refusal("not_found");
  next();
}

export const router = apiRouter().param("kind", requireKnownKind);

router.post(
  "/imports/:kind",
  allow("school.write"),
  takesFile("file", { megabytes: MAX_IMPORT_MEGABYTES, atOnce: 1 }),
  takes({ query: importQuery, body: importSchema }),
  async (req, res) => {
    const upload = { ...req.input.query, ...req.input.body, bytes: req.file.buffer };
    res.json(await importUpload(req.school, req.params.kind, upload));
  },
);

router.get(
  "/imports/:kind/template",
  allow("school.write"),
  takes({ query: templateQuery }),
  async (req, res) => {
    const { language = req.school.institution.language } = req.input.query;
    const workbook = await templateWorkbook(req.params.kind, language);
    res.attachment(`chalkbell-${req.params.kind}.xlsx`).send(workbook);
  },
);

router.post(
  "/password-slips",
  allow("school.write"),
  takes({ body: passwordSlipsSchema }),
  async (req, res) => {
    const page = await printPasswordSlips(req.school, req.input.body.accounts);
    res.type("html").send(page);
  },
);
