import { escapeUTF8 } from "entities";

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value == null || value === false) return "";
  return escapeUTF8(String(value));
}

/** A template tag that escapes every value but another `html` result, so users' text stays text. */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((source, next, index) => source + render(values[index - 1]) + next));
