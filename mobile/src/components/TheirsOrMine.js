import { useWording } from "../hooks/wording.js";
import { EqualColumns } from "./Across.js";
import { BigButton } from "./BigButton.js";
import { Callout } from "./Callout.js";

/** Asks what to do when a colleague has saved a key or a seating plan during the user's own edits. */
export function TheirsOrMine({ title, message, draft }) {
  const { say } = useWording();
  return (
    <Callout kind="warning" title={title} message={message}>
      <EqualColumns>
        <BigButton tone="plain" label={say("exams.useTheirs")} onPress={draft.takeTheirs} />
        <BigButton tone="plain" label={say("exams.keepMine")} onPress={draft.keepMine} />
      </EqualColumns>
    </Callout>
  );
}
