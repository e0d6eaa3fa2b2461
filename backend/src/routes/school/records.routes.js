import * as schemas from "@chalkbell/shared/schemas/school.js";
import { listClasses, removeClass, saveClass } from "../../services/school/classes.service.js";
import { removeOutcome, saveOutcome } from "../../services/school/outcomes.service.js";
import { removeRoom, saveRoom } from "../../services/school/rooms.service.js";
import {
  getVisibleStudent,
  listStudents,
  removeStudent,
  saveStudent,
} from "../../services/school/students.service.js";
import { removeSubject, saveSubject } from "../../services/school/subjects.service.js";
import { keptRecordRoutes } from "../kept-records.js";

export const routers = [
  keptRecordRoutes({
    records: "rooms",
    schema: schemas.roomSchema,
    query: schemas.roomQuery,
    save: saveRoom,
    remove: removeRoom,
  }),
  keptRecordRoutes({
    records: "classes",
    schema: schemas.classSchema,
    query: schemas.classQuery,
    list: listClasses,
    save: saveClass,
    remove: removeClass,
  }),
  keptRecordRoutes({
    records: "students",
    schema: schemas.studentSchema,
    query: schemas.studentQuery,
    list: listStudents,
    get: getVisibleStudent,
    save: saveStudent,
    remove: removeStudent,
  }),
  keptRecordRoutes({
    records: "subjects",
    schema: schemas.subjectSchema,
    query: schemas.subjectQuery,
    save: saveSubject,
    remove: removeSubject,
  }),
  keptRecordRoutes({
    records: "outcomes",
    schema: schemas.outcomeSchema,
    query: schemas.outcomeQuery,
    save: saveOutcome,
    remove: removeOutcome,
  }),
];
