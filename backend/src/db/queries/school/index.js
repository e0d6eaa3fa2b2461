import { classQueries } from "./classes.queries.js";
import { lessonQueries } from "./lessons.queries.js";
import { outcomeQueries } from "./outcomes.queries.js";
import { roomQueries } from "./rooms.queries.js";
import { studentQueries } from "./students.queries.js";
import { subjectQueries } from "./subjects.queries.js";

export const schoolRecordQueries = (scope) => ({
  rooms: roomQueries(scope),
  classes: classQueries(scope),
  students: studentQueries(scope),
  subjects: subjectQueries(scope),
  outcomes: outcomeQueries(scope),
  lessons: lessonQueries(scope),
});
