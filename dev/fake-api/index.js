import { createApp } from "@chalkbell/backend/app.js";
import { replyToError } from "@chalkbell/backend/middleware/reply-to-error.js";
import express from "express";
import { openMemoryDatabase } from "../memory-store/index.js";
import { startLocalBackend } from "../support/local-backend.js";
import { createFaults } from "./faults.js";

/** The real routes and services, behind the faults. */
export const faultyApp = (parts, faults = createFaults()) =>
  express().use(faults.router, replyToError(parts.log), createApp(parts));

/** An empty fake API on a free loopback port, for tests. `requests` logs what reaches it. */
export async function startFakeApi(standIns) {
  const faults = createFaults();
  const requests = [];

  function record(req, _res, next) {
    requests.push(`${req.method} ${req.path}`);
    next();
  }

  const backend = await startLocalBackend(
    { database: openMemoryDatabase(), ...standIns },
    (parts) => express().use(record, faultyApp(parts, faults)),
  );
  return { ...backend, setFault: faults.set, requests };
}
