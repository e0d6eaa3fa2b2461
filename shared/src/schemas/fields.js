import { z } from "zod";
import { tidyLine, tidyParagraphs } from "../text.js";

export const MAX_PAGE_SIZE = 500;

/** Options for `.refine()` that name the catalogue's error, and optionally the field. */
export const refusedAs = (code, ...path) => ({ params: { code }, path });

const hasPlausibleYear = (text) => text.startsWith("2");

export const id = z.guid().toLowerCase();

export const ids = (max) =>
  z
    .array(id)
    .max(max)
    .overwrite((list) => [...new Set(list)]);

export const version = z.int().min(0).max(2_000_000_000);

export const line = (max) => z.string().overwrite(tidyLine).min(1).max(max);

export const paragraphs = (max) => z.string().overwrite(tidyParagraphs).max(max);

export const date = z.iso.date().refine(hasPlausibleYear, refusedAs("field_year"));

export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const weekday = z.int().min(0).max(6);

/** Comes out in UTC with milliseconds, so that timestamps compare as strings. */
export const timestamp = z.iso
  .datetime({ offset: true })
  .refine(hasPlausibleYear, refusedAs("field_year"))
  .transform((text) => new Date(text).toISOString());

/** What a PUT takes: the whole record, with the version that the editor started from. */
export const withVersion = (schema) => schema.safeExtend({ version });

/** The query of a list route. Every filter is optional. */
export const listQuery = (filters = {}) =>
  z.object({
    ...z.object(filters).partial().shape,
    cursor: z.string().max(2000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  });

export const search = z.string().overwrite(tidyLine).max(100);
