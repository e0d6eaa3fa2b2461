import { RECORD_LOOKS } from "../admin/record-looks.js";

export const KIND_LOOKS = {
  students: RECORD_LOOKS.students,
  staff: RECORD_LOOKS.users,
  outcomes: RECORD_LOOKS.outcomes,
  timetable: RECORD_LOOKS.lessons,
};

export const ACTION_LOOKS = {
  problem: { kind: "bad", icon: "alert-circle" },
  conflict: { kind: "warning", icon: "help-circle" },
  skipped: { kind: "warning", icon: "remove-circle" },
  changed: { kind: "brand", icon: "create" },
  restored: { kind: "good", icon: "arrow-undo" },
  added: { kind: "good", icon: "add" },
  unchanged: { kind: "neutral", icon: "checkmark" },
};
