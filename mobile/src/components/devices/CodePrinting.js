import { PRINTED_CODES_PER_BOARD } from "@chalkbell/shared/boards/unlock-codes.js";
import { targetsSchema } from "@chalkbell/shared/schemas/boards.js";
import { FormProvider } from "react-hook-form";
import { useFeedback } from "../../hooks/feedback.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { useSharePdf } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { Page } from "../Page.js";
import { Scroller } from "../Scroller.js";
import { ControlButton, ControlUnavailable } from "./ControlButton.js";
import { TargetFields } from "./TargetFields.js";

/** Prints unlock codes. It starts with one board chosen, or without `deviceId` with all of them. */
export function CodePrinting({ devices, deviceId, ...header }) {
  const { confirm } = useFeedback();
  const { say } = useWording();
  const pdf = useSharePdf();
  const form = useSchemaForm(targetsSchema, {
    all: !deviceId,
    roomIds: [],
    deviceIds: deviceId ? [deviceId] : [],
  });

  async function askAndPrint(body) {
    const isAgreed = await confirm({
      title: say("devices.print.replaceTitle"),
      message: say("devices.print.replaceMessage"),
      action: say("devices.print.replaceAction"),
    });
    if (isAgreed)
      pdf.mutate({ path: "/unlock-codes/print", body, name: say("devices.history.codes") });
  }

  const footer = (
    <>
      <ControlUnavailable />
      <ControlButton
        tone="main"
        icon="share-outline"
        label={say("devices.print.share")}
        isBusy={pdf.isPending}
        onPress={form.handleSubmit(askAndPrint)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Page footer={footer} {...header}>
        <Scroller canRefresh={false}>
          <Callout
            kind="brand"
            icon="keypad"
            title={say("devices.print.purpose")}
            message={say("devices.print.hint", { count: PRINTED_CODES_PER_BOARD })}
          />
          <TargetFields
            label={say("devices.print.for")}
            devices={devices.filter((device) => device.paired)}
          />
        </Scroller>
      </Page>
    </FormProvider>
  );
}
