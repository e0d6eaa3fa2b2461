import {
  examReportQuery,
  gapQuery,
  reportQuery,
  studentReportQuery,
} from "@chalkbell/shared/schemas/reports.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { getExamAnalysis } from "../../services/reports/exam-analysis.service.js";
import { getGapDetail } from "../../services/reports/gap.service.js";
import { getOverview } from "../../services/reports/overview.service.js";
import { getStudentProgress } from "../../services/reports/student.service.js";
import { getTrend } from "../../services/reports/trend.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/reports", allow("reports.read"), takes({ query: reportQuery }), async (req, res) => {
  res.json(await getOverview(req.school, req.input.query));
});

router.get(
  "/reports/trend",
  allow("reports.read"),
  takes({ query: reportQuery }),
  async (req, res) => {
    res.json(await getTrend(req.school, req.input.query));
  },
);

router.get("/reports/gap", allow("reports.read"), takes({ query: gapQuery }), async (req, res) => {
  res.json(await getGapDetail(req.school, req.input.query));
});

router.get(
  "/reports/exams/:id",
  allow("reports.read"),
  takes({ query: examReportQuery }),
  async (req, res) => {
    res.json(await getExamAnalysis(req.school, req.params.id, req.input.query));
  },
);

router.get(
  "/reports/students/:id",
  allow("reports.read"),
  takes({ query: studentReportQuery }),
  async (req, res) => {
    res.json(await getStudentProgress(req.school, req.params.id, req.input.query));
  },
);
