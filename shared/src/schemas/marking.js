import { z } from "zod";
import { MAX_QUESTIONS } from "../papers.js";
import { CHOICES, isWritten, toPoints, toUnits } from "../scoring.js";
import { tidyLine } from "../text.js";
import { MAX_CHOICES } from "./exams.js";
import { id, ids, listQuery, refusedAs } from "./fields.js";

const MAX_QUESTION_POINTS = 1000;

const pointsUpTo = (max) =>
  z
    .number()
    .min(0)
    .max(max)
    .overwrite((points) => toPoints(toUnits(points)));

const choice = z.enum(CHOICES);

function tidyChoices(question) {
  if (isWritten(question)) return { ...question, correct: null, alsoCorrect: [] };
  const isFurther = (letter) =>
    letter !== question.correct && question.alsoCorrect.includes(letter);
  return { ...question, alsoCorrect: CHOICES.filter(isFurther) };
}

export const questionSchema = z
  .object({
    no: z.int().min(1).max(MAX_QUESTIONS),
    kind: z.enum(["choice", "written"]).default("choice"),
    correct: choice.nullable().default(null),
    alsoCorrect: z.array(choice).max(CHOICES.length).default([]),
    points: pointsUpTo(MAX_QUESTION_POINTS),
    voided: z.boolean().default(false),
    // Left out, it is the outcome's subject, or else the exam's only one.
    subjectId: id.nullable().default(null),
    outcomeId: id.nullable().default(null),
  })
  .refine(
    (question) => isWritten(question) || question.correct !== null,
    refusedAs("field_required", "correct"),
  )
  .overwrite(tidyChoices);

export const answerKeySchema = z.object({
  examId: id,
  name: z.string().overwrite(tidyLine).max(60).default(""),
  classIds: ids(MAX_CHOICES).default([]),
  questions: z.array(questionSchema).min(1).max(MAX_QUESTIONS),
});

export const candidateSchema = z.object({ examId: id, studentId: id });

export const resultSchema = candidateSchema
  .extend({
    id: id.optional(),
    answers: z
      .array(z.string().max(9))
      .max(MAX_QUESTIONS)
      .nullish()
      .transform((answers) => answers ?? []),
    // Read only when there are no answers to work it out from.
    score: pointsUpTo(MAX_QUESTIONS * MAX_QUESTION_POINTS).nullish(),
    source: z.enum(["scan", "manual"]).default("manual"),
  })
  .refine(
    (result) => result.answers?.length > 0 || result.score != null,
    refusedAs("field_required", "score"),
  );

export const answerKeyQuery = listQuery({ examId: id });

export const resultQuery = listQuery({ examId: id, classId: id, studentId: id, sessionId: id });

export const markingQuery = z.object({ sessionId: id, classId: id }).partial();

export const sheetsQuery = z.object({ roomId: id, classId: id }).partial();
export const sheetsPartQuery = sheetsQuery.extend({
  part: z.coerce.number().int().min(1).default(1),
});
