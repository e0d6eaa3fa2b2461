import { isTimeZone, MINUTE_MS, offsetIn } from "../time.js";

const PRESENCE_MS = 2 * MINUTE_MS;
const CLOCK_TOLERANCE_SECONDS = 60;

/** "online", "locked", "off" or "offline". `state` is what the board last said, if anything. */
export function deviceState({ state, lastSeen }, now) {
  if (state === "off") return "off";
  return state && now - new Date(lastSeen) <= PRESENCE_MS ? state : "offline";
}

export const isReachable = ({ state }) => state === "online" || state === "locked";

/** Why the board's rules would run at the wrong time: any of "clock" and "zone". */
export function clockWarnings({ clockSkewSeconds, timeZone }, institution, now) {
  // Zones are compared by offset, since one zone can go by several names.
  const zonesDiffer =
    timeZone !== institution.timeZone &&
    (!isTimeZone(timeZone) || offsetIn(now, timeZone) !== offsetIn(now, institution.timeZone));
  return [
    Math.abs(clockSkewSeconds) > CLOCK_TOLERANCE_SECONDS && "clock",
    zonesDiffer && "zone",
  ].filter(Boolean);
}
