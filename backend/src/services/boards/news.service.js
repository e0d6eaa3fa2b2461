import { COMMAND_LIFE_MS } from "@chalkbell/shared/boards/commands.js";
import { POLL_HOLD_MS } from "@chalkbell/shared/boards/protocol.js";
import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { instantAfter } from "@chalkbell/shared/time.js";
import { pick } from "es-toolkit";
import { digest } from "../../auth/secrets.js";
import { requireBoardInService } from "./pairing.service.js";
import { keypadSetup } from "./unlock-codes.service.js";

const NO_NEWS = { setup: null, commands: [] };

/** All that a board needs to work alone. Its version is a hash, so no change can go unnoticed. */
function setupFrom(orders, { tokenSecret }) {
  const setup = {
    ...pick(orders, ["school", "room", "language", "timeZone", "rules"]),
    exams: orders.sessions.map((session) => ({
      id: session.id,
      title: session.title,
      start: new Date(session.start).toISOString(),
      end: sessionEnd(session),
    })),
    keypad: keypadSetup(orders, tokenSecret),
  };
  return { ...setup, version: digest(JSON.stringify(setup)) };
}

/** A delivered command goes out again until it is answered, since a reply can be lost. */
async function findNews(parts, { credentialHash }, heldVersion) {
  const now = parts.now().toISOString();
  const issuedAfter = instantAfter(now, -COMMAND_LIFE_MS);
  const orders = await parts.database.agents.handOverOrders(credentialHash, { now, issuedAfter });
  await requireBoardInService(parts, credentialHash, orders);

  const setup = setupFrom(orders, parts.settings);
  const isSetupNew = setup.version !== heldVersion;
  const { commands } = orders;
  if (!isSetupNew && commands.length === 0) return undefined;
  return {
    setup: isSetupNew ? setup : null,
    commands: commands.map((command) => pick(command, ["id", "type", "payload", "issuedAt"])),
  };
}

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
