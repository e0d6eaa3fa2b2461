import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout, WriteProblem } from "../Callout.js";

/** Saves one group's register, and says beforehand what that will record. */
export function RegisterButtons({ group, register }) {
  const { say } = useWording();
  const absent = group.students.filter(
    (student) => register.attendanceOf(student) === "absent",
  ).length;
  const counts = say("seating.register.counts", {
    present: group.students.length - absent,
    absent,
  });

  if (!register.canSave(group)) {
    return <Callout kind="good" title={say("seating.register.takenWith", { counts })} />;
  }
  return (
    <>
      <WriteProblem problem={register.problem} />
      <BigButton
        icon="checkmark"
        label={say("seating.register.save", { counts })}
        isBusy={register.isSaving}
        onPress={() => register.save(group)}
      />
    </>
  );
}
