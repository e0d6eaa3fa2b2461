import { Refusal } from "@chalkbell/shared/errors/index.js";

/** Express and its body parsers mark the request's own faults with a 4xx status. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) {
    return new Refusal("too_large", { megabytes: Number((error.limit / 2 ** 20).toFixed(1)) });
  }
  if (error.status >= 400 && error.status < 500) return new Refusal("unreadable_request");
  log.error(error.stack);
  return new Refusal("server_fault");
}

export const replyToError = (log) => (error, _req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, code, message, details } = asRefusal(error, log);
  // The route may already have announced HTML.
  return res.status(status).type("json").json({ code, message, details });
};
