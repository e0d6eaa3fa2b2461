import truncate from "es-toolkit/compat/truncate";

/** An outcome can run to a page. Where a tap leads to all of it, a list shows only this much. */
export const openingWords = (text) =>
  truncate(text, { length: 200, separator: " ", omission: "…" });
