import { Refusal } from "@chalkbell/shared/errors/index.js";

// A cursor holds the sort values of a page's last record, so it outlives that record.

export const writeCursor = (record, order) =>
  Buffer.from(JSON.stringify(order.map((field) => record[field]))).toString("base64url");

export function readCursor(cursor, order) {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    throw new Refusal("bad_cursor");
  }
  const fits =
    Array.isArray(values) &&
    values.length === order.length &&
    values.every((value) => ["string", "number"].includes(typeof value));
  if (!fits) throw new Refusal("bad_cursor");
  return values;
}

/** For a list that is ordered by one whole number. */
export const cursorAt = (position) => writeCursor({ position }, ["position"]);

export function positionIn(cursor) {
  const [position] = readCursor(cursor, ["position"]);
  if (!Number.isSafeInteger(position) || position < 0) throw new Refusal("bad_cursor");
  return position;
}
