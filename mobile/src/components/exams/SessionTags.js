import { useWording } from "../../hooks/wording.js";
import { StatusTag } from "../StatusTag.js";

const BY_STATUS = {
  scheduled: { kind: "brand", icon: "time" },
  in_progress: { kind: "good", icon: "play-circle" },
  finished: { kind: "neutral", icon: "checkmark-circle" },
  cancelled: { kind: "bad", icon: "close-circle" },
};

const BY_SEATING = {
  none: { kind: "warning", icon: "alert-circle" },
  attention: { kind: "warning", icon: "warning" },
  ready: { kind: "good", icon: "checkmark-circle" },
};

export function SessionStatusTag({ status }) {
  const { say } = useWording();
  return <StatusTag {...BY_STATUS[status]} label={say(`exams.status.${status}`)} />;
}

export function SeatingTag({ seatingStatus }) {
  const { say } = useWording();
  return <StatusTag {...BY_SEATING[seatingStatus]} label={say(`exams.seating.${seatingStatus}`)} />;
}
