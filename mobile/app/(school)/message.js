import { useLocalSearchParams } from "expo-router";
import { ACTION_LOOKS } from "../../src/components/devices/looks.js";
import { MessageEditor } from "../../src/components/devices/MessageEditor.js";
import { LoadedPage } from "../../src/components/LoadedPage.js";
import { useDeviceList } from "../../src/hooks/devices.js";
import { useMay } from "../../src/hooks/runtime.js";
import { useWording } from "../../src/hooks/wording.js";

export default function SendMessageScreen() {
  const { roomIds, deviceIds } = useLocalSearchParams();
  const { say } = useWording();
  const read = useDeviceList();
  const header = { ...ACTION_LOOKS.message, title: say("devices.message.title") };
  const targets = {
    all: useMay("school.oversee") && !roomIds && !deviceIds,
    roomIds: roomIds ? roomIds.split(",") : [],
    deviceIds: deviceIds ? deviceIds.split(",") : [],
  };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(devices) => <MessageEditor devices={devices} targets={targets} {...header} />}
    </LoadedPage>
  );
}
