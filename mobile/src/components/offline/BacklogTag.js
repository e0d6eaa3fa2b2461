import { useBacklog } from "../../hooks/offline.js";
import { StatusTag } from "../StatusTag.js";

/** How many changes are unsent, or nothing when none is. */
export function BacklogTag() {
  const { count, refusedCount } = useBacklog();
  const label = String(count);
  if (refusedCount > 0) return <StatusTag kind="bad" icon="alert-circle" label={label} />;
  return count > 0 && <StatusTag kind="warning" icon="cloud-upload" label={label} />;
}
