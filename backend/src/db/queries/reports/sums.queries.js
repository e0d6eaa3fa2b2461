import { columnName } from "../../connection.js";
import { matchingParts, matchingSittings, sittingStarts } from "./conditions.js";

const columnList = (fields) => fields.map((field) => columnName(field)).join(", ");

/** Points come out in units, as the tallies hold them. `fields` are those to group by. */
export const sumQueries = ({ sql }) => ({
  // A paper whose questions are all voided gives no percentage.
  scoreSums: async (filter, fields) =>
    sql(
      `SELECT ${columnList(fields)}, min(start) AS start, max(paper_total) AS paper_total,
         sum(result_count) AS result_count, sum(score_sum) AS score_sum,
         coalesce(sum(result_count) FILTER (WHERE paper_total > 0), 0) AS percent_count,
         coalesce(sum(100 * score_sum / nullif(paper_total, 0)), 0) AS percent_sum
       FROM class_tallies LEFT JOIN ${sittingStarts(filter)} USING (exam_id, class_id)
       WHERE ${matchingSittings(filter)}
       GROUP BY ${columnList(fields)}`,
      filter,
    ),

  pointSums: async (filter, fields) =>
    sql(
      `SELECT ${columnList(fields)}, sum(earned) AS earned, sum(possible) AS possible
       FROM outcome_tallies
       WHERE ${matchingParts(filter)} AND possible > 0
       GROUP BY ${columnList(fields)}`,
      filter,
    ),

  /** The worst gaps, each with when it was last examined and last planned for, and their full count. */
  worstGaps: async (filter, { threshold, limit }) =>
    sql(
      `WITH gaps AS (
         SELECT class_id, outcome_id, 100 * sum(earned) / sum(possible) AS success,
           max(start) AS last_start, count(*) OVER () AS gap_count
         FROM outcome_tallies LEFT JOIN ${sittingStarts(filter)} USING (exam_id, class_id)
         WHERE ${matchingParts(filter)} AND possible > 0 AND outcome_id IS NOT NULL
         GROUP BY class_id, outcome_id
         HAVING 100 * sum(earned) / sum(possible) < :threshold
         ORDER BY success, class_id, outcome_id
         LIMIT :limit
       )
       SELECT *, (
         SELECT max(date) FROM plan_outcomes
         WHERE (institution_id, class_id, outcome_id) = (:institutionId, gaps.class_id, gaps.outcome_id)
       ) AS last_planned_on
       FROM gaps
       ORDER BY success, class_id, outcome_id`,
      { ...filter, threshold, limit },
    ),
});
