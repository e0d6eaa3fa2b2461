import { useBacklog } from "../../hooks/offline.js";
import { StatusTag } from "../StatusTag.js";

/** How many changes are unsent, or nothing when none is. */
export function BacklogTag() {
  const { waitingCount, attentionCount } = useBacklog();
  const label = String(waitingCount + attentionCount);
  if (attentionCount > 0) return <StatusTag kind="bad" icon="alert-circle" label={label} />;
  return waitingCount > 0 && <StatusTag kind="warning" icon="cloud-upload" label={label} />;
}
