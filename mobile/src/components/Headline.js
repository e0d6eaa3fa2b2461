import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

const LONGEST_IN_LARGE_TYPE = 30;

export const isLongHeadline = (text = "") => text.length > LONGEST_IN_LARGE_TYPE;

/** The title of a screen or panel. It does not scroll, so a long one is set smaller and never cut. */
export function Headline({ children }) {
  const size = isLongHeadline(children)
    ? { variant: "cardTitle", maxFontSizeMultiplier: 1.15 }
    : { variant: "title", maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <Type role="heading" {...size}>
      {children}
    </Type>
  );
}
