import { seatKey } from "@chalkbell/shared/rooms.js";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useRoomAxis } from "../../hooks/seating-axis.js";
import { useWording } from "../../hooks/wording.js";
import { measureRoom, seatFrame } from "../../services/room-layout.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { EdgeCard } from "../Cards.js";
import { Type } from "../Type.js";
import { ColumnRuler, RowRuler } from "./RoomRulers.js";
import { SeatDragging } from "./SeatDragging.js";

const PADDING = 8;
const BORDER = 1;
// A deep room leaves this much of the screen for the header, the pills and the buttons.
const HEIGHT_AROUND = 390;
const LEAST_HEIGHT = 260;

// Memoised, so that scrolling draws only the seats that come into view.
const SeatBox = memo(function SeatBox({ row, col, renderSeat, ...frame }) {
  return <View style={[styles.seat, frame]}>{renderSeat({ row, col })}</View>;
});

/**
 * A room's seats under the "Board" bar, as a card the width of a Scroller. `renderSeat({ row, col })`
 * fills one seat's box. A large room scrolls inside the card, to the `focus` seat if there is one,
 * and draws only the seats in view. `dragging` is SeatDragging's props.
 */
export function RoomGrid({ room, renderSeat, seatSize = sizes.touch, focus, dragging }) {
  const { say } = useWording();
  const { width, height } = useWindowDimensions();
  const space = {
    width: width - 2 * (sizes.gutter + BORDER + PADDING),
    height: Math.max(LEAST_HEIGHT, height - HEIGHT_AROUND),
  };
  const layout = measureRoom(room, space, seatSize);
  const across = useRoomAxis(layout, "x", focus);
  const down = useRoomAxis(layout, "y", focus);

  const seats = down.lines.flatMap((row) => across.lines.map((col) => ({ row, col })));
  const floor = (
    <View style={{ width: layout.x.length, height: layout.y.length }}>
      {seats.map((seat) => (
        <SeatBox
          key={seatKey(seat)}
          {...seat}
          {...seatFrame(layout, seat)}
          renderSeat={renderSeat}
        />
      ))}
    </View>
  );

  return (
    <EdgeCard style={styles.card}>
      <View style={styles.board}>
        <Type variant="tag" color={palette.onDark} centered>
          {say("seating.board")}
        </Type>
      </View>
      <View>
        {layout.hasRulers && (
          <ColumnRuler axis={layout.x} lines={across.lines} offset={across.offset} />
        )}
        <Animated.ScrollView
          {...down.scroller}
          style={{ height: layout.y.shown }}
          contentContainerStyle={styles.rulerAndSeats}
        >
          {layout.hasRulers && <RowRuler axis={layout.y} lines={down.lines} />}
          <Animated.ScrollView horizontal {...across.scroller} style={{ width: layout.x.shown }}>
            {dragging ? (
              <SeatDragging
                layout={layout}
                offsetX={across.offset}
                offsetY={down.offset}
                {...dragging}
              >
                {floor}
              </SeatDragging>
            ) : (
              floor
            )}
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: PADDING, borderWidth: BORDER },
  board: {
    width: "52%",
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: kinds.neutral.figure,
  },
  rulerAndSeats: { flexDirection: "row" },
  seat: { position: "absolute" },
});
