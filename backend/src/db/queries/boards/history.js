import { cursorAt, positionIn } from "../../cursor.js";

/** A page of a board's history. `selectBefore(position, count)` gives its rows, newest first. */
export async function historyPage({ cursor, limit }, selectBefore) {
  const rows = await selectBefore(cursor ? positionIn(cursor) : Number.MAX_SAFE_INTEGER, limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorAt(items.at(-1).position) : null };
}

/** Reads a table of things that users issue to boards, each with its issuer's name. */
export function historyQueries({ db, from }, table) {
  const issuer = () =>
    from("users")
      .select("displayName")
      .where("users.id", db.ref(`${table}.issuedBy`));
  const select = (filter) => from(table).select("*", issuer().as("issuedByName")).where(filter);

  return {
    select,
    pageForDevice: (deviceId, query) =>
      historyPage(query, (position, count) =>
        select({ deviceId })
          .where("position", "<", position)
          .orderBy("position", "desc")
          .limit(count),
      ),
  };
}
