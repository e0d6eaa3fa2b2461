import { recordQueries } from "../../record-driver.js";
import { nameColumns } from "./name-columns.js";

export const CLASS_GROUP = {
  table: "classes",
  fields: ["name", "grade", "archived"],
  sortBy: ["grade", "name"],
  defaults: { teacherIds: [], archived: false },
  links: { teacherIds: { table: "classTeachers", owner: "classId", member: "teacherId" } },
  derive: nameColumns,
};

const studentIds = `ARRAY(
  SELECT id FROM students WHERE class_id = classes.id AND NOT archived ORDER BY full_name, id
)`;

export const classQueries = (scope) =>
  recordQueries(scope, CLASS_GROUP, { computed: { studentIds } });
