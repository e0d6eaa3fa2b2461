import { isEqual, minBy, Mutex } from "es-toolkit";
import { openDraftShelf, prevailingRecord, rivalOf } from "./draft-shelf.js";
import { trackFailureRuns } from "./failure-runs.js";
import { trackOwnVersions } from "./own-versions.js";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== "licence_inactive";

// The other failures, such as a rate limit, would meet any draft alike.
const mayLieInDraft = ({ status }) => status === 0 || status >= 500;

const isOnlyOnPhone = (draft) => draft && !draft.sent && !draft.record.version && !rivalOf(draft);

/**
 * Sends one user's drafts. `onServerCopy(path, record)` gets each record that the server answers
 * with, before its draft changes. `onRoundOver` follows each run of answers.
 */
export async function openOutbox({ storage, userId, api, isOnline, onServerCopy, onRoundOver }) {
  const { drafts, find, change, blank } = await openDraftShelf(storage, userId);
  const ownVersions = trackOwnVersions();
  const failureRuns = trackFailureRuns();
  const sending = new Mutex();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;
  let isClosed = false;

  async function noteSaved({ path, sent }, saved) {
    await onServerCopy(path, saved);
    await change(sent.id, (draft) => {
      ownVersions.note(sent, saved);
      if (!draft || isEqual(draft.record, sent)) return undefined;
      return { ...draft, sent: null, record: ownVersions.caughtUp(draft.record) };
    });
  }

  async function noteRefused({ path, sent }, { code, details }) {
    if (details.current) await onServerCopy(path, details.current);
    await change(sent.id, (draft) => {
      ownVersions.forget(sent.id);
      // An edit made meanwhile may have mended it, and gets its own turn.
      const problem = isEqual(draft?.record, sent) ? { code, details } : null;
      return draft && { ...draft, sent: null, problem };
    });
  }

  async function noteFailed({ sent: { id } }, { status }) {
    failureRuns.note(id);
    if (status !== 500 || !failureRuns.isStuck(id)) return;
    // The server cannot take that write, so an edit need not wait for it. At worst, they conflict.
    await change(id, (draft) => draft && { ...draft, sent: draft.record });
  }

  /** Throws unless the server takes the draft or refuses it. */
  async function send(id) {
    // If a reply was lost, that same write goes again before any later edit. The server knows a repeat.
    const draft = await change(id, (now) => now && { ...now, sent: now.sent ?? now.record });
    if (!draft) return;
    try {
      const saved = await api.save(draft.path, draft.sent);
      if (!isClosed) await noteSaved(draft, saved);
    } catch (failure) {
      if (isClosed) throw failure;
      if (mayLieInDraft(failure)) await noteFailed(draft, failure);
      if (!isRefusal(failure)) throw failure;
      await noteRefused(draft, failure);
    }
    failureRuns.forget(id);
  }

  function nextToSend() {
    if (isClosed || !isOnline()) return undefined;
    const waiting = drafts.getState().filter((draft) => !draft.problem);
    return minBy(waiting, ({ record }) => failureRuns.turnOf(record.id));
  }

  function retryLater() {
    if (!isClosed) retryTimer = setTimeout(sync, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  /** Sends the waiting drafts in order. After a failure that may pass, it tries again later. */
  async function sync() {
    await sending.acquire();
    clearTimeout(retryTimer);
    let hasAnswers = false;
    try {
      for (let draft = nextToSend(); draft; draft = nextToSend()) {
        await send(draft.record.id);
        hasAnswers = true;
        retryMs = FIRST_RETRY_MS;
      }
    } catch {
      retryLater();
    }
    sending.release();
    if (hasAnswers) onRoundOver();
  }

  /** Resolves once the draft is on disk. It replaces any earlier draft of the same record. */
  async function put({ path, record, about }) {
    await change(record.id, (earlier = blank()) => ({
      ...earlier,
      path,
      record: ownVersions.caughtUp(record),
      about,
      problem: null,
    }));
    sync();
  }

  const discard = (id) => change(id, () => undefined);

  return {
    drafts,
    sync,
    put,
    discard,

    /** Sends a refused draft again, in place of whatever the server has. */
    async insist(draft) {
      const record = prevailingRecord(draft);
      await put({ ...draft, record });
      if (record.id !== draft.record.id) await discard(draft.record.id);
    },

    /** Deletes a record with its draft. That needs the server, unless it never left the phone. */
    async erase(path, id) {
      // A draft in flight could otherwise bring the record back.
      await sending.acquire();
      try {
        if (!isOnlyOnPhone(find(id))) {
          await api.delete(`${path}/${id}`).catch((failure) => {
            if (failure.code !== "not_found") throw failure;
          });
        }
        await discard(id);
      } finally {
        sending.release();
      }
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
