import { useLocalSearchParams } from "expo-router";
import { DeviceEditor } from "../../../../src/components/devices/DeviceEditor.js";
import { DEVICE_LOOK } from "../../../../src/components/devices/looks.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { useDeviceRecord, useIsCurrent } from "../../../../src/hooks/devices.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ChangeDeviceScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const read = useDeviceRecord(id);
  const isCurrent = useIsCurrent(read);
  const header = { ...DEVICE_LOOK, title: say("devices.manage.edit") };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(device) => <DeviceEditor device={device} isCurrent={isCurrent} {...header} />}
    </LoadedPage>
  );
}
