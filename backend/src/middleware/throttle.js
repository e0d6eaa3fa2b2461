import { Refusal } from "@chalkbell/shared/errors/index.js";
import { instantAfter, MINUTE_MS } from "@chalkbell/shared/time.js";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { digest } from "../auth/secrets.js";

export const byAddress = (req) => ipKeyGenerator(req.ip ?? "");

/**
 * Refuses more than `limit` requests with one `key(req)` in `minutes`. It counts in the database,
 * so the limit holds across backend processes.
 */
export function throttle({ database, now }, { name, limit, minutes, key, failuresOnly = false }) {
  const windowMs = minutes * MINUTE_MS;
  const { rateCounts } = database;

  return rateLimit({
    windowMs,
    limit,
    skipSuccessfulRequests: failuresOnly,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (req) => digest(`${name}:${key(req)}`),
    handler: (_req, _res, next) => next(new Refusal("too_many_requests")),
    store: {
      prefix: name,
      async increment(key) {
        const count = await rateCounts.add(key, {
          now: now(),
          resetsAt: instantAfter(now(), windowMs),
        });
        return { totalHits: count.hits, resetTime: new Date(count.resetsAt) };
      },
      // This runs after the reply. If it fails, one good request stays counted.
      decrement: (key) => rateCounts.takeBack(key).catch(() => {}),
      resetKey: rateCounts.remove,
    },
  });
}
