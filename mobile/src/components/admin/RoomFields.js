import { isInsideRoom, roomCapacity } from "@chalkbell/shared/rooms.js";
import { roomSeriesSchema, seriesNames } from "@chalkbell/shared/schemas/room-series.js";
import { useController, useWatch } from "react-hook-form";
import { z } from "zod";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { NumberEntry, TextEntry } from "../fields/TextEntry.js";
import { GroupHeading, Type } from "../Type.js";
import { BlockableSeats } from "./BlockableSeats.js";

const { shape } = roomSeriesSchema;
const namingSchema = z.object({ name: shape.name, count: shape.count.min(2) });
const sizeSchema = z.object({ rows: shape.rows, cols: shape.cols });

const withSeatsInside = (room) => ({
  ...room,
  blockedSeats: room.blockedSeats.filter((key) => isInsideRoom(room, key)),
});

/** Blocked seats outside the room are dropped only on saving, since typing 12 passes through 1. */
export const droppingSeatsOutside = (schema) => z.preprocess(withSeatsInside, schema);

export function RoomNameEntry() {
  const { say } = useWording();
  return <TextEntry name="name" label={say("admin.name")} autoCorrect={false} />;
}

export function RoomSeriesFields() {
  const { say } = useWording();
  const { data: series } = namingSchema.safeParse(useWatch());
  const names = series && seriesNames(series);

  return (
    <>
      <EqualColumns>
        <RoomNameEntry />
        <NumberEntry name="count" label={say("admin.rooms.howMany")} />
      </EqualColumns>
      <Type variant="second">
        {names
          ? say("admin.rooms.series", { count: names.length, first: names[0], last: names.at(-1) })
          : say("admin.rooms.seriesHint")}
      </Type>
    </>
  );
}

export function RoomLayoutFields() {
  const { say } = useWording();
  const [rows, cols] = useWatch({ name: ["rows", "cols"] });
  const { value: blockedSeats, onChange } = useController({ name: "blockedSeats" }).field;
  const room = withSeatsInside({ rows, cols, blockedSeats });

  return (
    <>
      <EqualColumns>
        <NumberEntry name="rows" label={say("admin.rooms.rows")} />
        <NumberEntry name="cols" label={say("admin.rooms.cols")} />
      </EqualColumns>
      {sizeSchema.safeParse(room).success && (
        <>
          <GroupHeading>
            {[
              say("common.seatCount", { count: roomCapacity(room) }),
              say("admin.rooms.blockedCount", { count: room.blockedSeats.length }),
            ].join(" · ")}
          </GroupHeading>
          <BlockableSeats room={room} onChange={onChange} />
        </>
      )}
    </>
  );
}
