import { useState } from "react";
import { DeviceFields } from "../../../../src/components/devices/DeviceEditor.js";
import { DEVICE_LOOK } from "../../../../src/components/devices/looks.js";
import { PairingPanel } from "../../../../src/components/devices/PairingPanel.js";
import { EditorPage } from "../../../../src/components/EditorPage.js";
import { useDeviceForm } from "../../../../src/hooks/device-form.js";
import { useGoBack } from "../../../../src/hooks/leaving.js";
import { useSave } from "../../../../src/hooks/server-data.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function NewDeviceScreen() {
  const { say } = useWording();
  const goBack = useGoBack();
  const form = useDeviceForm({ name: say("devices.manage.usualName"), roomId: null });
  const save = useSave("/devices");
  const [added, setAdded] = useState();

  function finish() {
    setAdded(undefined);
    goBack();
  }

  return (
    <EditorPage
      {...DEVICE_LOOK}
      title={say("devices.manage.new")}
      form={form}
      save={save}
      onSaved={setAdded}
    >
      <DeviceFields />
      {added && <PairingPanel device={added} onClose={finish} />}
    </EditorPage>
  );
}
