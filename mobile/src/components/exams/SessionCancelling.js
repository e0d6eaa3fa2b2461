import { useSessionActions } from "../../hooks/session.js";
import { useGoBack } from "../../hooks/leaving.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";

export function SessionCancelling({ session }) {
  const { say } = useWording();
  const goBack = useGoBack();
  const { cancel, reinstate, remove, isBusy } = useSessionActions(session);

  if (!session.cancelled) {
    return (
      <BigButton
        tone="danger"
        icon="close-circle-outline"
        label={say("exams.cancelSession")}
        isBusy={isBusy}
        onPress={cancel}
      />
    );
  }
  return (
    <EqualColumns>
      <BigButton
        tone="plain"
        label={say("exams.reinstate")}
        disabled={isBusy}
        onPress={reinstate}
      />
      <BigButton
        tone="danger"
        label={say("exams.deleteSession")}
        disabled={isBusy}
        onPress={() => remove(goBack)}
      />
    </EqualColumns>
  );
}
