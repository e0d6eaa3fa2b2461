import { foldForSearch } from "@chalkbell/shared/text.js";
import { recordQueries } from "../../record-driver.js";

export const EXAM = {
  table: "exams",
  fields: ["title", "createdBy"],
  sortBy: ["title"],
  links: {
    subjectIds: { table: "examSubjects", owner: "examId", member: "subjectId" },
    classIds: { table: "examClasses", owner: "examId", member: "classId" },
  },
  derive: (exam) => ({ searchText: foldForSearch(exam.title) }),
};

// Whether each of its classes has a session that is not cancelled.
const isScheduled = `NOT EXISTS (
  SELECT class_id FROM exam_classes WHERE (institution_id, exam_id) = (exams.institution_id, exams.id)
  EXCEPT
  SELECT class_id FROM sessions
  JOIN session_classes AS link ON (link.institution_id, session_id) = (sessions.institution_id, id)
  WHERE exam_id = exams.id AND NOT cancelled
)`;

export const examQueries = (scope) => recordQueries(scope, EXAM, { computed: { isScheduled } });
