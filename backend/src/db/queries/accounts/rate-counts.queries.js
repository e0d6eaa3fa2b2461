export const rateCountQueries = (db) => ({
  /** Counts one more, in a new window if the last has ended. Gives `{ hits, resetsAt }`. */
  async add(key, { now, resetsAt }) {
    const [count] = await db.raw(
      `INSERT INTO rate_counts AS counted VALUES (:key, 1, :resetsAt)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN counted.resets_at > :now THEN counted.hits + 1 ELSE 1 END,
         resets_at = CASE WHEN counted.resets_at > :now THEN counted.resets_at ELSE :resetsAt END
       RETURNING hits, resets_at`,
      { key, now, resetsAt },
    );
    return count;
  },

  async takeBack(key) {
    await db("rateCounts").where({ key }).where("hits", ">", 0).decrement("hits");
  },

  async remove(key) {
    await db("rateCounts").where({ key }).delete();
  },

  async removeExpired(now) {
    await db("rateCounts").where("resetsAt", "<=", now).delete();
  },
});
