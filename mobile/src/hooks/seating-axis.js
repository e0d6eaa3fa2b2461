import { useEffect, useEffectEvent, useState } from "react";
import { useAnimatedRef, useScrollOffset } from "react-native-reanimated";
import { linesInView, offsetToCentre } from "../services/room-layout.js";

const LINE_OF = { x: "col", y: "row" };

/**
 * Scrolls a room along "x" or "y". Gives the `lines` to draw, the `offset` as a shared value, and
 * the `scroller` props of an Animated.ScrollView. Each new `focus` seat is brought into view.
 */
export function useRoomAxis(layout, direction, focus) {
  const axis = layout[direction];
  const ref = useAnimatedRef();
  const offset = useScrollOffset(ref);
  const [passed, setPassed] = useState(0);

  function reveal() {
    if (!focus) return;
    const distance = offsetToCentre(axis, focus[LINE_OF[direction]]);
    ref.current.scrollTo({ [direction]: distance, animated: false });
    setPassed(Math.floor(distance / axis.step));
  }

  const onNewFocus = useEffectEvent(reveal);
  useEffect(() => onNewFocus(), [focus]);

  return {
    offset,
    lines: linesInView(axis, passed),
    scroller: {
      ref,
      bounces: false,
      nestedScrollEnabled: true,
      scrollEnabled: axis.length > axis.shown,
      keyboardShouldPersistTaps: "handled",
      // A room that has only just been opened cannot scroll until it is laid out.
      onContentSizeChange: reveal,
      onScroll: ({ nativeEvent }) =>
        setPassed(Math.floor(nativeEvent.contentOffset[direction] / axis.step)),
    },
  };
}
