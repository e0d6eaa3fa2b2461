import { sumBy } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useClassList, useRoomList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { StatusTag } from "../StatusTag.js";

const among = (read, ids) => (read.data ?? []).filter((record) => ids.includes(record.id));

export function SeatsAgainstStudents({ control }) {
  const [classIds, roomIds, studentIds] = useWatch({
    control,
    name: ["classIds", "roomIds", "studentIds"],
  });
  const inClasses = sumBy(
    among(useClassList(), classIds),
    (classGroup) => classGroup.studentIds.length,
  );
  const seats = sumBy(among(useRoomList(), roomIds), (room) => room.capacity);
  const students = studentIds.length || inClasses;

  return students > 0 && <SeatsForStudents seats={seats} students={students} />;
}

export function SeatsForStudents({ seats, students }) {
  const { say } = useWording();
  const label = say("exams.seatsFor", {
    seats: say("common.seatCount", { count: seats }),
    students: say("common.studentCount", { count: students }),
  });
  return (
    <Across aria-live="polite">
      {seats >= students ? (
        <StatusTag kind="good" icon="checkmark-circle" label={label} />
      ) : (
        <StatusTag kind="warning" icon="warning" label={label} />
      )}
    </Across>
  );
}
