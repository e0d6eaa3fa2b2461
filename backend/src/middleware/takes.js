import { parseOrRefuse } from "@chalkbell/shared/schemas/problems.js";

/**
 * Parses `{ query }`, `{ body }` or both with their schemas, into `req.input.query` and
 * `req.input.body`. The OpenAPI document is generated from the same schemas.
 */
export function takes(schemas) {
  function parse(req, _res, next) {
    req.input = {
      query: schemas.query && parseOrRefuse(schemas.query, req.query),
      body: schemas.body && parseOrRefuse(schemas.body, req.body ?? {}),
    };
    next();
  }
  return Object.assign(parse, { schemas });
}
