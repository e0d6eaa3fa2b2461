import { POLL_HOLD_MS } from "@chalkbell/shared/boards/protocol.js";
import { findNews } from "./news.service.js";

const NO_NEWS = { setup: null, commands: [] };

/**
 * Gives `startPoll(board, heldVersion)`, whose `news` resolves when there is some, when the hold is
 * over, on `end()`, or when the server stops. A waiting poll holds no database connection.
 */
export function pollHolder(parts) {
  // An AbortSignal searches its listeners on every change, which is too slow for one a board.
  const enders = new Set();
  parts.stopping.addEventListener("abort", () => enders.forEach((end) => end()));

  return function startPoll(board, heldVersion) {
    let isOver = parts.stopping.aborted;
    let wake;

    function end() {
      isOver = true;
      wake?.();
    }

    async function waitForNews() {
      while (!isOver) {
        // Made before looking, so that a wake-up which comes during the look is not missed.
        const woken = new Promise((resolve) => (wake = resolve));
        const news = await findNews(parts, board, heldVersion);
        if (news) return news;
        await woken;
      }
      return NO_NEWS;
    }

    const timer = setTimeout(end, POLL_HOLD_MS);
    const subscriptions = [board.id, board.institutionId].map((key) =>
      parts.database.onWakeUp(key, () => wake?.()),
    );
    enders.add(end);

    const news = waitForNews().finally(() => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      enders.delete(end);
    });
    return { news, end };
  };
}
