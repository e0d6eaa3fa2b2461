import { pick } from "es-toolkit";
import { useRouter } from "expo-router";
import { useLastSeenWords } from "../../hooks/devices-wording.js";
import { boardLabel, usePairAgain, useRemoveDevice } from "../../hooks/devices.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useDeviceForm } from "../../hooks/device-form.js";
import { useSave } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { RecordChoice } from "../admin/RecordChoice.js";
import { EditorPage } from "../EditorPage.js";
import { TextEntry } from "../fields/TextEntry.js";
import { GroupHeading } from "../Type.js";
import { ControlButton, ControlUnavailable } from "./ControlButton.js";
import { DeviceCard } from "./DeviceCard.js";
import { PairingPanel } from "./PairingPanel.js";

export function DeviceFields() {
  const { say } = useWording();
  return (
    <>
      <TextEntry name="name" label={say("devices.name")} />
      <RecordChoice records="rooms" name="roomId" label={say("common.room")} />
    </>
  );
}

function PairAgain({ device }) {
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();
  const pairing = usePairAgain();

  const agreesToCutOff = () =>
    confirm({
      title: say("devices.pairing.againTitle"),
      message: say("devices.pairing.againMessage"),
      action: say("devices.pairing.againAction"),
      isDestructive: true,
    });

  async function pairAgain() {
    if (!device.paired || (await agreesToCutOff()))
      pairing.mutate(device.id, { onError: showProblem });
  }

  return (
    <>
      <ControlButton
        icon="link-outline"
        label={say(device.paired ? "devices.pairing.again" : "devices.pairing.getCode")}
        isBusy={pairing.isPending}
        onPress={pairAgain}
      />
      {pairing.data && <PairingPanel device={pairing.data} onClose={pairing.reset} />}
    </>
  );
}

export function DeviceEditor({ device, isCurrent, ...header }) {
  const { say } = useWording();
  const router = useRouter();
  const lastSeenWords = useLastSeenWords(isCurrent);
  const form = useDeviceForm(pick(device, ["id", "name", "roomId", "version"]));
  const save = useSave("/devices");
  const remove = useRemoveDevice(device);

  return (
    <EditorPage form={form} save={save} onRemove={remove} subtitle={boardLabel(device)} {...header}>
      <DeviceFields />
      <GroupHeading>{say("devices.manage.board")}</GroupHeading>
      <DeviceCard
        device={device}
        isCurrent={isCurrent}
        title={say("devices.manage.openControls")}
        subtitle={lastSeenWords(device)}
        onPress={() => router.push(`/device/${device.id}`)}
      />
      <ControlUnavailable />
      <PairAgain device={device} />
      {device.paired && (
        <ControlButton
          icon="print-outline"
          label={say("devices.print.title")}
          onPress={() => router.push(`/manage/devices/codes?deviceId=${device.id}`)}
        />
      )}
    </EditorPage>
  );
}
