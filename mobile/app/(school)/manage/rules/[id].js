import { useLocalSearchParams } from "expo-router";
import { RULE_LOOK } from "../../../../src/components/devices/looks.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { RuleEditor } from "../../../../src/components/rules/RuleEditor.js";
import { useDeviceList } from "../../../../src/hooks/devices.js";
import { useRuleRecord } from "../../../../src/hooks/rules.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ChangeRuleScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const reads = [useRuleRecord(id), useDeviceList()];
  const header = { ...RULE_LOOK, title: say("devices.rules.edit") };

  return (
    <LoadedPage reads={reads} {...header}>
      {(rule, devices) => (
        <RuleEditor rule={rule} devices={devices} subtitle={rule.name} {...header} />
      )}
    </LoadedPage>
  );
}
