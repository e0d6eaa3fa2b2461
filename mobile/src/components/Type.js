import { Text } from "react-native";
import { typeScale } from "../theme/index.js";

export const MAX_TEXT_SCALE = 1.6;

/** All text. `variant` is a key of the theme's typeScale. */
export function Type({ variant = "body", color, centered, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
