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

export const examQueries = (scope) => recordQueries(scope, EXAM);
