import { BOARD_ACTIONS, payloadFor } from "@chalkbell/shared/boards/commands.js";
import { ruleSchema } from "@chalkbell/shared/schemas/boards.js";
import { omit } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useSchemaForm } from "../../hooks/forms.js";
import { useDeleteRule, useRuleRuns } from "../../hooks/rules.js";
import { useSave } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { BLANK_MESSAGE, MessageFields } from "../devices/MessageFields.js";
import { NoDevicesYet } from "../devices/NoDevicesYet.js";
import { boardChoices } from "../devices/TargetFields.js";
import { EditorPage } from "../EditorPage.js";
import { ChoiceEntry, SegmentsEntry } from "../fields/ChoiceEntry.js";
import { MomentEntry } from "../fields/MomentEntry.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { TextEntry } from "../fields/TextEntry.js";
import { DaysEntry } from "./DaysEntry.js";
import { WaitingBoards } from "./WaitingBoards.js";

// The form keeps a half-written message while another action is chosen, and must not check it then.
const formSchema = z.preprocess(
  (rule) => ({ ...rule, payload: payloadFor(rule.action, rule.payload) }),
  ruleSchema.safeExtend({ deviceIds: ruleSchema.shape.deviceIds.min(1) }),
);

function BoardsEntry({ devices }) {
  const { say } = useWording();
  const { length: count } = useWatch({ name: "deviceIds" });
  if (devices.length === 0) return <NoDevicesYet />;

  const summary = say("devices.rules.someOf", { count, total: devices.length });
  return (
    <ChoiceEntry
      name="deviceIds"
      label={say("devices.reach.boards")}
      hint={say("devices.rules.boardsHint")}
      choices={boardChoices(devices)}
      {...(count > 3 && { text: summary, count: undefined })}
    />
  );
}

function Runs({ lastRun }) {
  const [days, time, enabled] = useWatch({ name: ["days", "time", "enabled"] });
  const runs = useRuleRuns({ days, time, enabled, lastRun });
  return <Callout kind="rules" icon="alarm" title={runs.next} message={runs.last} />;
}

export function RuleEditor({ rule, devices, ...header }) {
  const { say } = useWording();
  const save = useSave("/rules");
  const deleteRule = useDeleteRule(rule);
  // What boards report changes while the form is open, and would reset it.
  const form = useSchemaForm(formSchema, {
    ...omit(rule, ["lastRun", "nextRun", "waitingDeviceIds"]),
    payload: { ...BLANK_MESSAGE, ...rule.payload },
  });
  const action = useWatch({ control: form.control, name: "action" });
  const { waitingDeviceIds = [] } = rule;

  return (
    <EditorPage form={form} save={save} onRemove={rule.id && deleteRule} {...header}>
      <TextEntry name="name" label={say("devices.name")} />
      <SegmentsEntry
        name="action"
        label={say("devices.rules.action")}
        choices={BOARD_ACTIONS.map((value) => ({ value, label: say(`devices.actions.${value}`) }))}
      />
      {action === "message" && <MessageFields />}
      <DaysEntry name="days" label={say("devices.rules.days")} />
      <MomentEntry name="time" mode="time" label={say("devices.rules.time")} />
      <BoardsEntry devices={devices} />
      <SwitchEntry name="enabled" label={say("devices.rules.enabled")} />
      <Runs lastRun={rule.lastRun} />
      <WaitingBoards
        deviceIds={waitingDeviceIds}
        title={say("devices.rules.waiting", { count: waitingDeviceIds.length })}
        message={say("devices.rules.waitingHint")}
      />
    </EditorPage>
  );
}
