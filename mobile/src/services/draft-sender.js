import { isEqual, minBy } from "es-toolkit";
import { trackFailureRuns } from "./failure-runs.js";
import { isFinalNo } from "./server-link.js";

// The other failures, such as a rate limit, would meet any draft alike.
const mayLieInDraft = ({ status }) => status === 0 || status >= 500;

/** Takes one draft at a time to the server, and notes on the shelf what came of it. */
export function createDraftSender({ shelf, ownVersions, api, onServerCopy, isClosed }) {
  const { drafts, change } = shelf;
  const failureRuns = trackFailureRuns();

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
      if (!isClosed()) await noteSaved(draft, saved);
    } catch (failure) {
      if (isClosed()) throw failure;
      if (mayLieInDraft(failure)) await noteFailed(draft, failure);
      if (!isFinalNo(failure)) throw failure;
      await noteRefused(draft, failure);
    }
    failureRuns.forget(id);
  }

  /** The oldest draft that the server has not refused, with any that are stuck last. */
  function nextInLine() {
    const waiting = drafts.getState().filter((draft) => !draft.problem);
    return minBy(waiting, ({ record }) => failureRuns.turnOf(record.id));
  }

  return { send, nextInLine };
}
