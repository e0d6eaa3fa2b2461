import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function RoomListScreen() {
  const { say } = useWording();
  return (
    <RecordList
      records="rooms"
      describe={({ name, capacity, rows, cols }) => ({
        title: name,
        subtitle: `${say("common.seatCount", { count: capacity })} · ${rows} × ${cols}`,
      })}
    />
  );
}
