import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import {
  createServerLink,
  QUICK_PROBE_MS,
  REQUEST_TIMEOUT_MS,
} from "../../src/services/server-link.js";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Wi-Fi that swallows each request until it is `restore`d. */
function onDeadWifi() {
  let isDead = true;
  const request = ({ timeout }) =>
    new Promise((resolve, reject) =>
      isDead ? setTimeout(reject, timeout) : resolve({ status: 200, data: "saved" }),
    );
  const onReachability = vi.fn(() => () => {});
  const server = createServerLink({ http: { request }, onReachability });
  const write = () => server.send({ method: "POST", url: "/api/rooms" }).catch(({ code }) => code);

  async function hearFromPhone(isReachable) {
    onTestFinished(server.start());
    const [listener] = onReachability.mock.lastCall;
    listener(isReachable);
    await vi.advanceTimersByTimeAsync(QUICK_PROBE_MS);
  }
  return { server, write, hearFromPhone, restore: () => (isDead = false) };
}

test("once the server is known to be silent, a write fails after one short probe", async () => {
  const { write } = onDeadWifi();
  write();
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  const onOutcome = vi.fn();

  write().then(onOutcome);
  await vi.advanceTimersByTimeAsync(QUICK_PROBE_MS);

  expect(onOutcome).toHaveBeenCalledWith("unreachable");
});

test("a write goes through the moment that the server is back", async () => {
  const { write, restore } = onDeadWifi();
  write();
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  restore();

  expect(await write()).toBe("saved");
});

test("a request left hanging by an outage that is over does not put the phone offline", async () => {
  const { server, write, restore } = onDeadWifi();
  write();
  server.connection.setState({ isOnline: false });
  restore();
  await write();

  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(server.isOnline()).toBe(true);
});

describe("the phone's word on the network", () => {
  test("does not put the app offline while the server answers", async () => {
    const { server, restore, hearFromPhone } = onDeadWifi();
    restore();

    await hearFromPhone(false);

    expect(server.isOnline()).toBe(true);
  });

  test("does not put the app online while the server is silent", async () => {
    const { server, hearFromPhone } = onDeadWifi();
    server.connection.setState({ isOnline: false });

    await hearFromPhone(true);

    expect(server.isOnline()).toBe(false);
  });

  test("lets the app learn of an outage before a request times out", async () => {
    const { server, hearFromPhone } = onDeadWifi();

    await hearFromPhone(false);

    expect(server.isOnline()).toBe(false);
  });
});

test("a proxy's error page in place of a file fails like any other request", async () => {
  const request = async () => ({ status: 500, data: new TextEncoder().encode("<html>") });

  const download = createServerLink({ http: { request } }).send({ responseType: "arraybuffer" });

  await expect(download).rejects.toMatchObject({ status: 500, code: "server_fault" });
});
