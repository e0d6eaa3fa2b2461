import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { xor } from "es-toolkit";
import { useRouter } from "expo-router";
import { useState } from "react";
import { Callout } from "../../../src/components/Callout.js";
import { BoardControls } from "../../../src/components/devices/BoardControls.js";
import { FailedLocks } from "../../../src/components/devices/BoardNotices.js";
import { DevicesByRoom } from "../../../src/components/devices/DevicesByRoom.js";
import { DEVICE_LOOK } from "../../../src/components/devices/looks.js";
import {
  ChosenRoomControls,
  LockingProgress,
  SchoolControls,
} from "../../../src/components/devices/RoomControls.js";
import { UnlockCodeOffer } from "../../../src/components/devices/UnlockCodeOffer.js";
import { Page } from "../../../src/components/Page.js";
import { useRoomLocking } from "../../../src/hooks/command-batches.js";
import { useNearMoment } from "../../../src/hooks/devices-wording.js";
import { useDeviceList, useIsCurrent } from "../../../src/hooks/devices.js";
import { useMay } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

function useSubtitle({ data: devices, dataUpdatedAt }, isCurrent) {
  const { say } = useWording();
  const nearMoment = useNearMoment();
  if (!devices?.length) return undefined;
  if (!isCurrent) return say("devices.asOf", { when: nearMoment(dataUpdatedAt) });

  const boards = say("devices.boardCount", { count: devices.length });
  return say("devices.summary", { boards, online: devices.filter(isReachable).length });
}

const renderControls = (device) => (
  <>
    <BoardControls device={device} />
    <UnlockCodeOffer device={device} />
  </>
);

export default function DevicesTab() {
  const { say } = useWording();
  const router = useRouter();
  const oversees = useMay("school.oversee");
  const read = useDeviceList();
  const isCurrent = useIsCurrent(read);
  const subtitle = useSubtitle(read, isCurrent);
  const [chosenRoomIds, setChosenRoomIds] = useState(null);
  const stopChoosing = () => setChosenRoomIds(null);
  const locking = useRoomLocking(read.data, stopChoosing);
  const isChoosing = chosenRoomIds !== null;

  const openingCard = ({ id }) => ({ onPress: () => router.push(`/device/${id}`) });

  function choosingCard({ roomId }) {
    const isChosen = chosenRoomIds.includes(roomId);
    return {
      role: "checkbox",
      "aria-checked": isChosen,
      kind: isChosen ? "brand" : undefined,
      icon: isChosen ? "checkmark" : "square-outline",
      onPress: () => setChosenRoomIds(xor(chosenRoomIds, [roomId])),
    };
  }

  const hasNoRoom = !read.data?.some((device) => device.isCurrentRoom);
  const header = oversees ? (
    <>
      <SchoolControls
        locking={locking}
        isChoosing={isChoosing}
        onChoose={() => setChosenRoomIds([])}
      />
      {isCurrent && <FailedLocks devices={read.data} />}
    </>
  ) : (
    hasNoRoom && (
      <Callout
        kind="brand"
        title={say("devices.noRoomNow")}
        message={say("devices.advice.not_permitted")}
      />
    )
  );
  const footer = isChoosing ? (
    <ChosenRoomControls roomIds={chosenRoomIds} locking={locking} onClose={stopChoosing} />
  ) : (
    locking.batch && <LockingProgress locking={locking} />
  );

  return (
    <Page
      isTab
      {...DEVICE_LOOK}
      title={say("common.tabs.devices")}
      subtitle={subtitle}
      footer={footer}
    >
      <DevicesByRoom
        read={read}
        header={header}
        cardOf={isChoosing ? choosingCard : openingCard}
        renderControls={isChoosing ? undefined : renderControls}
      />
    </Page>
  );
}
