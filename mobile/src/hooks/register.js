import { omit } from "es-toolkit";
import { useState } from "react";
import { useFeedback } from "./feedback.js";
import { usePhone } from "./runtime.js";
import { useSavedSeating, useSeatingWrite } from "./seating.js";
import { useRead } from "./server-data.js";
import { useWording } from "./wording.js";

// Other rooms' registers come in while these screens are open.
const LIVE = { staleTime: 0, refetchInterval: 20_000 };

export const useRegister = (sessionId) => useSavedSeating(sessionId, LIVE);

export const useAbsentees = (sessionId) =>
  useRead(`/sessions/${sessionId}/absentees`, undefined, LIVE);

/** The supervisor taps only those who are missing. Saving a group records the rest of it as present. */
export function useRegisterDraft(sessionId, plan) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const { haptics } = usePhone();
  const [taps, setTaps] = useState({});
  const saving = useSeatingWrite(sessionId, (api, entries) =>
    api.put(`/sessions/${sessionId}/register`, { entries }),
  );

  const attendanceOf = (student) => taps[student.id] ?? student.attendance;
  const isUnsaved = (student) => attendanceOf(student) !== student.attendance;
  const entriesFor = ({ students }) =>
    students
      .filter((student) => isUnsaved(student) || !student.attendance)
      .map((student) => ({
        studentId: student.id,
        attendance: attendanceOf(student) ?? "present",
      }));

  function toggle(student) {
    if (saving.isPending) return;
    haptics.tick();
    const opposite = student.attendance === "absent" ? "present" : "absent";
    setTaps(isUnsaved(student) ? omit(taps, [student.id]) : { ...taps, [student.id]: opposite });
  }

  const save = (group) =>
    saving.mutate(entriesFor(group), {
      onSuccess() {
        setTaps(
          omit(
            taps,
            group.students.map((student) => student.id),
          ),
        );
        haptics.success();
        notify(say("seating.register.saved", { name: group.name }));
      },
    });

  return {
    attendanceOf,
    isUnsaved,
    toggle,
    save,
    canSave: (group) => entriesFor(group).length > 0,
    isChanged: plan.students.some(isUnsaved),
    isSaving: saving.isPending,
    problem: saving.error,
  };
}
