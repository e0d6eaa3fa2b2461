import { takeWhile } from "es-toolkit";

/** "9A, 9B, 9C". A list of over `mostLetters` ends in "and 5 more", after a whole name. */
export function listOfNames(names, say, mostLetters) {
  const fits = (_name, index) =>
    index === 0 || names.slice(0, index + 1).join(", ").length <= mostLetters;
  const shown = takeWhile(names, fits);
  const more = names.length - shown.length;
  return more === 0 ? shown.join(", ") : say("common.andMore", { names: shown.join(", "), more });
}
