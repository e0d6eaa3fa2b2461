export const UNLOCK_CODE_LENGTH = 8;
export const UNLOCK_CODE_KINDS = ["app", "printed"];
export const PRINTED_CODES_PER_BOARD = 5;

/**
 * A board's codes are numbered, so that it and the server can each work them out alone.
 * `sign(text)` gives the hexadecimal HMAC of the text under that board's key.
 */
export function unlockCode(sign, { kind, serial }) {
  const number = Number.parseInt(sign(`${kind} ${serial}`).slice(0, 12), 16);
  return String(number % 10 ** UNLOCK_CODE_LENGTH).padStart(UNLOCK_CODE_LENGTH, "0");
}

/** "1234 5678" */
export const spacedCode = (code) => code.match(/\d{1,4}/g).join(" ");
