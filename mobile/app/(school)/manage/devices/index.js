import { useRouter } from "expo-router";
import { PlusButton } from "../../../../src/components/BigButton.js";
import { DevicesByRoom } from "../../../../src/components/devices/DevicesByRoom.js";
import { DEVICE_LOOK } from "../../../../src/components/devices/looks.js";
import { Page } from "../../../../src/components/Page.js";
import { GlyphButton } from "../../../../src/components/Tappable.js";
import { useDeviceList } from "../../../../src/hooks/devices.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function DeviceListScreen() {
  const { say } = useWording();
  const router = useRouter();
  const read = useDeviceList();
  const devices = read.data ?? [];
  const paired = devices.filter((device) => device.paired).length;
  const boards = say("devices.boardCount", { count: devices.length });
  const opening = (screen) => () => router.push(`/manage/devices/${screen}`);

  return (
    <Page
      {...DEVICE_LOOK}
      title={say("common.tabs.devices")}
      subtitle={devices.length > 0 && say("devices.manage.summary", { boards, paired })}
      action={
        paired > 0 && (
          <GlyphButton
            icon="print-outline"
            label={say("devices.print.title")}
            onPress={opening("codes")}
          />
        )
      }
      floating={<PlusButton label={say("devices.manage.add")} onPress={opening("new")} />}
    >
      <DevicesByRoom read={read} cardOf={({ id }) => ({ onPress: opening(id) })} />
    </Page>
  );
}
