import { useWording } from "../../hooks/wording.js";
import { StatusTag } from "../StatusTag.js";

export const ATTENDANCE_LOOKS = {
  present: { kind: "good", icon: "checkmark-circle" },
  absent: { kind: "bad", icon: "close-circle" },
  unrecorded: { kind: "neutral", icon: "ellipse-outline" },
};

export function AttendanceTag({ attendance }) {
  const { say } = useWording();
  const state = attendance ?? "unrecorded";
  return <StatusTag {...ATTENDANCE_LOOKS[state]} label={say(`seating.attendance.${state}`)} />;
}
