import { markingStatus } from "../../services/marking-list.js";

export const STATUS_LOOKS = {
  marked: { kind: "good", icon: "checkmark-circle" },
  unmarked: { kind: "warning", icon: "ellipse-outline" },
  absent: { kind: "neutral", icon: "person-remove" },
};

/** A StatusTag's props for whether the student is marked. */
export function markingTag(student, say) {
  const status = markingStatus(student);
  return { ...STATUS_LOOKS[status], label: say(`results.statuses.${status}`) };
}
