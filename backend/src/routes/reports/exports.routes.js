import { examReportQuery, slipsQuery } from "@chalkbell/shared/schemas/reports.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { exportMarks, printAnalysis, printSlips } from "../../services/reports/exports.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get(
  "/reports/exams/:id/print/analysis",
  allow("reports.read"),
  takes({ query: examReportQuery }),
  async (req, res) => {
    const page = await printAnalysis(req.school, req.params.id, req.input.query);
    res.type("html").send(page);
  },
);

router.get(
  "/reports/exams/:id/print/slips",
  allow("reports.read"),
  takes({ query: slipsQuery }),
  async (req, res) => {
    const page = await printSlips(req.school, req.params.id, req.input.query);
    res.type("html").send(page);
  },
);

router.get(
  "/reports/exams/:id/workbook",
  allow("reports.read"),
  takes({ query: examReportQuery }),
  async (req, res) => {
    const { title, file } = await exportMarks(req.school, req.params.id, req.input.query);
    res.attachment(`${title.replaceAll("/", "-")}.xlsx`).send(file);
  },
);
