import { once } from "es-toolkit/function";

// Control characters other than white space, zero-width marks and halves of surrogate pairs.
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

/** Text of several lines as it is stored. */
export const tidyParagraphs = (text) => text.replace(UNPRINTABLE, "").normalize("NFC").trim();

/** One line of text as it is stored. */
export const tidyLine = (text) => tidyParagraphs(text).replace(/\s+/g, " ");

/** Drops case and accents, so that "isik" finds "IŞIK" on any keyboard. */
export const foldForSearch = (text) =>
  tidyLine(text).normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().replaceAll("ı", "i");

export const searchWords = (search) => foldForSearch(search).split(" ").filter(Boolean);

export function matchesSearch(text, search) {
  const folded = foldForSearch(text);
  return searchWords(search).every((word) => folded.includes(word));
}

/** Gives `find(search)` for a long list, whose texts are folded once, at the first search. */
export function finderFor(items, textOf) {
  const foldedTexts = once(() => items.map((item) => foldForSearch(textOf(item))));
  return (search) => {
    const words = searchWords(search);
    return items.filter((_, index) => words.every((word) => foldedTexts()[index].includes(word)));
  };
}

/**
 * Equal for two spellings of one class, room or subject: "9-A" and "9/a", "FİZİK" and "FIZIK".
 * A letter that stands alone keeps its dot or accent, since 10/I and 10/İ are different classes.
 */
export function nameKey(name) {
  const parts = tidyLine(name).match(/\p{L}+|\p{N}+|[+#]/gu) ?? [name];
  return parts
    .map((part) => (part.length === 1 ? part.toLocaleUpperCase("tr") : foldForSearch(part)))
    .join(" ");
}

/** Turkish alphabetical order, with 9/A before 10/A. The database sorts the same way. */
export const compareNames = new Intl.Collator("tr", { numeric: true }).compare;
