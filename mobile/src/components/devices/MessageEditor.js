import { commandBatchSchema } from "@chalkbell/shared/schemas/boards.js";
import { useRouter } from "expo-router";
import { useSendMessage } from "../../hooks/command-batches.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { useServerAnswers } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { EditorPage } from "../EditorPage.js";
import { ControlUnavailable } from "./ControlButton.js";
import { BLANK_MESSAGE, MessageFields } from "./MessageFields.js";
import { TargetFields } from "./TargetFields.js";

/** `targets` is the `{ all, roomIds, deviceIds }` that the form starts with. */
export function MessageEditor({ devices, targets, ...header }) {
  const { say, explain } = useWording();
  const router = useRouter();
  const isOnline = useServerAnswers();
  const send = useSendMessage();
  const form = useSchemaForm(commandBatchSchema, {
    type: "message",
    payload: BLANK_MESSAGE,
    ...targets,
  });

  const offered = devices.filter(
    ({ id, roomId, canControl }) =>
      canControl || targets.deviceIds.includes(id) || targets.roomIds.includes(roomId),
  );

  return (
    <EditorPage
      form={form}
      save={isOnline ? send : { ...send, error: null }}
      saveIcon="paper-plane"
      saveLabel={say("devices.message.send")}
      canSave={isOnline}
      summary={<ControlUnavailable />}
      onSaved={(batch) => router.replace(`/delivery/${batch.id}`)}
      {...header}
    >
      {offered.some((device) => !device.canControl) && (
        <Callout
          kind="bad"
          title={explain({ code: "not_permitted" })}
          message={say("devices.advice.not_permitted")}
        />
      )}
      <MessageFields />
      <TargetFields label={say("devices.message.to")} devices={offered} />
    </EditorPage>
  );
}
