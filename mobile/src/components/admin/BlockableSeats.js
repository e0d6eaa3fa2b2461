import { seatKey } from "@chalkbell/shared/rooms.js";
import { difference, range, union } from "es-toolkit";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette } from "../../theme/index.js";
import { Labelled } from "../fields/Labelled.js";
import { Glyph } from "../Glyph.js";
import { RoomGrid } from "../seating/RoomGrid.js";
import { Segments } from "../Segments.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

// The seats that one tap reaches. A hall's aisle is a whole row or column.
const TAP_REACHES = {
  seat: (_room, seat) => [seat],
  row: (room, { row }) => range(1, room.cols + 1).map((col) => ({ row, col })),
  column: (room, { col }) => range(1, room.rows + 1).map((row) => ({ row, col })),
};

/** The room's grid. A tap blocks or frees seats, and `onChange` gets all that are then blocked. */
export function BlockableSeats({ room, onChange }) {
  const { say } = useWording();
  const [reach, setReach] = useState("seat");
  const blocked = new Set(room.blockedSeats);

  function toggle(seat) {
    const keys = TAP_REACHES[reach](room, seat).map(seatKey);
    const combine = blocked.has(seatKey(seat)) ? difference : union;
    onChange(combine(room.blockedSeats, keys));
  }

  function renderSeat(seat) {
    const isBlocked = blocked.has(seatKey(seat));
    return (
      <Tappable
        aria-label={say(isBlocked ? "admin.rooms.blockedSeat" : "admin.rooms.seat", seat)}
        onPress={() => toggle(seat)}
        style={[styles.seat, isBlocked && styles.blocked]}
      >
        {isBlocked ? (
          <Glyph name="close" size={18} />
        ) : (
          <Type variant="small" color={kinds.rooms.figure} maxFontSizeMultiplier={1.1}>
            {seatKey(seat)}
          </Type>
        )}
      </Tappable>
    );
  }

  return (
    <>
      <Labelled label={say("admin.rooms.tapToBlock")}>
        <Segments
          choices={Object.keys(TAP_REACHES).map((value) => ({
            value,
            label: say(`admin.rooms.reach.${value}`),
          }))}
          value={reach}
          onChange={setReach}
        />
      </Labelled>
      <RoomGrid room={room} renderSeat={renderSeat} />
    </>
  );
}

const styles = StyleSheet.create({
  seat: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: kinds.rooms.line,
    borderRadius: 10,
    backgroundColor: kinds.rooms.tint,
  },
  blocked: { borderColor: palette.hairline, backgroundColor: palette.hairline },
});
