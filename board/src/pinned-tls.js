import { createHash } from "node:crypto";
import https from "node:https";
import tls from "node:tls";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { openConnection } from "./connection.js";

const HANDSHAKE_MS = 10_000;

/** The base64 SHA-256 of an X509Certificate's public key. */
export const pinOf = ({ publicKey }) =>
  createHash("sha256")
    .update(publicKey.export({ type: "spki", format: "der" }))
    .digest("base64");

/** Hands a socket to a request only after checking its key, so nothing is sent to another server. */
class PinnedAgent extends https.Agent {
  constructor(pins) {
    super({ keepAlive: true });
    this.pins = pins;
  }

  createConnection({ host, port, servername }, done) {
    // The pin is the whole test, so a self-signed certificate works, as does a board whose clock is
    // years out. No chain is verified, which is why only the server's own key can count.
    const socket = tls.connect({ host, port, servername, rejectUnauthorized: false });
    socket.setNoDelay();
    socket.setTimeout(HANDSHAKE_MS);
    const giveUp = () => socket.destroy(new Error("the connection timed out"));
    socket.once("timeout", giveUp).once("error", done);

    socket.once("secureConnect", () => {
      const pin = pinOf(socket.getPeerX509Certificate());
      if (this.pins.includes(pin)) {
        done(null, socket.setTimeout(0).off("timeout", giveUp).off("error", done));
      } else {
        socket.destroy(new Refusal("server_key_not_pinned", { pin }));
      }
    });
  }
}

/** Node refuses an http:// address on this agent, so there is no way round the pins. */
export const connectPinned = (pairing) => openConnection(pairing, new PinnedAgent(pairing.pins));
