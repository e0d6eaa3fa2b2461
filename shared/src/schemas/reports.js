import { z } from "zod";
import { date, id } from "./fields.js";

export const reportQuery = z
  .object({ examId: id, classId: id, subjectId: id, outcomeId: id, from: date, to: date })
  .partial();

export const gapQuery = reportQuery.extend({ classId: id, outcomeId: id });

export const studentReportQuery = reportQuery.omit({ classId: true });

export const examReportQuery = reportQuery.pick({ classId: true });

export const slipsQuery = z.object({ classId: id });
