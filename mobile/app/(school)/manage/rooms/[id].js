import { roomSchema } from "@chalkbell/shared/schemas/school.js";
import { useLocalSearchParams } from "expo-router";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { RelatedLink } from "../../../../src/components/admin/RelatedLink.js";
import {
  droppingSeatsOutside,
  RoomLayoutFields,
  RoomNameEntry,
} from "../../../../src/components/admin/RoomFields.js";

const formSchema = droppingSeatsOutside(roomSchema);

export default function ChangeRoomScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ExistingRecord records="rooms" schema={formSchema}>
      <RoomNameEntry />
      <RoomLayoutFields />
      <RelatedLink records="lessons" href={`/manage/timetable?by=room&ownerId=${id}`} />
    </ExistingRecord>
  );
}
