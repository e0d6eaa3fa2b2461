import { recordQueries } from "../../record-driver.js";

const link = (table, member) => ({ table, owner: "keyId", member });

export const ANSWER_KEY = {
  table: "answerKeys",
  fields: ["examId", "name", "questions"],
  sortBy: ["name"],
  links: {
    classIds: link("keyClasses", "classId"),
    // Those that the questions name, since no foreign key can reach into JSON.
    subjectIds: link("keySubjects", "subjectId"),
    outcomeIds: link("keyOutcomes", "outcomeId"),
  },
};

const resultCount = `(
  SELECT coalesce(sum(result_count), 0) FROM class_tallies
  WHERE (institution_id, exam_id, paper_id)
    = (answer_keys.institution_id, answer_keys.exam_id, answer_keys.id)
)`;

export const answerKeyQueries = (scope) =>
  recordQueries(scope, ANSWER_KEY, { computed: { resultCount } });
