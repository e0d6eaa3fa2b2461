import { useRoomList, useStaffList } from "./school.js";
import { useWording } from "./wording.js";

/** The rooms as a picker's `choices`, each with its seats, and the `read` that they come from. */
export function useRoomChoices() {
  const { say } = useWording();
  const read = useRoomList();
  const choices = (read.data ?? []).map(({ id, name, capacity }) => ({
    value: id,
    label: name,
    detail: say("common.seatCount", { count: capacity }),
  }));
  return { read, choices };
}

/** The same for staff. Someone deactivated is listed only while chosen, so that they can be taken off. */
export function useStaffChoices(chosenIds) {
  const { say } = useWording();
  const read = useStaffList();
  const choices = (read.data ?? [])
    .filter(({ id, active }) => active || chosenIds.includes(id))
    .map(({ id, displayName, role, active }) => ({
      value: id,
      label: displayName,
      detail: say(active ? `common.roles.${role}` : "exams.deactivated"),
      isDiscouraged: role !== "teacher",
    }));
  return { read, choices };
}
