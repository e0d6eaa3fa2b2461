const STUCK_AFTER_MS = 5000;

/**
 * Tells a queued item that has met a passing fault from one that fails every time. Only the second
 * is stuck, and must give way to those behind it.
 */
export function trackFailureRuns() {
  const runs = new Map();

  function isStuck(id) {
    const run = runs.get(id);
    return Boolean(run) && run.lastAt - run.firstAt >= STUCK_AFTER_MS;
  }

  return {
    isStuck,
    forget: (id) => runs.delete(id),

    note(id) {
      const now = Date.now();
      runs.set(id, { firstAt: runs.get(id)?.firstAt ?? now, lastAt: now });
    },

    /** Sorts the stuck behind the rest, and among themselves the least recently tried first. */
    turnOf: (id) => (isStuck(id) ? runs.get(id).lastAt : 0),
  };
}
