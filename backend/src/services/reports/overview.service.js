import { toPoints } from "@chalkbell/shared/scoring.js";
import { groupBy, memoize } from "es-toolkit";
import truncate from "es-toolkit/compat/truncate";
import { averageOf, rounded, successOver, totalOf } from "./figures.js";
import { examDate, reportFilter } from "./report-filter.service.js";

// These keep a whole school's year small enough for a phone to cache.
const MAX_GAPS = 1000;
const MAX_OUTCOME_TEXT = 120;

const groupedBy = (rows, field) =>
  groupBy(
    rows.filter((row) => row[field] !== null),
    (row) => row[field],
  );

const figuresOf = ({ scores = [], points = [], missing = [] }, unit) => ({
  average: averageOf(scores, unit),
  outOf: unit === "points" ? toPoints(Math.max(0, ...scores.map((row) => row.paperTotal))) : 100,
  success: successOver(points),
  resultCount: totalOf(scores, "resultCount"),
  absentCount: totalOf(missing, "absentCount"),
  awaitingCount: totalOf(missing, "awaitingCount"),
});

async function classFigures({ store, now }, filter) {
  const unit = filter.examId ? "points" : "percent";
  const [scores, points, missing] = await Promise.all([
    store.reports.scoreSums(filter, ["classId"]),
    // Only a subject or outcome makes a class's success say more than its average.
    filter.subjectId || filter.outcomeId ? store.reports.pointSums(filter, ["classId"]) : [],
    store.reports.missingCounts(filter, now().toISOString()),
  ]);
  const [scoresOf, pointsOf, missingOf] = [scores, points, missing].map((rows) =>
    groupedBy(rows, "classId"),
  );
  const classes = await store.reports.classNames(Object.keys({ ...scoresOf, ...missingOf }));

  return {
    unit,
    overall: figuresOf({ scores, points, missing }, unit),
    classes: classes.map(({ id, name }) => ({
      classId: id,
      name,
      ...figuresOf({ scores: scoresOf[id], points: pointsOf[id], missing: missingOf[id] }, unit),
    })),
  };
}

async function topicFigures({ store }, filter) {
  const points = await store.reports.pointSums(filter, ["subjectId", "outcomeId"]);
  const bySubject = groupedBy(points, "subjectId");
  const byOutcome = groupedBy(points, "outcomeId");
  const [subjects, outcomes] = await Promise.all([
    store.subjects.all({ id: Object.keys(bySubject) }),
    store.outcomes.all({ id: Object.keys(byOutcome) }),
  ]);

  return {
    subjects: subjects.map(({ id, name }) => ({
      subjectId: id,
      name,
      success: successOver(bySubject[id]),
    })),
    outcomes: outcomes.map(({ id, subjectId, code, text }) => ({
      outcomeId: id,
      subjectId,
      code,
      text: truncate(text, { length: MAX_OUTCOME_TEXT, separator: " ", omission: "…" }),
      success: successOver(byOutcome[id]),
    })),
  };
}

export async function gapFigures(school, filter) {
  const threshold = school.institution.gapThreshold;
  const gaps = await school.store.reports.worstGaps(filter, { threshold, limit: MAX_GAPS });
  const dateOf = memoize((start) => examDate(school, start));

  // A lesson from before the exam is the one that left the gap.
  const plannedSince = ({ lastPlannedOn, lastStart }) =>
    lastPlannedOn && lastStart && lastPlannedOn < dateOf(lastStart) ? null : lastPlannedOn;

  return {
    threshold,
    gapCount: gaps[0]?.gapCount ?? 0,
    gaps: gaps.map((gap) => ({
      classId: gap.classId,
      outcomeId: gap.outcomeId,
      success: rounded(gap.success),
      examinedAt: gap.lastStart,
      plannedOn: plannedSince(gap),
    })),
  };
}

export async function getOverview(school, query) {
  const filter = await reportFilter(school, query);
  const [classes, topics, gaps] = await Promise.all([
    classFigures(school, filter),
    topicFigures(school, filter),
    gapFigures(school, filter),
  ]);
  return { ...classes, ...topics, ...gaps };
}
