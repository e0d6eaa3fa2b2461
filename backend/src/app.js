import { Refusal } from "@chalkbell/shared/errors/index.js";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import morgan from "morgan";
import { identify } from "./middleware/identify.js";
import { replyToError } from "./middleware/reply-to-error.js";
import { replyAsOAuth } from "./routes/accounts/token.routes.js";
import { createRoutes } from "./routes/index.js";

// The seating plan of 20,000 students is the largest request.
const MAX_JSON = "4mb";

const compress = compression({ level: 1 });

// No other open route is compressed. The size of a compressed reply can give away a ticket or token
// that stands beside echoed input, and each waiting board would hold more memory.
const OPEN_PAGES = ["/oauth/authorize", "/api/openapi.json"];

const securityHeaders = helmet({
  // The default form-action would block the sign-in form's redirect to the app.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'unsafe-inline'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  // A sign-in pop-up must be able to report back to the page that opened it.
  crossOriginOpenerPolicy: false,
});

// A district's boards would bury everything else, at hundreds of lines a second.
const isAnsweredBoard = (req, res) => Boolean(req.board) && res.statusCode < 400;

// The query is left out, since it can hold a searched name.
const requestLog = (log) =>
  morgan(
    (tokens, req, res) =>
      `${req.method} ${req.originalUrl.split("?")[0]} ${tokens.status(req, res) ?? "-"} ${tokens["response-time"](req, res) ?? "-"} ms`,
    { skip: isAnsweredBoard, stream: { write: (line) => log.info(line.trimEnd()) } },
  );

function neverCache(_req, res, next) {
  res.set("Cache-Control", "no-store");
  next();
}

function noSuchRoute() {
  throw new Refusal("not_found");
}

/**
 * The whole backend, on the outside `parts` that it is handed:
 * `{ database, settings, workers, now, newSeed, log, stopping }`.
 * `stopping` is an AbortSignal that fires when the server starts to shut down.
 */
export function createApp(parts) {
  const routes = createRoutes(parts);

  return express()
    .set("trust proxy", parts.settings.trustProxy)
    .set("etag", false)
    .use(requestLog(parts.log), securityHeaders, neverCache)
    .get(OPEN_PAGES, compress)
    .use("/oauth", express.urlencoded(), routes.oauth, replyAsOAuth(parts.log))
    .use("/api", routes.open)
    .use("/api", compress, identify(parts), express.json({ limit: MAX_JSON }), routes.signedIn)
    .use(noSuchRoute, replyToError(parts.log));
}
