import { Refusal } from "@chalkbell/shared/errors/index.js";
import { id } from "@chalkbell/shared/schemas/fields.js";
import { Router } from "express";

/** A router on which a malformed `:id` is simply not found. */
export function apiRouter() {
  return Router().param("id", (req, _res, next, value) => {
    const parsed = id.safeParse(value);
    if (!parsed.success) throw new Refusal("not_found");
    req.params.id = parsed.data;
    next();
  });
}
