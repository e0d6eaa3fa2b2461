import { ids, line } from "@chalkbell/shared/schemas/fields.js";
import { uniq } from "es-toolkit";
import { z } from "zod";

export const roundFormSchema = z.object({
  name: line(30),
  subjectIds: ids(50).min(1),
  grades: z.array(z.int()).min(1),
  leftOutTitles: z.array(z.string()),
});

export const gradesOf = (classes) => uniq(classes.map(({ grade }) => grade)).sort((a, b) => a - b);

/**
 * One exam for each chosen subject and grade, such as "Physics 9, term exam 2". Titles that the
 * school has already are skipped, so a round that failed halfway can be sent again.
 */
export function examsOfRound({ name, subjectIds, grades }, { subjects, classes, exams }) {
  const takenTitles = new Set(exams.map((exam) => exam.title));
  const sitting = classes.filter(({ grade }) => grades.includes(grade));
  const examOf = (subject, grade) => ({
    title: `${subject.name} ${grade}, ${name}`,
    subjectIds: [subject.id],
    classIds: sitting.filter((classGroup) => classGroup.grade === grade).map(({ id }) => id),
  });

  return subjects
    .filter(({ id }) => subjectIds.includes(id))
    .flatMap((subject) => gradesOf(sitting).map((grade) => examOf(subject, grade)))
    .filter(({ title }) => !takenTitles.has(title));
}
