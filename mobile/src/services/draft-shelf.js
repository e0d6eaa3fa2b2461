import { Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { rowsUnder, storedJson } from "./stored-json.js";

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

const inOrder = (drafts) => sortBy(drafts, ["sequence"]);

/** One user's drafts on disk. `drafts` is a store that holds them as an array, oldest first. */
export async function openDraftShelf(storage, userId) {
  const prefix = `draft.${userId}.`;
  const rows = await rowsUnder(storage, prefix);
  const drafts = createStore(() => inOrder(rows.map(([, text]) => JSON.parse(text))));
  const writing = new Mutex();

  const find = (id) => drafts.getState().find(({ record }) => record.id === id);

  /** Replaces a draft with `next(draft)`, or removes it if that is undefined: on disk first. */
  async function change(id, next) {
    await writing.acquire();
    try {
      const draft = next(find(id));
      const row = storedJson(storage, prefix + id);
      await (draft ? row.write(draft) : row.remove());
      const others = drafts.getState().filter(({ record }) => record.id !== id);
      drafts.setState(draft ? inOrder([...others, draft]) : others, true);
      return draft;
    } finally {
      writing.release();
    }
  }

  const blank = () => ({
    format: DRAFT_FORMAT,
    sequence: (drafts.getState().at(-1)?.sequence ?? 0) + 1,
    sent: null,
  });

  return { drafts, find, change, blank };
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
