import { setTimeout as sleep } from "node:timers/promises";
import { takes } from "@chalkbell/backend/middleware/takes.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import express from "express";
import { z } from "zod";

const FAILURES = {
  401: "not_signed_in",
  403: "not_permitted",
  409: "stale_version",
  500: "server_fault",
};

const faultSchema = z.strictObject({
  delayMs: z.int().min(0).max(600_000).default(0),
  status: z.literal(Object.keys(FAILURES).map(Number)).optional(),
  offline: z.boolean().default(false),
  // The request takes effect, and its reply never arrives.
  loseReplies: z.boolean().default(false),
  // These three narrow which requests are hit: by the start of the path, by method, and in number.
  path: z.string().default("/"),
  method: z.string().optional(),
  times: z.int().min(0).default(Number.MAX_SAFE_INTEGER),
});

/** Middleware that delays, fails or drops requests, as set by `set` or by PUT /dev/faults. */
export function createFaults() {
  let fault;
  const set = (settings = {}) => {
    fault = faultSchema.parse(settings);
  };
  set();

  async function strike(req, res, next) {
    const { delayMs, status, offline, loseReplies, path, method = req.method } = fault;
    if (!req.path.startsWith(path) || req.method !== method || fault.times === 0) return next();
    fault.times -= 1;

    if (delayMs > 0) await sleep(delayMs);
    if (offline) return req.socket.destroy();
    if (status) throw new Refusal(FAILURES[status]);
    if (loseReplies) res.write = res.end = () => req.socket.destroy();
    return next();
  }

  const router = express
    .Router()
    .put("/dev/faults", express.json(), takes({ body: faultSchema }), (req, res) => {
      set(req.input.body);
      res.json(fault);
    })
    .use(strike);

  return { set, router };
}
