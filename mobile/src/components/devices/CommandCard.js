import { useWording } from "../../hooks/wording.js";
import { kinds } from "../../theme/index.js";
import { RecordCard } from "../Cards.js";
import { Type } from "../Type.js";
import { CommandStatusTag } from "./DeviceTags.js";

/** A command with its status, and the reason if it came to nothing. */
export function CommandCard({ command, children, ...card }) {
  const { say, explain } = useWording();
  return (
    <RecordCard accessible trailing={<CommandStatusTag command={command} />} {...card}>
      {children}
      {command.failure && (
        <Type variant="second" color={kinds.bad.figure}>
          {explain(command.failure)}
        </Type>
      )}
      {command.status === "expired" && <Type variant="second">{say("devices.whyExpired")}</Type>}
    </RecordCard>
  );
}
