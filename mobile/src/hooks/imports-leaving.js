import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFeedback } from "./feedback.js";
import { useWording } from "./wording.js";

/** What the user would lose by leaving now, if anything. */
function stakeOf({ request, saving, mayBeSaved }) {
  if (saving.isPending) return "reply";
  if (saving.isSuccess) return saving.data.accounts?.length > 0 ? "passwords" : undefined;
  if (mayBeSaved) return "certainty";
  return request.decisions || request.archiveIds ? "choices" : undefined;
}

/** Holds the screen while a save is on its way, and otherwise asks before anything is lost. */
export function useImportGuard(flow) {
  const navigation = useNavigation();
  const { confirm, notify } = useFeedback();
  const { say } = useWording();
  const stake = stakeOf(flow);

  const userAgrees = () =>
    confirm({
      title: say(`imports.leaving.${stake}.title`),
      message: say(`imports.leaving.${stake}.message`),
      action: say("imports.leaving.leave"),
      dismissal: say("imports.leaving.stay"),
      isDestructive: true,
    });

  usePreventRemove(Boolean(stake), async ({ data }) => {
    if (stake === "reply") notify(say("imports.leaving.wait"));
    else if (await userAgrees()) navigation.dispatch(data.action);
  });
}
