import { createHash, createPublicKey } from "node:crypto";
import { once } from "node:events";
import https from "node:https";
import selfsigned from "selfsigned";
import { onTestFinished } from "vitest";
import { getPairing, pairBoard } from "../../src/pairing.js";
import { connectPinned as connect } from "../../src/pinned-tls.js";
import { openState } from "../../src/state.js";
import { KEYPAD, SILENT_LOG, temporaryFolder } from "./lone-board.js";

const sha256 = (data) => createHash("sha256").update(data).digest("base64");
export const OTHER_PIN = sha256("another key");

/** A TLS server with a self-signed certificate, which gives every request its `reply`. */
export async function tlsServer() {
  const pems = await selfsigned.generate(null, { keyType: "ec", algorithm: "sha256" });
  const site = {
    pin: sha256(createPublicKey(pems.public).export({ type: "spki", format: "der" })),
    reply: { status: 201, body: { credential: "secret", name: "Front board", roomName: "A101" } },
    bytesHeard: 0,
  };
  const server = https.createServer({ key: pems.private, cert: pems.cert }, (_req, res) => {
    res.writeHead(site.reply.status).end(JSON.stringify(site.reply.body));
  });
  server.on("secureConnection", (socket) =>
    socket.on("data", ({ length }) => (site.bytesHeard += length)),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  site.url = `https://127.0.0.1:${server.address().port}`;
  site.close = () => once(server.close(), "close");
  return site;
}

export async function pairWith(site, pins) {
  const stateDir = await temporaryFolder();
  await pairBoard({ connect, server: site.url, pins, code: "CODE", stateDir });
  return stateDir;
}

/** The state folder of a board that is paired with the site, and was locked when it last ran. */
export async function lockedBoardOf(site) {
  const stateDir = await pairWith(site, [site.pin]);
  const { state, save } = await openState(stateDir, SILENT_LOG);
  const setup = { rules: [], exams: [], keypad: KEYPAD };
  Object.assign(state, { pairingId: (await getPairing(stateDir)).id, wantsLock: true, setup });
  await save();
  return stateDir;
}
