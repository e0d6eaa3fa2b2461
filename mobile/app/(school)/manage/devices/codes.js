import { useLocalSearchParams } from "expo-router";
import { CodePrinting } from "../../../../src/components/devices/CodePrinting.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { useDeviceList } from "../../../../src/hooks/devices.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function PrintCodesScreen() {
  const { deviceId } = useLocalSearchParams();
  const { say } = useWording();
  const read = useDeviceList();
  const header = { kind: "devices", icon: "print", title: say("devices.print.title") };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(devices) => <CodePrinting devices={devices} deviceId={deviceId} {...header} />}
    </LoadedPage>
  );
}
