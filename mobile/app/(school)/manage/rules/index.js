import { useRouter } from "expo-router";
import { PlusButton } from "../../../../src/components/BigButton.js";
import { ControlUnavailable } from "../../../../src/components/devices/ControlButton.js";
import { RULE_LOOK } from "../../../../src/components/devices/looks.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { RuleCard } from "../../../../src/components/rules/RuleCard.js";
import { WaitingBoards } from "../../../../src/components/rules/WaitingBoards.js";
import { CardList } from "../../../../src/components/Scroller.js";
import { SearchEntry } from "../../../../src/components/SearchEntry.js";
import { Vacancy } from "../../../../src/components/Vacancy.js";
import { useIsCurrent } from "../../../../src/hooks/devices.js";
import { useNameSearch } from "../../../../src/hooks/name-search.js";
import { useRuleList } from "../../../../src/hooks/rules.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function RuleListScreen() {
  const { say } = useWording();
  const router = useRouter();
  const read = useRuleList();
  const isCurrent = useIsCurrent(read);
  const search = useNameSearch(read.data?.items, (rule) => rule.name);
  const holdingDeleted = read.data?.deviceIdsWithDeletedRules ?? [];
  const add = {
    icon: "add",
    label: say("devices.rules.add"),
    onPress: () => router.push("/manage/rules/new"),
  };

  const renderEmpty = () =>
    search.text ? (
      <Vacancy icon="search" title={say("common.noMatches")} />
    ) : (
      <Vacancy
        {...RULE_LOOK}
        title={say("devices.rules.none")}
        message={say("devices.rules.noneHint")}
        action={add}
      />
    );

  return (
    <Page
      {...RULE_LOOK}
      title={say("devices.rules.title")}
      subtitle={say("devices.rules.subtitle")}
      floating={<PlusButton {...add} />}
    >
      <CardList
        items={search.found}
        renderItem={(rule) => <RuleCard rule={rule} isCurrent={isCurrent} />}
        empty={<Loaded reads={[read]}>{renderEmpty}</Loaded>}
        header={
          <>
            <ControlUnavailable />
            <WaitingBoards
              deviceIds={holdingDeleted}
              title={say("devices.rules.deletedHeld", { count: holdingDeleted.length })}
              message={say("devices.rules.deletedHeldHint")}
            />
            {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
          </>
        }
      />
    </Page>
  );
}
