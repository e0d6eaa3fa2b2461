import { createDraftSender } from "./draft-sender.js";
import { openDraftShelf, prevailingRecord, rivalOf } from "./draft-shelf.js";
import { trackOwnVersions } from "./own-versions.js";
import { createTurns } from "./turns.js";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const isOnlyOnPhone = (draft) => draft && !draft.sent && !draft.record.version && !rivalOf(draft);

/**
 * Sends one user's drafts. `onServerCopy(path, record)` gets each record that the server answers
 * with, before its draft changes. `onRoundOver` follows each run of answers.
 */
export async function openOutbox({ storage, userId, api, isOnline, onServerCopy, onRoundOver }) {
  const shelf = await openDraftShelf(storage, userId);
  const { drafts, find, change, blank } = shelf;
  const ownVersions = trackOwnVersions();
  const inTurn = createTurns();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;
  let isClosed = false;
  const sender = createDraftSender({
    shelf,
    ownVersions,
    api,
    onServerCopy,
    isClosed: () => isClosed,
  });

  const nextToSend = () => !isClosed && isOnline() && sender.nextInLine();

  function retryLater() {
    if (!isClosed) retryTimer = setTimeout(sync, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  /** Sends the waiting drafts in order. After a failure that may pass, it tries again later. */
  async function sendWaiting() {
    clearTimeout(retryTimer);
    let hasAnswers = false;
    try {
      for (let draft = nextToSend(); draft; draft = nextToSend()) {
        await sender.send(draft.record.id);
        hasAnswers = true;
        retryMs = FIRST_RETRY_MS;
      }
    } catch {
      retryLater();
    }
    if (hasAnswers) onRoundOver();
  }

  const sync = () => inTurn(sendWaiting);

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

  /** Deletes a record with its draft. That needs the server, unless it never left the phone. */
  async function erase(path, id) {
    if (!isOnlyOnPhone(find(id))) {
      await api.delete(`${path}/${id}`).catch((failure) => {
        if (failure.code !== "not_found") throw failure;
      });
    }
    await discard(id);
  }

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

    // A draft in flight could otherwise bring the record back.
    erase: (path, id) => inTurn(() => erase(path, id)),

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
