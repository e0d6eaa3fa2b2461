import { useNavigation, useRouter } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useFeedback } from "./feedback.js";
import { useWording } from "./wording.js";

/** Back, or home from a screen that a link opened. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}

export function useDiscardQuestion() {
  const { confirm } = useFeedback();
  const { say } = useWording();
  return () =>
    confirm({
      title: say("common.discardTitle"),
      message: say("common.discardMessage"),
      action: say("common.discard"),
      dismissal: say("common.keepEditing"),
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes with changes, by the header, a swipe or Android's back button.
 * Call the function that it gives just before leaving with the changes saved.
 */
export function useLeaveGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const userAgrees = useDiscardQuestion();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isReleased.current) {
      if (!(await userAgrees())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
