import { NEW_ROOM_LAYOUT } from "@chalkbell/shared/schemas/imports.js";
import { roomSeriesSchema } from "@chalkbell/shared/schemas/room-series.js";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import {
  droppingSeatsOutside,
  RoomLayoutFields,
  RoomSeriesFields,
} from "../../../../src/components/admin/RoomFields.js";
import { createRoomSeries } from "../../../../src/hooks/admin.js";

const BLANK = { name: "", count: 1, ...NEW_ROOM_LAYOUT, blockedSeats: [] };

const formSchema = droppingSeatsOutside(roomSeriesSchema);

export default function NewRoomScreen() {
  return (
    <NewRecord records="rooms" schema={formSchema} blank={BLANK} create={createRoomSeries}>
      <RoomSeriesFields />
      <RoomLayoutFields />
    </NewRecord>
  );
}
