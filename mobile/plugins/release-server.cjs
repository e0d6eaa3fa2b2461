const { isIP } = require("node:net");

const SPKI_SHA256 = /^[A-Za-z0-9+/]{43}=$/;

/** The host and pins that a release talks to. Throws unless both are fit for one. */
function releaseServer({ apiUrl, apiPins = "" }) {
  const { protocol, hostname } = new URL(apiUrl);
  if (protocol !== "https:") throw new Error(`A release needs an https API_URL, not ${apiUrl}.`);
  // iOS applies no pins to a bare address.
  if (isIP(hostname.replace(/[[\]]/g, "")))
    throw new Error("A release needs a host name in API_URL.");

  const pins = [...new Set(apiPins.split(",").map((pin) => pin.trim()))];
  if (pins.length < 2 || !pins.every((pin) => SPKI_SHA256.test(pin))) {
    throw new Error(
      "A release needs two different pins in API_PINS, separated by a comma: the base64 SHA-256 of the server's public key, and of a spare key.",
    );
  }
  return { hostname, pins };
}

module.exports = { releaseServer };
