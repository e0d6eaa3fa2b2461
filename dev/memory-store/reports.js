import { compareNames } from "@chalkbell/shared/text.js";
import { groupBy, orderBy, pick, sortBy, sumBy, uniqBy } from "es-toolkit";

const total = (rows, field) => sumBy(rows, (row) => row[field]);
const inOrder = (rows, field) => rows.flatMap((row) => row[field] ?? []).sort();
const isAnyOr = (wanted, held) => !wanted || [wanted].flat().includes(held);

const summarise = (rows, fields, figuresOf) =>
  Object.values(groupBy(rows, (row) => fields.map((field) => row[field]).join())).map((group) => ({
    ...pick(group[0], fields),
    ...figuresOf(group),
  }));

const isOfTopic = (filter) => (part) =>
  isAnyOr(filter.subjectId, part.subjectId) && isAnyOr(filter.outcomeId, part.outcomeId);

const isMatch =
  (filter) =>
  ({ examId, classId, start, parts = [] }) =>
    isAnyOr(filter.examId, examId) &&
    isAnyOr(filter.classIds, classId) &&
    (!filter.startsFrom || (start && start >= filter.startsFrom)) &&
    (!filter.startsBefore || (start && start < filter.startsBefore)) &&
    (!(filter.subjectId || filter.outcomeId) || parts.some(isOfTopic(filter)));

/** The rows that the PostgreSQL queries would add up. */
function matchingRows(tables) {
  const rows = (name) => [...tables.peek(name).values()];

  function withStart(sitting) {
    const sessions = rows("sessions").filter(
      ({ examId, classIds }) => examId === sitting.examId && classIds.includes(sitting.classId),
    );
    const [first] = sortBy(sessions, ["cancelled", "start"]);
    return { ...sitting, start: first?.start ?? null };
  }

  const sittings = (filter) => rows("tallies").map(withStart).filter(isMatch(filter));

  const parts = (filter) =>
    sittings(filter)
      .flatMap((sitting) => sitting.parts.map((part) => ({ ...sitting, ...part })))
      .filter((part) => part.possible > 0 && isOfTopic(filter)(part));

  function missing(filter, now) {
    const examinee = ({ examId, studentId }) => `${examId} ${studentId}`;
    const marked = new Set(rows("results").map(examinee));
    const sittingOf = ({ examId, classId }) =>
      withStart(tables.peek("tallies").get(`${examId} ${classId}`) ?? { examId, classId });

    const entries = rows("rosterEntries")
      .map((entry) => ({ ...tables.peek("sessions").get(entry.sessionId), ...entry }))
      .filter((entry) => !entry.cancelled && entry.endsAt <= now && !marked.has(examinee(entry)))
      .filter((entry) => isMatch(filter)(sittingOf(entry)))
      .map((entry) => ({ ...entry, awaiting: entry.attendance === "present" }));
    return uniqBy(orderBy(entries, ["awaiting", "start"], ["desc", "asc"]), examinee);
  }

  return { rows, sittings, parts, missing };
}

export function reportTables(tables) {
  const { rows, sittings, parts, missing } = matchingRows(tables);

  function lastPlannedOn({ classId, outcomeId }) {
    const plans = rows("plans").filter(
      (plan) => plan.classId === classId && plan.outcomeIds.includes(outcomeId),
    );
    return inOrder(plans, "date").at(-1) ?? null;
  }

  const reports = {
    scoreSums: async (filter, fields) =>
      summarise(sittings(filter), fields, (group) => {
        const rated = group.filter((sitting) => sitting.paperTotal > 0);
        return {
          start: inOrder(group, "start")[0] ?? null,
          paperTotal: Math.max(...group.map((sitting) => sitting.paperTotal)),
          resultCount: total(group, "resultCount"),
          scoreSum: total(group, "scoreSum"),
          percentCount: total(rated, "resultCount"),
          percentSum: sumBy(rated, (sitting) => (100 * sitting.scoreSum) / sitting.paperTotal),
        };
      }),

    pointSums: async (filter, fields) =>
      summarise(parts(filter), fields, (group) => ({
        earned: total(group, "earned"),
        possible: total(group, "possible"),
      })),

    async worstGaps(filter, { threshold, limit }) {
      const gaps = summarise(parts(filter), ["classId", "outcomeId"], (group) => ({
        success: (100 * total(group, "earned")) / total(group, "possible"),
        lastStart: inOrder(group, "start").at(-1) ?? null,
      })).filter((gap) => gap.outcomeId && gap.success < threshold);

      return sortBy(gaps, ["success", "classId", "outcomeId"])
        .slice(0, limit)
        .map((gap) => ({ ...gap, gapCount: gaps.length, lastPlannedOn: lastPlannedOn(gap) }));
    },

    missingStudents: async (filter, now) =>
      missing(filter, now).map((entry) => pick(entry, ["studentId", "classId", "awaiting"])),

    missingCounts: async (filter, now) =>
      summarise(missing(filter, now), ["classId"], (group) => ({
        absentCount: group.filter((entry) => !entry.awaiting).length,
        awaitingCount: group.filter((entry) => entry.awaiting).length,
      })),

    classNames: async (ids) =>
      rows("classes")
        .filter((classGroup) => ids.includes(classGroup.id))
        .sort((a, b) => a.grade - b.grade || compareNames(a.name, b.name))
        .map((classGroup) => pick(classGroup, ["id", "name"])),
  };
  return { reports };
}
