import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../../src/db/database.js";
import { backend, newSchool } from "../support/backend.js";
import { eventually } from "../support/boards.js";

/** A listener for the school's boards, as another backend process would have. */
async function listenerElsewhere({ institution }) {
  const database = openDatabase(backend.databaseUrl);
  onTestFinished(database.close);
  const listener = vi.fn();
  database.onWakeUp(institution.id, listener);
  // Everyone is woken when listening starts.
  await eventually(() => expect(listener).toHaveBeenCalledOnce());
  return listener.mockClear();
}

test("a wake-up reaches another backend process", async () => {
  const school = await newSchool();
  const listener = await listenerElsewhere(school);

  await school.store.wakeBoards();

  await eventually(() => expect(listener).toHaveBeenCalledOnce());
});

test("after its connection is cut, a process listens again and has every poll look for news", async () => {
  const listener = await listenerElsewhere(await newSchool());
  const client = new pg.Client(backend.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());

  await client.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

  await eventually(() => expect(listener).toHaveBeenCalledOnce());
});
