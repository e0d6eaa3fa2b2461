import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePhone } from "../../hooks/runtime.js";
import { seatAtPoint, seatFrame } from "../../services/room-layout.js";
import { palette } from "../../theme/index.js";
import { HOLD_MS, SEAT_RADIUS } from "./Seat.js";

/**
 * Hold and drag on a room's floor. One gesture serves every seat, and what moves is a copy from
 * `renderLifted(seat)` on the UI thread, so no seat is drawn again until `onDrop(from, to)`.
 * `renderLifted` gives nothing for a seat with nobody to lift. A hold that ends where it began was
 * a slow tap, and goes to `onTap(seat)`.
 */
export function SeatDragging({ layout, offsetX, offsetY, renderLifted, onDrop, onTap, children }) {
  const { haptics } = usePhone();
  const [lifted, setLifted] = useState(null);
  const origin = useSharedValue(null);
  const finger = useSharedValue({ x: 0, y: 0 });

  function lift(seat) {
    if (!seat || !renderLifted(seat)) return;
    haptics.tick();
    setLifted(seat);
  }

  function release(from, to) {
    setLifted(null);
    if (!from || !to) return;
    if (from.row === to.row && from.col === to.col) onTap(from);
    else if (renderLifted(from)) onDrop(from, to);
  }

  const seatUnder = (point) => {
    "worklet";
    return seatAtPoint(layout, { x: offsetX.value, y: offsetY.value }, point);
  };

  const drag = Gesture.Pan()
    .withTestId("seat-drag")
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x, y }) => {
      finger.value = { x, y };
      origin.value = seatUnder({ x, y });
      scheduleOnRN(lift, origin.value);
    })
    .onUpdate(({ x, y }) => {
      finger.value = { x, y };
    })
    .onEnd((_event, isFinished) => {
      scheduleOnRN(release, origin.value, isFinished ? seatUnder(finger.value) : null);
    });

  const overTarget = useAnimatedStyle(() => {
    const target = seatUnder(finger.value);
    if (!target) return { opacity: 0 };
    const { left, top } = seatFrame(layout, target);
    return { opacity: 1, transform: [{ translateX: left }, { translateY: top }] };
  });

  // It rides above the fingertip, which would otherwise hide the name.
  const atFinger = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.value.x - layout.x.size / 2 },
      { translateY: Math.max(finger.value.y - layout.y.size, offsetY.value) },
      { scale: 1.1 },
    ],
  }));

  const firstSeat = seatFrame(layout, { row: 1, col: 1 });
  return (
    <GestureDetector gesture={drag}>
      <View>
        {children}
        {lifted && (
          <View aria-hidden style={styles.layer}>
            <View style={[styles.vacated, seatFrame(layout, lifted)]} />
            <Animated.View style={[styles.target, firstSeat, overTarget]} />
            <Animated.View style={[styles.lifted, firstSeat, atFinger]}>
              {renderLifted(lifted)}
            </Animated.View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const box = { position: "absolute", borderRadius: SEAT_RADIUS };

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  vacated: { ...box, opacity: 0.8, backgroundColor: palette.surface },
  target: { ...box, borderWidth: 2, borderColor: palette.brand },
  lifted: { ...box, boxShadow: `0 6px 14px ${palette.scrim}` },
});
