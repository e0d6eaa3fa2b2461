import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** React Query polls only while the app is in front, and cannot tell that by itself on a phone. */
export function reportForeground() {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    subscription.remove();
    // Android may take the app down in the background, and mount it again in front.
    focusManager.setFocused(undefined);
  };
}
