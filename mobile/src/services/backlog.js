import { createStore } from "zustand";

export const PATIENCE_MS = 3000;

/**
 * Counts drafts and queued photos in a store. Of its `count`, `refusedCount` met a problem,
 * `readCount` are sheets that await a check, and `waitingCount` have yet to be answered. `isSlow`
 * stays false for a save that goes through at once.
 */
export function watchBacklog(drafts, photos) {
  const queues = [drafts, photos];
  const backlog = createStore(() => ({ waitingCount: 0, isSlow: false }));
  let patience;

  function recount() {
    const unsent = queues.flatMap((queue) => queue.getState());
    const refusedCount = unsent.filter(({ problem }) => problem).length;
    const readCount = unsent.filter(({ reading }) => reading).length;
    const waitingCount = unsent.length - refusedCount - readCount;
    const before = backlog.getState();

    if (waitingCount === 0) clearTimeout(patience);
    else if (before.waitingCount === 0)
      patience = setTimeout(() => backlog.setState({ isSlow: true }), PATIENCE_MS);
    const isSlow = before.isSlow && waitingCount > 0;
    backlog.setState({ count: unsent.length, refusedCount, readCount, waitingCount, isSlow });
  }

  const stops = queues.map((queue) => queue.subscribe(recount));
  recount();

  function close() {
    stops.forEach((stop) => stop());
    clearTimeout(patience);
  }

  return { backlog, close };
}
