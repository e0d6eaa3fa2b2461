import { range } from "es-toolkit";
import { z } from "zod";
import { roomSchema } from "./school.js";

const MAX_ROOMS_AT_ONCE = 50;
const LAST_NUMBER = /\d{1,9}(?=\D*$)/;

/** `count` rooms with one layout, the first of which is called `name`. */
export const roomSeriesSchema = roomSchema.safeExtend({
  count: z.int().min(1).max(MAX_ROOMS_AT_ONCE),
});

/** Counts up from the name's last number: "A09", "A10". A name with none is numbered from 1. */
export function seriesNames({ name, count }) {
  const first = count === 1 || LAST_NUMBER.test(name) ? name : `${name} 1`;
  return range(count).map((step) =>
    first.replace(LAST_NUMBER, (digits) =>
      String(Number(digits) + step).padStart(digits.length, "0"),
    ),
  );
}
