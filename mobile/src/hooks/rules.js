import { nextRunOf } from "@chalkbell/shared/boards/rule-times.js";
import { MAX_RULES } from "@chalkbell/shared/schemas/boards.js";
import { useNow } from "./clock.js";
import { useNearMoment } from "./devices-wording.js";
import { useFeedback } from "./feedback.js";
import { useAskedRemoval } from "./removal.js";
import { useSignedIn } from "./runtime.js";
import { FLEETING, useRead, useRemove, useSave } from "./server-data.js";
import { useWording } from "./wording.js";

// Boards confirm changes and report runs by themselves, so rules are polled.
const POLLED = { staleTime: 0, refetchInterval: 3000 };

/** `{ items, deviceIdsWithDeletedRules }` */
export const useRuleList = () => useRead("/rules", { limit: MAX_RULES }, POLLED);

export const useRuleRecord = (id) => useRead(`/rules/${id}`, undefined, { ...FLEETING, ...POLLED });

/** A rule's next and last runs in words. The next is worked out here, so it holds offline too. */
export function useRuleRuns(rule) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const nearMoment = useNearMoment();
  const nextRun = nextRunOf(rule, useNow(), timeZone);
  return {
    next: nextRun
      ? say("devices.rules.nextRun", { when: nearMoment(nextRun) })
      : say("devices.rules.noNextRun"),
    last: rule.lastRun
      ? say("devices.rules.lastRun", { when: nearMoment(rule.lastRun) })
      : say("devices.rules.noLastRun"),
  };
}

export function useRuleSwitch(listed) {
  const { showProblem } = useFeedback();
  const save = useSave("/rules");
  // The reply to a save arrives before the list has been read again.
  const rule = save.data?.version > listed.version ? save.data : listed;

  return {
    rule: save.isPending ? save.variables : rule,
    isBusy: save.isPending,
    setEnabled: (enabled) => save.mutate({ ...rule, enabled }, { onError: showProblem }),
  };
}

export function useDeleteRule({ id, name }) {
  const { say } = useWording();
  const remove = useRemove("/rules");
  const question = {
    title: say("devices.rules.deleteTitle", { name }),
    message: say("devices.rules.deleteMessage"),
    action: say("common.delete"),
  };
  return useAskedRemoval(question, () => remove.mutateAsync(id));
}
