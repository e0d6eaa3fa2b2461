import { useIsFocused, useRouter } from "expo-router";
import { useUnfinishedPlans } from "../../hooks/plans-editor.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";

function Reminders() {
  const { say } = useWording();
  const router = useRouter();
  return Object.entries(useUnfinishedPlans()).map(([route, { title }]) => (
    <RecordCard
      key={route}
      kind="brand"
      icon="pencil"
      title={title.trim() || say("plans.untitled")}
      subtitle={say("plans.unfinished")}
      onPress={() => router.push(route)}
    />
  ));
}

/** Leads back to each half-typed plan. Behind an open editor it does not follow the typing. */
export const UnfinishedPlans = () => useIsFocused() && <Reminders />;
