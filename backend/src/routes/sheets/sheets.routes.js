import { sheetsPartQuery, sheetsQuery } from "@chalkbell/shared/schemas/marking.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takesFile } from "../../middleware/takes-file.js";
import { takes } from "../../middleware/takes.js";
import { getMarkingAccess } from "../../services/marking/access.service.js";
import { getKey } from "../../services/marking/key-reading.service.js";
import { countPrintedSheets } from "../../services/sheets/codes.service.js";
import { countSheetsToPrint, printAnswerSheets } from "../../services/sheets/printing.service.js";
import { scanSheet } from "../../services/sheets/scanning.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get(
  "/sessions/:id/answer-sheets",
  allow("seating.read"),
  takes({ query: sheetsQuery }),
  async (req, res) => {
    res.json(await countSheetsToPrint(req.school, req.params.id, req.input.query));
  },
);

router.get(
  "/sessions/:id/print/answer-sheets",
  allow("seating.read"),
  takes({ query: sheetsPartQuery }),
  async (req, res) => {
    const page = await printAnswerSheets(req.school, req.params.id, req.input.query);
    res.type("html").send(page);
  },
);

router.get("/answer-keys/:id/sheets", allow("keys.read"), async (req, res) => {
  const paper = await getKey(req.school, req.params.id);
  res.json({ printedSheetCount: await countPrintedSheets(req.school, paper) });
});

router.post(
  "/exams/:id/scans",
  allow("results.write"),
  takesFile("photo", { megabytes: 15 }),
  permissionFirst(getMarkingAccess),
  async (req, res) => {
    res.json(await scanSheet(req.school, req.params.id, req.file.buffer));
  },
);
