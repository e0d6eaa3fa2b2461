// A report's filter has any of examId, classIds, subjectId, outcomeId, startsFrom and startsBefore.
// These give the SQL for those that it has, and leave the values to be bound by name.
// A "sitting" is one class in one exam, and a "part" is a sitting's sums for one outcome.

const allOf = (...conditions) => conditions.filter(Boolean).join(" AND ");

export const SESSIONS = `(
  SELECT institution_id, id AS session_id, exam_id, start, ends_at, cancelled FROM sessions
) AS session`;

const ofExamAndClasses = ({ examId, classIds }) =>
  allOf(
    "institution_id = :institutionId",
    examId && "exam_id = :examId",
    classIds && "class_id = ANY(:classIds)",
  );

const ofTopic = ({ subjectId, outcomeId }) =>
  allOf(subjectId && "subject_id = :subjectId", outcomeId && "outcome_id = :outcomeId");

/**
 * A sitting is dated by its first session, so a make-up counts with the exam that it makes up.
 * A cancelled session keeps its results, and so dates a sitting that has no other.
 */
export const sittingStarts = (filter) => `(
  SELECT exam_id, class_id, coalesce(min(start) FILTER (WHERE NOT cancelled), min(start)) AS start
  FROM ${SESSIONS} JOIN session_classes USING (institution_id, session_id)
  WHERE ${ofExamAndClasses(filter)}
  GROUP BY exam_id, class_id
) AS starts`;

// IS TRUE makes PostgreSQL hash the list once. As a join, it may be read again for every row.
const amongSittings = (source, condition) =>
  `(exam_id, class_id) IN (SELECT exam_id, class_id FROM ${source} WHERE ${condition}) IS TRUE`;

function withinDates(filter) {
  const dates = allOf(
    filter.startsFrom && "start >= :startsFrom",
    filter.startsBefore && "start < :startsBefore",
  );
  return dates && amongSittings(sittingStarts(filter), dates);
}

export const matchingParts = (filter) =>
  allOf(ofExamAndClasses(filter), ofTopic(filter), withinDates(filter));

export const matchingSittings = (filter) =>
  allOf(
    ofExamAndClasses(filter),
    ofTopic(filter) ? amongSittings("outcome_tallies", matchingParts(filter)) : withinDates(filter),
  );
