import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { boardLabel, useDeviceList, useIsCurrent } from "../../hooks/devices.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { Callout } from "../Callout.js";
import { DeviceCard } from "../devices/DeviceCard.js";
import { Type } from "../Type.js";

const MOST_NAMED = 4;

/** A warning that names the boards which have yet to hear of a change, if there are any. */
export function WaitingBoards({ deviceIds, title, message }) {
  const { say } = useWording();
  const read = useDeviceList();
  const isCurrent = useIsCurrent(read);
  const [isOpen, setOpen] = useState(false);
  const boards = (read.data ?? []).filter((device) => deviceIds.includes(device.id));
  if (boards.length === 0 || !isCurrent) return null;

  return (
    <Callout kind="warning" icon="hourglass" title={title} message={message}>
      {boards.length <= MOST_NAMED ? (
        <Type variant="label">{boards.map(boardLabel).join("\n")}</Type>
      ) : (
        <BigButton tone="plain" label={say("devices.rules.which")} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <BottomPanel title={title} onClose={() => setOpen(false)}>
          <FlatList
            data={boards}
            contentContainerStyle={styles.boards}
            renderItem={({ item }) => (
              <DeviceCard device={item} isCurrent title={item.roomName} subtitle={item.name} />
            )}
          />
        </BottomPanel>
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({ boards: { gap: sizes.gap } });
