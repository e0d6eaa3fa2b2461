import { Platform, StyleSheet } from "react-native";
import { useNearMoment } from "../../hooks/devices-wording.js";
import { boardLabel, useDeviceRecord } from "../../hooks/devices.js";
import { usePhone } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { palette } from "../../theme/index.js";
import { Across, EqualColumns } from "../Across.js";
import { CopyButton } from "../admin/CopyButton.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { Callout } from "../Callout.js";
import { EdgeCard } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";
import { BigCode } from "./BigCode.js";

/** The command of docs/board-setup.md. Only a release build knows the server's pins. */
function pairingCommand(code, { serverUrl, serverPins }) {
  const pins = serverPins.length > 0 ? serverPins : ["PIN", "SPARE_PIN"];
  return [
    "runuser -u chalkbell --",
    "node /opt/chalkbell/board/src/main.js pair",
    "--state-dir /var/lib/chalkbell/state",
    `--server ${serverUrl}`,
    `--code ${code}`,
    ...pins.map((pin) => `--pin ${pin}`),
  ].join(" \\\n");
}

/** `device` is the server's reply to adding a board or pairing it again. Nothing stores its code. */
export function PairingPanel({ device, onClose }) {
  const phone = usePhone();
  const { say } = useWording();
  const nearMoment = useNearMoment();
  const read = useDeviceRecord(device.id);
  // Until it is read again, the saved device may still say that the board before this one is paired.
  const isPaired = read.isFetchedAfterMount && read.isSuccess && read.data.paired;
  const command = pairingCommand(device.pairingCode, phone);

  const instructions = (
    <PanelScroller>
      <BigCode code={device.pairingCode} caption={boardLabel(device)} />
      <Type variant="second">
        {say("devices.pairing.terms", { when: nearMoment(device.pairingExpiresAt) })}
      </Type>
      <Type variant="label">{say("devices.pairing.run")}</Type>
      <EdgeCard kind="neutral">
        <Type variant="second" color={palette.text} selectable style={styles.command}>
          {command}
        </Type>
      </EdgeCard>
      <Across>
        <StatusTag kind="warning" icon="hourglass" label={say("devices.pairing.waiting")} />
      </Across>
    </PanelScroller>
  );

  return (
    <BottomPanel title={say("devices.pairing.title")} onClose={onClose}>
      {isPaired ? (
        <Callout kind="good" title={say("devices.pairing.paired")} message={boardLabel(device)} />
      ) : (
        instructions
      )}
      <EqualColumns>
        {!isPaired && <CopyButton label={say("devices.pairing.copy")} text={command} />}
        <BigButton label={say("common.done")} onPress={onClose} />
      </EqualColumns>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  // A pin is copied by eye, and Inter draws "I" and "l" alike.
  command: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }), fontSize: 12 },
});
