import { useRouter } from "expo-router";
import { useBatch } from "../../hooks/command-progress.js";
import { useWording } from "../../hooks/wording.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { GlyphButton } from "../Tappable.js";
import { Type } from "../Type.js";
import { BatchProgress } from "./BatchProgress.js";
import { ControlButton } from "./ControlButton.js";

// A manager's controls for many rooms at once. Throughout, `locking` is from useRoomLocking.

export function SchoolControls({ locking, isChoosing, onChoose }) {
  const { say } = useWording();
  const router = useRouter();
  const buttonFor = (type) => ({
    label: say(`devices.many.${type}All`),
    disabled: isChoosing,
    isBusy: !isChoosing && locking.busyWith === type,
    onPress: () => locking.send(type, { all: true }),
  });

  return (
    <>
      <EqualColumns>
        <ControlButton icon="lock-closed-outline" {...buttonFor("lock")} />
        <ControlButton icon="lock-open-outline" {...buttonFor("unlock")} />
      </EqualColumns>
      <EqualColumns>
        <ControlButton
          icon="checkbox-outline"
          label={say("devices.many.choose")}
          disabled={isChoosing}
          onPress={onChoose}
        />
        <ControlButton
          icon="megaphone-outline"
          label={say("devices.actions.message")}
          disabled={isChoosing}
          onPress={() => router.push("/message")}
        />
      </EqualColumns>
    </>
  );
}

export function ChosenRoomControls({ roomIds, locking, onClose }) {
  const { say } = useWording();
  const router = useRouter();
  const count = roomIds.length;
  const buttonFor = (type) => ({
    label: say(`devices.actions.${type}`),
    disabled: count === 0,
    isBusy: locking.busyWith === type,
    onPress: () => locking.send(type, { roomIds }),
  });

  function writeMessage() {
    router.push(`/message?roomIds=${roomIds.join(",")}`);
    onClose();
  }

  return (
    <>
      <Across>
        <Grow>
          <Type variant="cardTitle" aria-live="polite">
            {count > 0 ? say("devices.many.chosen", { count }) : say("devices.many.tapRooms")}
          </Type>
        </Grow>
        <GlyphButton icon="close" label={say("common.cancel")} onPress={onClose} />
      </Across>
      <EqualColumns>
        <ControlButton {...buttonFor("lock")} />
        <ControlButton {...buttonFor("unlock")} />
        <ControlButton {...buttonFor("message")} onPress={writeMessage} />
      </EqualColumns>
    </>
  );
}

export function LockingProgress({ locking }) {
  const { say } = useWording();
  const router = useRouter();
  const { data: batch = locking.batch } = useBatch(locking.batch.id);

  return (
    <Across>
      <Grow>
        <BatchProgress batch={batch} />
      </Grow>
      <BigButton
        tone="plain"
        label={say("devices.progress.details")}
        onPress={() => router.push(`/delivery/${batch.id}`)}
      />
      <GlyphButton icon="close" label={say("common.close")} onPress={locking.dismiss} />
    </Across>
  );
}
