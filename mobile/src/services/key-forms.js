import { refusedAs } from "@chalkbell/shared/schemas/fields.js";
import { answerKeySchema, questionSchema } from "@chalkbell/shared/schemas/marking.js";
import { z } from "zod";

// The forms of the key editor's panels, from the fields of the server's own schemas.

const { no, points } = questionSchema.shape;
const { name, classIds } = answerKeySchema.shape;

export const pasteFormSchema = z.object({ text: z.string().max(3000), from: no });

export const countFormSchema = z.object({ count: no });

export const questionFormSchema = z.object({ points });

export const paperFormSchema = z.object({ name, classIds: classIds.unwrap().min(1) });

export const rangeFormSchema = (count) =>
  z
    .object({ from: no.max(count), to: no.max(count), points: points.nullable() })
    .refine(({ from, to }) => from <= to, refusedAs("question_range_backwards", "to"));
