import { startSignIn } from "@chalkbell/backend/auth/sign-ins.js";
import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import axios from "axios";
import { range } from "es-toolkit";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { createApiClient } from "../../src/services/api-client.js";
import { createServerLink } from "../../src/services/server-link.js";

const fake = await startFakeApi();
afterAll(fake.stop);
beforeEach(() => {
  fake.setFault();
  fake.requests.length = 0;
});

async function clientWithExpiredToken() {
  const { teacher } = await openTestSchool(fake);
  const tokens = { ...(await startSignIn(fake.parts, teacher)), accessToken: "expired" };
  const listeners = { onTokens: vi.fn(), onRefused: vi.fn(), onForbidden: vi.fn() };
  const server = createServerLink({ serverUrl: fake.url, http: axios.create({ proxy: false }) });
  return { api: createApiClient(server, tokens, listeners), server, ...listeners };
}

test("one refresh serves twenty simultaneous 401s", async () => {
  const { api } = await clientWithExpiredToken();

  await Promise.all(range(20).map(() => api.get("/rooms")));

  expect(fake.requests.filter((request) => request === "POST /oauth/token")).toHaveLength(1);
});

test("a request that meets a second 401 is not refreshed again", async () => {
  const { api } = await clientWithExpiredToken();
  fake.setFault({ status: 401, path: "/api/rooms", times: 2 });

  await api.get("/rooms").catch(() => {});

  expect(fake.requests).toEqual(["GET /api/rooms", "POST /oauth/token", "GET /api/rooms"]);
});

test.each([
  [{ offline: true }, "unreachable"],
  [{ status: 500 }, "server_fault"],
])("a refresh that meets %o does not sign the user out", async (fault, code) => {
  const { api, onRefused } = await clientWithExpiredToken();
  fake.setFault({ ...fault, path: "/oauth" });

  await expect(api.get("/rooms")).rejects.toMatchObject({ code });

  expect(onRefused).not.toHaveBeenCalled();
});

test("a refused refresh signs the user out", async () => {
  const { api, onRefused } = await clientWithExpiredToken();
  fake.setFault({ status: 401 });

  await expect(api.get("/rooms")).rejects.toMatchObject({ code: "not_signed_in" });

  expect(onRefused).toHaveBeenCalledOnce();
});

test("a request with no answer marks the phone as offline", async () => {
  const { api, server } = await clientWithExpiredToken();
  fake.setFault({ loseReplies: true });

  await expect(api.get("/rooms")).rejects.toMatchObject({ code: "unreachable" });

  expect(server.connection.getState().isOnline).toBe(false);
});

test("every request is given 15 seconds", async () => {
  const request = vi.fn(async () => ({ status: 204 }));

  await createServerLink({ http: { request } }).send({ url: "/api/health" });

  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
