import { randomUUID } from "node:crypto";
import { startSignIn } from "@chalkbell/backend/auth/sign-ins.js";
import axios from "axios";
import { createApiClient } from "../../src/services/api-client.js";
import { openOutbox } from "../../src/services/outbox.js";
import { createServerLink } from "../../src/services/server-link.js";
import { storedJson } from "../../src/services/stored-json.js";
import { memoryStorage } from "./memory-storage.js";

// The app's real services with no screens, for tests that run in plain Node.

export const nodeHttp = axios.create({ proxy: false });

/** The disk of a phone on which this user has signed in. */
export async function diskOf(fake, user) {
  const storage = memoryStorage();
  await storedJson(storage, "tokens").write(await startSignIn(fake.parts, user));
  return storage;
}

export async function startServices({ fake, user, storage, http = nodeHttp, ...listeners }) {
  const tokens = storedJson(storage, "tokens");
  const server = createServerLink({ serverUrl: fake.url, http });
  const api = createApiClient(server, await tokens.read(), {
    onTokens: tokens.write,
    onForbidden() {},
    ...listeners,
  });
  const outbox = await openOutbox({
    storage,
    userId: user.id,
    api,
    isOnline: server.isOnline,
    onServerCopy() {},
    onRoundOver() {},
    ...listeners,
  });
  const setOnline = (isOnline) => server.connection.setState({ isOnline });
  return { server, api, outbox, setOnline };
}

/** A function that gives new plans for one class and subject of the school. */
export async function planMaker({ addClass, addSubject }) {
  const shared = { classId: (await addClass()).id, subjectId: (await addSubject()).id };
  return (title, fields) => ({ id: randomUUID(), title, date: "2027-01-07", ...shared, ...fields });
}
