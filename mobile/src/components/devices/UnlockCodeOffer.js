import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { spacedCode } from "@chalkbell/shared/boards/unlock-codes.js";
import { boardLabel, useIssueUnlockCode } from "../../hooks/devices.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { Callout } from "../Callout.js";
import { Type } from "../Type.js";
import { BigCode } from "./BigCode.js";
import { ControlButton } from "./ControlButton.js";

/** The way into a board that no command can reach, for those who may unlock it. */
export function UnlockCodeOffer({ device }) {
  const { say, explain } = useWording();
  const { showProblem } = useFeedback();
  const issue = useIssueUnlockCode();

  return (
    <>
      {device.canControl && device.paired && !isReachable(device) && (
        <Callout
          kind="brand"
          icon="keypad"
          title={say("devices.codes.offer")}
          message={say("devices.codes.offerHint")}
        >
          <ControlButton
            label={say("devices.codes.get")}
            isBusy={issue.isPending}
            onPress={() => issue.mutate(device.id, { onError: showProblem })}
          />
        </Callout>
      )}
      {issue.data && (
        <BottomPanel title={say("devices.codes.title")} onClose={issue.reset}>
          {isReachable(device) ? (
            <Callout kind="good" title={explain({ code: "device_online" })} />
          ) : (
            <PanelScroller>
              <BigCode code={spacedCode(issue.data.code)} caption={boardLabel(device)} />
              <Type>{say("devices.codes.howTo")}</Type>
              <Type variant="second">{say("devices.codes.terms")}</Type>
            </PanelScroller>
          )}
          <BigButton label={say("common.done")} onPress={issue.reset} />
        </BottomPanel>
      )}
    </>
  );
}
