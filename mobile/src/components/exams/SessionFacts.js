import { sessionHours } from "@chalkbell/shared/sessions.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { dateIn } from "@chalkbell/shared/time.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dutyRoomId } from "../../services/duties.js";
import { EdgeCard, DetailLine } from "../Cards.js";

export function SessionFacts({ session }) {
  const { timeZone } = useSignedIn().institution;
  const { say, day } = useWording();
  const roomName = useNames("/rooms");
  const className = useNames("/classes");
  const staffName = useNames("/users");
  const listed = (ids, nameOf) =>
    ids.map(nameOf).sort(compareNames).join(", ") || say("common.none");

  function supervisorAndRoom(id) {
    const roomId = dutyRoomId(session, { id });
    return roomId ? `${roomName(roomId)} · ${staffName(id)}` : staffName(id);
  }
  const supervisors = session.supervisorIds.map(supervisorAndRoom).sort(compareNames);

  return (
    <EdgeCard>
      <DetailLine icon="time-outline" label={say("exams.when")}>
        {`${day(dateIn(session.start, timeZone))}, ${sessionHours(session, timeZone)}`}
      </DetailLine>
      <DetailLine icon="school-outline" label={say("common.classes")}>
        {listed(session.classIds, className)}
      </DetailLine>
      <DetailLine icon="business-outline" label={say("common.rooms")}>
        {listed(session.roomIds, roomName)}
      </DetailLine>
      <DetailLine icon="eye-outline" label={say("exams.supervisors")}>
        {supervisors.join("\n") || say("common.none")}
      </DetailLine>
      <DetailLine icon="create-outline" label={say("exams.markers")}>
        {listed(session.markerIds, staffName)}
      </DetailLine>
    </EdgeCard>
  );
}
