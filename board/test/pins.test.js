import { expect, test } from "vitest";
import { getPairing, replacePins } from "../src/pairing.js";
import { connectPinned as connect } from "../src/pinned-tls.js";
import { OTHER_PIN, pairWith, tlsServer } from "./support/tls-server.js";

test("a self-signed server is trusted when any one pin is its key", async () => {
  const site = await tlsServer();

  const stateDir = await pairWith(site, [OTHER_PIN, site.pin]);

  expect((await getPairing(stateDir)).credential).toBe("secret");
  expect(site.bytesHeard).toBeGreaterThan(0);
});

test("a server with a wrong key is refused, and is sent nothing", async () => {
  const site = await tlsServer();
  const connection = connect({ server: site.url, pins: [OTHER_PIN], credential: "secret" });

  await expect(connection.poll()).rejects.toMatchObject({ code: "server_key_not_pinned" });

  await site.close();
  expect(site.bytesHeard).toBe(0);
});

test("a pinned connection cannot be used for plain HTTP", async () => {
  const site = await tlsServer();
  const connection = connect({ server: site.url.replace("https", "http"), pins: [site.pin] });

  await expect(connection.poll()).rejects.toThrow('Protocol "http:" not supported');
});

test("pins can be replaced without pairing again", async () => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);
  const pins = [site.pin, OTHER_PIN];

  await replacePins({ connect, pins, stateDir });

  expect(await getPairing(stateDir)).toMatchObject({ pins, credential: "secret" });
});

test("pins that would strand the board are not stored", async () => {
  const site = await tlsServer();
  const stateDir = await pairWith(site, [site.pin]);

  await expect(replacePins({ connect, pins: [OTHER_PIN], stateDir })).rejects.toThrow();

  expect((await getPairing(stateDir)).pins).toEqual([site.pin]);
});
