import { Refusal, wordError } from "../errors/index.js";

const MAX_PROBLEMS_SHOWN = 10;
const TOO_SMALL = { string: "field_too_short", array: "field_too_few" };
const TOO_BIG = { string: "field_too_long", array: "field_too_many" };
const WRONG_TYPE = { int: "field_not_whole", number: "field_not_a_number" };

/** The catalogue's error for one of zod's issues. */
function errorFor(issue) {
  if (issue.input == null || issue.input === "") return { code: "field_required" };
  switch (issue.code) {
    case "custom":
      return issue.params ?? { code: "field_invalid" };
    case "too_small":
      return {
        code: TOO_SMALL[issue.origin] ?? "field_too_low",
        details: { limit: issue.minimum },
      };
    case "too_big":
      return { code: TOO_BIG[issue.origin] ?? "field_too_high", details: { limit: issue.maximum } };
    default:
      return { code: WRONG_TYPE[issue.expected] ?? "field_invalid" };
  }
}

/** Parse options that make zod word its issues from the catalogue. */
export const wordedIn = (language) => ({ error: (issue) => wordError(errorFor(issue), language) });

export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input, wordedIn("en"));
  if (result.success) return result.data;

  const fields = result.error.issues
    .slice(0, MAX_PROBLEMS_SHOWN)
    .map(({ path, message }) => ({ path: path.join("."), message }));
  throw new Refusal("invalid", { fields });
}
