import { createContext, use } from "react";
import { Text } from "react-native";
import { typeScale } from "../theme/index.js";

export const MAX_TEXT_SCALE = 1.6;

/** For text that cannot scroll out of the way, or that has half a screen's width or less. */
export const TIGHT_TEXT_SCALE = 1.25;

/** How far the phone's text size may enlarge the Type inside. */
export const TextScaleContext = createContext(MAX_TEXT_SCALE);

/** All text. `variant` is a key of the theme's typeScale. */
export function Type({ variant = "body", color, centered, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={use(TextScaleContext)}
      // Unlike View, a phone's Text ignores aria-live.
      accessibilityLiveRegion={props["aria-live"]}
      style={[typeScale[variant], color && { color }, centered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}

/** The small heading above a group of cards. */
export function GroupHeading({ children }) {
  return (
    <Type variant="label" role="heading" style={{ marginTop: 6 }}>
      {children}
    </Type>
  );
}
