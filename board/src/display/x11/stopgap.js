import { withConnection } from "./connection.js";
import { raiseCover } from "./cover.js";
import { grabInput } from "./grabs.js";
import { guardDesktop } from "./guard.js";

// X takes a lock down when its agent ends. The stopgap is a blank cover that lasts until the next
// agent has started. It has no keypad and hears no commands, so it must never last long.

const STOPGAP_MS = 10_000;

/** An agent that keeps dying before a code can be typed must not keep its board covered. */
export const earnsStopgap = (uptimeSeconds) => uptimeSeconds >= 20;

/** The X selection that a stopgap owns, by which the next agent finds it. */
const selectionOf = ({ client, ask }) => ask(client, "InternAtom", false, "_CHALKBELL_STOPGAP");

/** Resolves when its time is up, and rejects if it is ended before that. */
export const holdStopgap = (address) =>
  withConnection(address, async (connection) => {
    // Input is taken first, or keys would reach the lesson while the cover is being made.
    await grabInput(connection, connection.screen.root);
    const cover = await raiseCover(connection);
    connection.client.SetSelectionOwner(cover.mainWindow, await selectionOf(connection));
    await guardDesktop(connection, cover, { signal: AbortSignal.timeout(STOPGAP_MS) });
  });

/** Ends an earlier agent's stopgap, if one is up. */
export async function endStopgap(connection) {
  const { client, ask } = connection;
  const window = await ask(client, "GetSelectionOwner", await selectionOf(connection));
  if (!window) return;
  // It may have just ended by itself, so the request's own outcome is not waited for.
  client.KillClient(window);
  await ask(client, "sync");
}
