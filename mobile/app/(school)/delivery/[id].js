import { useLocalSearchParams } from "expo-router";
import { BigButton } from "../../../src/components/BigButton.js";
import { DeliveryList, ResendButton } from "../../../src/components/devices/Delivery.js";
import { ACTION_LOOKS, DEVICE_LOOK } from "../../../src/components/devices/looks.js";
import { Loaded } from "../../../src/components/Loaded.js";
import { Page } from "../../../src/components/Page.js";
import { useBatch } from "../../../src/hooks/command-progress.js";
import { useNearMoment } from "../../../src/hooks/devices-wording.js";
import { useGoBack } from "../../../src/hooks/leaving.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function DeliveryScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const nearMoment = useNearMoment();
  const goBack = useGoBack();
  const read = useBatch(id);
  const sent = read.data?.commands[0];

  return (
    <Page
      {...(sent ? ACTION_LOOKS[sent.type] : DEVICE_LOOK)}
      title={say("devices.delivery.title")}
      subtitle={sent && `${say(`devices.commands.${sent.type}`)} · ${nearMoment(sent.issuedAt)}`}
      footer={
        <>
          {read.data && <ResendButton key={id} batch={read.data} />}
          <BigButton label={say("common.ok")} onPress={goBack} />
        </>
      }
    >
      <Loaded reads={[read]}>{(batch) => <DeliveryList batch={batch} />}</Loaded>
    </Page>
  );
}
