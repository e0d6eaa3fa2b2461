import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { useRuleRuns, useRuleSwitch } from "../../hooks/rules.js";
import { useServerAnswers } from "../../hooks/runtime.js";
import { useHasLargeText } from "../../hooks/text-size.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { ACTION_LOOKS } from "../devices/looks.js";
import { KindMark } from "../Glyph.js";
import { StatusTag } from "../StatusTag.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";
import { dayWords } from "./day-words.js";

function RuleSummary({ rule, isCurrent }) {
  const wording = useWording();
  const { say } = wording;
  const runs = useRuleRuns(rule);
  const hasLargeText = useHasLargeText();
  const waitingCount = rule.waitingDeviceIds.length;
  const action = say(`devices.commands.${rule.action}`);
  const boards = say("devices.boardCount", { count: rule.deviceIds.length });

  return (
    <>
      <Across gap={12} style={styles.besideSwitch}>
        {!hasLargeText && (
          <KindMark
            kind={rule.enabled ? "rules" : "neutral"}
            icon={ACTION_LOOKS[rule.action].icon}
          />
        )}
        <Grow>
          <Type variant="cardTitle">{rule.name}</Type>
          <Type variant="second">{`${action} · ${rule.time} · ${dayWords(rule.days, wording)}`}</Type>
        </Grow>
      </Across>
      <Across wraps style={styles.spread}>
        <View style={styles.runs}>
          <Type variant="second">{runs.next}</Type>
          <Type variant="second">{runs.last}</Type>
        </View>
        <StatusTag kind="neutral" icon="tv" label={boards} />
      </Across>
      {isCurrent && waitingCount > 0 && (
        <Across>
          <StatusTag
            kind="warning"
            icon="hourglass"
            label={say("devices.rules.waiting", { count: waitingCount })}
          />
        </Across>
      )}
    </>
  );
}

/** The switch lies over the pressable part and not inside it, where VoiceOver would miss it. */
export function RuleCard({ rule: listed, isCurrent }) {
  const { say } = useWording();
  const router = useRouter();
  const isOnline = useServerAnswers();
  const { rule, isBusy, setEnabled } = useRuleSwitch(listed);

  return (
    <EdgeCard kind={rule.enabled ? "rules" : undefined}>
      <Tappable style={styles.summary} onPress={() => router.push(`/manage/rules/${rule.id}`)}>
        <RuleSummary rule={rule} isCurrent={isCurrent} />
      </Tappable>
      <Switch
        accessibilityLabel={say("devices.rules.enable", { name: rule.name })}
        value={rule.enabled}
        disabled={!isOnline || isBusy}
        onValueChange={setEnabled}
        style={styles.switch}
      />
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: sizes.gap },
  spread: { justifyContent: "space-between" },
  runs: { flexShrink: 1 },
  besideSwitch: { paddingRight: 68 },
  switch: { position: "absolute", top: sizes.cardPadding + 4, right: sizes.cardPadding },
});
