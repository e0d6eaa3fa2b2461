import { useLocalSearchParams, useRouter } from "expo-router";
import { RecordCard } from "../../../src/components/Cards.js";
import { BoardControls } from "../../../src/components/devices/BoardControls.js";
import { BoardHistory } from "../../../src/components/devices/BoardHistory.js";
import { BoardNotices, ClockWarnings } from "../../../src/components/devices/BoardNotices.js";
import { ControlUnavailable } from "../../../src/components/devices/ControlButton.js";
import { DeviceStateTag } from "../../../src/components/devices/DeviceTags.js";
import { DEVICE_LOOK } from "../../../src/components/devices/looks.js";
import { UnlockCodeOffer } from "../../../src/components/devices/UnlockCodeOffer.js";
import { Loaded } from "../../../src/components/Loaded.js";
import { Page } from "../../../src/components/Page.js";
import { GlyphButton } from "../../../src/components/Tappable.js";
import { Vacancy } from "../../../src/components/Vacancy.js";
import { useLastSeenWords } from "../../../src/hooks/devices-wording.js";
import { useDeviceRecord, useIsCurrent } from "../../../src/hooks/devices.js";
import { useMay } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

function Overview({ device, isCurrent }) {
  const { say } = useWording();
  const lastSeenWords = useLastSeenWords(isCurrent);
  return (
    <>
      <RecordCard
        kind="devices"
        title={say("devices.status")}
        subtitle={lastSeenWords(device)}
        trailing={<DeviceStateTag device={device} isCurrent={isCurrent} />}
        accessible
      />
      {isCurrent && <BoardNotices device={device} />}
      <UnlockCodeOffer device={device} />
      <ClockWarnings device={device} />
    </>
  );
}

function Removed() {
  const { say } = useWording();
  return (
    <Page {...DEVICE_LOOK} title={say("devices.device")}>
      <Vacancy icon="trash" title={say("devices.wasRemoved")} />
    </Page>
  );
}

export default function DeviceScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const router = useRouter();
  const mayEdit = useMay("devices.write");
  const read = useDeviceRecord(id);
  const isCurrent = useIsCurrent(read);
  const device = read.data;

  if (read.error?.status === 404) return <Removed />;

  return (
    <Page
      {...DEVICE_LOOK}
      title={device?.name ?? say("devices.device")}
      subtitle={device?.roomName}
      action={
        device &&
        mayEdit && (
          <GlyphButton
            icon="create-outline"
            label={say("devices.manage.edit")}
            onPress={() => router.push(`/manage/devices/${id}`)}
          />
        )
      }
      footer={
        device && (
          <>
            <ControlUnavailable />
            <BoardControls device={device} />
          </>
        )
      }
    >
      <Loaded reads={[read]}>
        {() => (
          <BoardHistory deviceId={id} header={<Overview device={device} isCurrent={isCurrent} />} />
        )}
      </Loaded>
    </Page>
  );
}
