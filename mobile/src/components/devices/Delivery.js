import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useSendMessage } from "../../hooks/command-batches.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useWording } from "../../hooks/wording.js";
import { EdgeCard } from "../Cards.js";
import { CardList } from "../Scroller.js";
import { GroupHeading, Type } from "../Type.js";
import { BatchProgress } from "./BatchProgress.js";
import { CommandCard } from "./CommandCard.js";
import { ControlButton, ControlUnavailable } from "./ControlButton.js";

/** A batch board by board, with those that have not done it first. */
export function DeliveryList({ batch }) {
  const { say } = useWording();
  const [{ type, payload }] = batch.commands;
  const [done, notDone] = partition(batch.commands, (command) => command.status === "done");

  const group = (id, commands) =>
    commands.length > 0
      ? [{ id, heading: say(`devices.delivery.${id}`, { count: commands.length }) }, ...commands]
      : [];

  function renderRow(row) {
    if (row.heading) return <GroupHeading>{row.heading}</GroupHeading>;
    const isHeldUp = !hasEnded(row) && !isReachable({ state: row.deviceState });
    const reason = isHeldUp ? ` · ${say(`devices.states.${row.deviceState}`)}` : "";
    return <CommandCard command={row} title={row.roomName} subtitle={row.deviceName + reason} />;
  }

  return (
    <CardList
      items={[...group("notDone", notDone), ...group("done", done)]}
      renderItem={renderRow}
      header={
        <>
          <ControlUnavailable />
          {type === "message" && (
            <EdgeCard kind="messages">
              <Type>{payload.text}</Type>
            </EdgeCard>
          )}
          <EdgeCard>
            <BatchProgress batch={batch} />
            {!batch.ended && <Type variant="second">{say("devices.delivery.patience")}</Type>}
          </EdgeCard>
        </>
      }
    />
  );
}

/** Sends a message again, to the boards where it failed or expired. */
export function ResendButton({ batch }) {
  const { say } = useWording();
  const { showProblem } = useFeedback();
  const router = useRouter();
  const send = useSendMessage();
  const missed = batch.commands.filter((command) => hasEnded(command) && command.status !== "done");
  if (missed[0]?.type !== "message") return null;

  const resend = () =>
    send.mutate(
      { payload: missed[0].payload, deviceIds: missed.map((command) => command.deviceId) },
      { onSuccess: ({ id }) => router.replace(`/delivery/${id}`), onError: showProblem },
    );

  return (
    <ControlButton
      icon="refresh"
      label={say("devices.delivery.resend", { count: missed.length })}
      isBusy={send.isPending}
      onPress={resend}
    />
  );
}
