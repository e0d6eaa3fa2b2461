import { indexById } from "@chalkbell/shared/seating.js";
import { keyBy } from "es-toolkit";
import { useWording } from "../../hooks/wording.js";
import { ChoicePanel } from "../ChoicePanel.js";

/** Picks one of the plan's `students`, by name, class or number. Each is shown with their seat. */
export function SitterSearch({ title, plan, students = plan.students, onPick, onClose }) {
  const { say } = useWording();
  const rooms = indexById(plan.rooms);
  const seats = keyBy(plan.seats, (seat) => seat.studentId);

  const whereIs = (seat) =>
    seat
      ? say("seating.placeIn", { ...seat, room: rooms.get(seat.roomId).name })
      : say("seating.noSeat");
  const choices = students.map((student) => ({
    value: student.id,
    label: student.fullName,
    detail: `${say("exams.classAndNumber", student)} · ${whereIs(seats[student.id])}`,
  }));

  return <ChoicePanel title={title} choices={choices} onChange={onPick} onClose={onClose} />;
}
