import { isEqual, Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { rowsUnder, storedJson } from "./stored-json.js";

const DRAFT_FORMAT = 1;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const isFinal = ({ status }) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/*
 * A draft is one record on its way to the server, in a storage row of its own:
 *   path      the collection, such as "/plans"
 *   record    what to save, with its id, and the version it was edited from unless it is new
 *   about     whatever its screens need in order to name it offline
 *   sequence  its place in the queue
 *   sent      the record as last sent, until the server has answered that
 *   problem   `{ code, details }` once refused. `details.current` is the server's newer record.
 */

/** One user's unsent writes. `drafts` is a store that holds them as an array, oldest first. */
export async function openOutbox({ storage, userId, api, onSaved }) {
  const prefix = `draft.${userId}.`;
  const inOrder = (list) => sortBy(list, ["sequence"]);
  const stored = (await rowsUnder(storage, prefix)).map(([, text]) => JSON.parse(text));
  const drafts = createStore(() => inOrder(stored));

  const writing = new Mutex();
  const sending = new Mutex();
  // An editor that stayed open while its record was sent holds a version that only we moved on from.
  const ownVersions = new Map();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;
  let isClosed = false;

  /** Replaces a draft with `next(draft)`, or removes it if that is undefined: on disk first. */
  async function change(id, next) {
    await writing.acquire();
    try {
      const draft = next(drafts.getState().find(({ record }) => record.id === id));
      const row = storedJson(storage, prefix + id);
      await (draft ? row.write(draft) : row.remove());
      const others = drafts.getState().filter(({ record }) => record.id !== id);
      drafts.setState(draft ? inOrder([...others, draft]) : others, true);
      return draft;
    } finally {
      writing.release();
    }
  }

  function rebased(record) {
    const version = ownVersions.get(`${record.id} ${record.version}`);
    return version && version !== record.version ? rebased({ ...record, version }) : record;
  }

  async function send(id) {
    // If a reply was lost, that same write goes again before any later edit. The server knows a repeat.
    const draft = await change(id, (now) => now && { ...now, sent: now.sent ?? now.record });
    if (!draft) return;
    const { path, sent } = draft;
    const wasEdited = (now) => now && !isEqual(now.record, sent);

    let saved;
    try {
      saved = await api.save(path, sent);
    } catch (failure) {
      if (!isFinal(failure) || failure.code === "licence_inactive" || isClosed) throw failure;
      const problem = { code: failure.code, details: failure.details };
      await change(
        id,
        (now) => now && { ...now, sent: null, problem: wasEdited(now) ? null : problem },
      );
      return;
    }
    if (isClosed) return;

    await onSaved(path, saved);
    await change(id, (now) => {
      ownVersions.set(`${id} ${sent.version}`, saved.version);
      return wasEdited(now) ? { ...now, sent: null, record: rebased(now.record) } : undefined;
    });
  }

  const firstWaiting = () =>
    isClosed ? undefined : drafts.getState().find((draft) => !draft.problem);

  /** Sends the waiting drafts in order. After a failure that may pass, it tries again later. */
  async function sync() {
    await sending.acquire();
    clearTimeout(retryTimer);
    try {
      while (firstWaiting()) await send(firstWaiting().record.id);
      retryMs = FIRST_RETRY_MS;
    } catch {
      if (!isClosed) retryTimer = setTimeout(sync, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    } finally {
      sending.release();
    }
  }

  return {
    drafts,
    sync,

    /** Resolves once the draft is on disk. It replaces any earlier draft of the same record. */
    async put({ path, record, about }) {
      await change(record.id, (earlier) => ({
        format: DRAFT_FORMAT,
        sequence: (drafts.getState().at(-1)?.sequence ?? 0) + 1,
        sent: null,
        ...earlier,
        path,
        record: rebased(record),
        about,
        problem: null,
      }));
      if (!sending.isLocked) sync();
    },

    discard: (id) => change(id, () => undefined),

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
