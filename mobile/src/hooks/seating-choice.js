import { placeKey, usableIn } from "@chalkbell/shared/seating.js";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { seatStudentAt, withPinSwitched } from "../services/seating-edits.js";
import { seatOf } from "../services/seating-view.js";
import { useMay, usePhone } from "./runtime.js";
import { useWording } from "./wording.js";

/**
 * Moving students by hand. The first tap chooses a `student` with their `place`, or an empty
 * `place`, and the second swaps. A user who may only read just chooses, to see who it is.
 */
export function useSeatChoice({ plan, change, isBusy }) {
  const { say } = useWording();
  const { haptics } = usePhone();
  const mayWrite = useMay("seating.write");
  const [chosen, setChosen] = useState({});

  const student = plan.students.find(({ id }) => id === chosen.studentId);
  const place = student ? seatOf(plan, student.id) : chosen.emptyPlace;

  const clear = () => setChosen({});
  const isChosen = (other) => Boolean(place) && placeKey(place) === placeKey(other);
  const studentIdAt = (other) =>
    plan.seats.find((seat) => placeKey(seat) === placeKey(other))?.studentId;

  function edit(seats) {
    // The answer that is on its way would overwrite it.
    if (isBusy) return;
    change(seats);
    clear();
    haptics.tick();
    AccessibilityInfo.announceForAccessibility(say("seating.changed"));
  }

  function move(studentId, to) {
    if (usableIn(plan.rooms)(to)) edit(seatStudentAt(plan, studentId, to));
  }

  function tap(tapped) {
    const studentId = studentIdAt(tapped);
    if (isChosen(tapped)) clear();
    else if (mayWrite && student) move(student.id, tapped);
    else if (mayWrite && place && studentId) move(studentId, place);
    else setChosen(studentId ? { studentId } : { emptyPlace: tapped });
  }

  return {
    student,
    place,
    isChosen,
    tap,
    clear,
    chooseStudent: (studentId) => setChosen({ studentId }),
    drop: (from, to) => move(studentIdAt(from), to),
    pinOrUnpin: () => edit(withPinSwitched(plan, student.id)),
  };
}
