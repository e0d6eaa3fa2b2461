export function rateCountTable() {
  const counts = new Map();
  const isOver = (count, now) => new Date(count.resetsAt) <= now;

  return {
    async add(key, { now, resetsAt }) {
      const last = counts.get(key);
      const count =
        !last || isOver(last, now) ? { hits: 1, resetsAt } : { ...last, hits: last.hits + 1 };
      counts.set(key, count);
      return count;
    },
    async takeBack(key) {
      const last = counts.get(key);
      if (last?.hits > 0) counts.set(key, { ...last, hits: last.hits - 1 });
    },
    async remove(key) {
      counts.delete(key);
    },
    async removeExpired(now) {
      for (const [key, count] of counts) if (isOver(count, now)) counts.delete(key);
    },
  };
}
