import { createStore } from "zustand";

export const PATIENCE_MS = 3000;

const needsAttention = (unsent) => Boolean(unsent.problem || unsent.reading);

/**
 * Counts drafts and queued photos in a store of `{ waitingCount, attentionCount, isSlow }`.
 * `isSlow` stays false for a save that goes through at once.
 */
export function watchBacklog(drafts, photos) {
  const queues = [drafts, photos];
  const backlog = createStore(() => ({ waitingCount: 0, attentionCount: 0, isSlow: false }));
  let patience;

  function recount() {
    const unsent = queues.flatMap((queue) => queue.getState());
    const attentionCount = unsent.filter(needsAttention).length;
    const waitingCount = unsent.length - attentionCount;
    const before = backlog.getState();

    if (waitingCount === 0) clearTimeout(patience);
    else if (before.waitingCount === 0)
      patience = setTimeout(() => backlog.setState({ isSlow: true }), PATIENCE_MS);
    backlog.setState({ waitingCount, attentionCount, isSlow: before.isSlow && waitingCount > 0 });
  }

  const stops = queues.map((queue) => queue.subscribe(recount));
  recount();

  function close() {
    stops.forEach((stop) => stop());
    clearTimeout(patience);
  }

  return { backlog, close };
}
