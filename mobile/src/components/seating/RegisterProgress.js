import { countAttendance } from "@chalkbell/shared/seating.js";
import { useRouter } from "expo-router";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { registerGroups } from "../../services/seating-view.js";
import { EqualColumns } from "../Across.js";
import { Callout } from "../Callout.js";
import { FigureTile } from "../Cards.js";
import { PillStrip, TapPill } from "../Pills.js";
import { GroupHeading } from "../Type.js";
import { ATTENDANCE_LOOKS } from "./AttendanceTag.js";

/** The session's attendance so far, and the registers that are still to come, with whom to ask. */
export function RegisterProgress({ session, plan }) {
  const { say } = useWording();
  const router = useRouter();
  const staffName = useNames("/users");
  const counts = countAttendance(plan.students);
  const awaited = registerGroups(plan).filter(
    ({ students }) => countAttendance(students).unrecorded > 0,
  );

  const supervisorsOf = (group) =>
    session.duties
      .filter((duty) => duty.roomId === group.id)
      .map((duty) => staffName(duty.supervisorId));

  return (
    <>
      <EqualColumns>
        {Object.entries(ATTENDANCE_LOOKS).map(([state, look]) => (
          <FigureTile
            key={state}
            {...look}
            figure={counts[state]}
            label={say(`seating.attendance.${state}`)}
          />
        ))}
      </EqualColumns>
      {awaited.length === 0 ? (
        <Callout kind="good" title={say("seating.absent.allTaken")} />
      ) : (
        <>
          <GroupHeading>{say("seating.absent.awaited", { count: awaited.length })}</GroupHeading>
          <PillStrip>
            {awaited.map((group) => (
              <TapPill
                key={group.id}
                label={dotted(group.name, ...supervisorsOf(group))}
                icon="chevron-forward"
                onPress={() => router.push(`/sessions/${session.id}/register?groupId=${group.id}`)}
              />
            ))}
          </PillStrip>
        </>
      )}
    </>
  );
}
