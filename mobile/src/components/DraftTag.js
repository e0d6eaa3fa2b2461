import { useWording } from "../hooks/wording.js";
import { StatusTag } from "./StatusTag.js";

export function DraftTag({ draft }) {
  const { say } = useWording();
  return draft.problem ? (
    <StatusTag kind="bad" icon="alert-circle" label={say("offline.notSent")} />
  ) : (
    <StatusTag kind="warning" icon="cloud-upload" label={say("offline.waiting")} />
  );
}
