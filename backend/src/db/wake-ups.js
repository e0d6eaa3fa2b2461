import { EventEmitter } from "node:events";
import pg from "pg";

const CHANNEL = "board_wake_ups";
const RECONNECT_MS = 1000;

// A listener sends nothing, so only TCP's probes can tell it that the database's host is gone.
const SILENCE_MS = 10_000;

/** Who is waiting on which key: a device's id or an institution's. */
export function waitingRoom() {
  const waiting = new EventEmitter().setMaxListeners(0);
  const wake = (key) => waiting.emit(key);

  return {
    wake,
    wakeAll: () => waiting.eventNames().forEach(wake),

    /** Gives the function that unsubscribes. */
    subscribe(key, listener) {
      waiting.on(key, listener);
      return () => waiting.off(key, listener);
    },
  };
}

/** Inside a transaction, PostgreSQL sends these when it commits. */
export async function sendWakeUps(db, keys) {
  await db.raw("SELECT pg_notify(?, key) FROM unnest(?::text[]) AS key", [CHANNEL, keys]);
}

/** Listens on a connection of its own, which the first subscriber opens. */
export function listenForWakeUps(databaseUrl) {
  const room = waitingRoom();
  let client;
  let retry;
  let isClosed = false;

  async function listen() {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: SILENCE_MS,
      connectionTimeoutMillis: SILENCE_MS,
    });
    client = connection;
    connection.on("notification", ({ payload }) => room.wake(payload));
    connection.on("error", () => connection.end());
    connection.once("end", () => {
      if (!isClosed) retry = setTimeout(listen, RECONNECT_MS);
    });
    try {
      await connection.connect();
      await connection.query(`LISTEN ${CHANNEL}`);
      // Whatever was sent while nobody listened is lost, so everyone looks again.
      room.wakeAll();
    } catch {
      await connection.end();
    }
  }

  return {
    subscribe(key, listener) {
      if (!client && !isClosed) listen();
      return room.subscribe(key, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
