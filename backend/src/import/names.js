import { foldForSearch } from "@chalkbell/shared/text.js";

/** Equal for two spellings that differ only in case, accents, spaces or punctuation. */
export const spellingKey = (text) => foldForSearch(text).replace(/[^\p{L}\p{N}]/gu, "");

/** The number that "9/A", "9. Sınıf" or "Year 9" leads with, or undefined. */
export function leadingNumber(text) {
  const match = /^(?:(?:grade|year|class|form) ?)?(\d+)/i.exec(text.normalize("NFKC"));
  return match ? Number(match[1]) : undefined;
}
