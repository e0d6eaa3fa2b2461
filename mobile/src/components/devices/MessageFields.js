import { MAX_MESSAGE_LENGTH } from "@chalkbell/shared/schemas/boards.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useWording } from "../../hooks/wording.js";
import { NumberEntry, TextEntry } from "../fields/TextEntry.js";
import { PillStrip, TapPill } from "../Pills.js";

export const BLANK_MESSAGE = { text: "", seconds: 30 };

const USUAL_SECONDS = [10, 30, 60, 300, 600];

/** The `payload` of a message, in the form that sends one and in a rule. */
export function MessageFields() {
  const { say } = useWording();
  const { setValue } = useFormContext();
  const { text, seconds } = useWatch({ name: "payload" });

  const lengthWords = (count) =>
    count < 60
      ? say("devices.message.inSeconds", { count })
      : say("devices.message.inMinutes", { count: count / 60 });

  return (
    <>
      <TextEntry
        name="payload.text"
        label={say("devices.message.text")}
        hint={say("devices.message.length", { used: text.length, limit: MAX_MESSAGE_LENGTH })}
        multiline
      />
      <NumberEntry name="payload.seconds" label={say("devices.message.seconds")} />
      <PillStrip>
        {USUAL_SECONDS.map((usual) => (
          <TapPill
            key={usual}
            label={lengthWords(usual)}
            isOn={usual === seconds}
            onPress={() =>
              setValue("payload.seconds", usual, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </PillStrip>
    </>
  );
}
