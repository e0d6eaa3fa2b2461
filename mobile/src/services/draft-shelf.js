import { openStoredQueue } from "./stored-queue.js";
import { createTurns } from "./turns.js";

// A draft outlives updates of the app, so a new format must still open the earlier ones.
const DRAFT_FORMAT = 1;

/*
 * A draft is one record on its way to the server, in a storage row of its own:
 *   path      the collection, such as "/plans"
 *   record    what to save, with its id, and the version it was edited from unless it is new
 *   about     whatever its screens need in order to name it offline
 *   sequence  its place in the queue
 *   sent      the record as last sent, until the server has answered that
 *   problem   `{ code, details }` once refused. `details.current` is the server's newer record.
 */

/** One user's drafts on disk. `drafts` is a store that holds them as an array, oldest first. */
export async function openDraftShelf(storage, userId) {
  const queue = await openStoredQueue(storage, `draft.${userId}.`, (draft) => draft.record.id);
  const inTurn = createTurns();

  return {
    drafts: queue.items,
    find: queue.find,
    blank: () => ({ format: DRAFT_FORMAT, sequence: queue.lastPlace(), sent: null }),

    /** Replaces a draft with `next(draft)`, or removes it if that is undefined: on disk first. */
    change: (id, next) =>
      inTurn(async () => {
        const draft = next(queue.find(id));
        await queue.write(id, draft);
        queue.show(id, draft);
        return draft;
      }),
  };
}

/** The server's record that a refused draft is in conflict with, if any. */
export const rivalOf = (draft) => draft?.problem?.details.current;

/** A draft's record as it must be sent to win: over its rival, or as new if the original is gone. */
export function prevailingRecord(draft) {
  const rival = rivalOf(draft);
  if (rival) return { ...draft.record, id: rival.id, version: rival.version };
  const { version, ...asNew } = draft.record;
  return draft.problem?.code === "not_found" ? asNew : draft.record;
}
