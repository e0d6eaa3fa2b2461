import { seatKey } from "@chalkbell/shared/rooms.js";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { linesInView, measureRoom, SEAT_GAP, seatFrame } from "../../services/room-layout.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { EdgeCard } from "../Cards.js";
import { Type } from "../Type.js";

const PADDING = 8;
const MOST_WHOLE_ROWS = 9;

/**
 * A room's seats under the "Board" bar, as a card the width of a Scroller. `renderSeat({ row, col })`
 * fills one seat's box. A large room scrolls inside the card, and draws only the seats in view.
 */
export function RoomGrid({ room, renderSeat, seatSize = sizes.touch }) {
  const { say } = useWording();
  const screen = useWindowDimensions();
  const [rowsPassed, setRowsPassed] = useState(0);
  const [colsPassed, setColsPassed] = useState(0);

  const width = screen.width - 2 * (sizes.gutter + PADDING + 1);
  const layout = measureRoom(room, width, seatSize);
  const { stepX, stepY } = layout;
  const floor = { width: room.cols * stepX - SEAT_GAP, height: room.rows * stepY - SEAT_GAP };
  const height =
    room.rows > MOST_WHOLE_ROWS ? Math.min(floor.height, screen.height / 2) : floor.height;

  const rows = linesInView({ count: room.rows, passed: rowsPassed, step: stepY, length: height });
  const cols = linesInView({ count: room.cols, passed: colsPassed, step: stepX, length: width });
  const seats = rows.flatMap((row) => cols.map((col) => ({ row, col })));

  return (
    <EdgeCard style={styles.card}>
      <View style={styles.board}>
        <Type variant="tag" color={palette.onDark} centered>
          {say("seating.board")}
        </Type>
      </View>
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={floor.height > height}
        style={{ height }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setRowsPassed(Math.floor(nativeEvent.contentOffset.y / stepY))
        }
      >
        <ScrollView
          horizontal
          scrollEnabled={layout.isWide}
          contentContainerStyle={styles.centred}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setColsPassed(Math.floor(nativeEvent.contentOffset.x / stepX))
          }
        >
          <View style={floor}>
            {seats.map((seat) => (
              <View key={seatKey(seat)} style={[styles.seat, seatFrame(layout, seat)]}>
                {renderSeat(seat)}
              </View>
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING },
  board: {
    alignSelf: "center",
    width: "52%",
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: kinds.neutral.figure,
  },
  centred: { flexGrow: 1, justifyContent: "center" },
  seat: { position: "absolute" },
});
