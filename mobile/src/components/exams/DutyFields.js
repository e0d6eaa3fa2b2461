import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dutyRoomId, filledDuties } from "../../services/duties.js";
import { Across } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard } from "../Cards.js";
import { ChoicePill } from "../Pills.js";
import { Type } from "../Type.js";

/** Gives the session's supervisors a room each. */
export function DutyFields() {
  const { say } = useWording();
  const roomName = useNames("/rooms");
  const staffName = useNames("/users");
  const { value: duties, onChange } = useController({ name: "duties" }).field;
  const [roomIds, supervisorIds] = useWatch({ name: ["roomIds", "supervisorIds"] });

  if (roomIds.length === 0 || supervisorIds.length === 0) return null;
  const filled = filledDuties({ duties, roomIds, supervisorIds });

  function post(supervisorId, roomId) {
    const others = duties.filter((duty) => duty.supervisorId !== supervisorId);
    onChange(roomId ? [...others, { supervisorId, roomId }] : others);
  }

  return (
    <EdgeCard>
      <Type variant="second">{say("exams.dutiesHint")}</Type>
      {filled.length > duties.length && (
        <BigButton
          tone="plain"
          icon="shuffle"
          label={say("exams.fillDuties")}
          onPress={() => onChange(filled)}
        />
      )}
      {supervisorIds.map((id) => (
        <Across key={id} wraps style={styles.duty}>
          <Type style={styles.name}>{staffName(id)}</Type>
          <ChoicePill
            label={say("common.room")}
            choices={roomIds.map((value) => ({ value, label: roomName(value) }))}
            value={dutyRoomId({ duties }, { id })}
            onChange={(roomId) => post(id, roomId)}
          />
        </Across>
      ))}
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  duty: { justifyContent: "space-between", rowGap: 4 },
  name: { flexShrink: 1 },
});
