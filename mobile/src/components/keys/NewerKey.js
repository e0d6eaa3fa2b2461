import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";

/** Asks what to do when a colleague has saved the key during the user's own edits. */
export function NewerKey({ draft }) {
  const { say } = useWording();
  return (
    <Callout kind="warning" title={say("keys.newer.title")} message={say("keys.newer.message")}>
      <EqualColumns>
        <BigButton tone="plain" label={say("keys.newer.theirs")} onPress={draft.takeTheirs} />
        <BigButton tone="plain" label={say("keys.newer.mine")} onPress={draft.keepMine} />
      </EqualColumns>
    </Callout>
  );
}
