import { MINUTE_MS } from "@chalkbell/shared/time.js";

const SWEEP_MS = 60 * MINUTE_MS;

export async function clearExpired({ database, now }) {
  await database.signIns.removeExpired(now());
  await database.authorizationCodes.removeExpired(now());
  await database.agents.clearExpiredCodes(now());
  await database.rateCounts.removeExpired(now());
}

/** Clears what has expired, now and every hour. Gives the function that stops it. */
export async function startSweeping(parts) {
  const sweep = () => clearExpired(parts).catch((error) => parts.log.error(error.stack));
  await sweep();
  const timer = setInterval(sweep, SWEEP_MS);
  return () => clearInterval(timer);
}
