import { FormProvider } from "react-hook-form";
import { useDiscardQuestion } from "../../hooks/leaving.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";

/** A form in a bottom sheet. `onDone` gets its values, and `beside` is a second button. */
export function FormPanel({ title, form, doneLabel, beside, onDone, onClose, children }) {
  const { say } = useWording();
  const agreesToDiscard = useDiscardQuestion();
  const { isDirty } = form.formState;

  async function close() {
    if (!isDirty || (await agreesToDiscard())) onClose();
  }

  return (
    <BottomPanel title={title} onClose={close}>
      <FormProvider {...form}>
        <PanelScroller>{children}</PanelScroller>
      </FormProvider>
      <EqualColumns>
        {beside}
        <BigButton
          icon="checkmark"
          label={doneLabel ?? say("common.done")}
          onPress={form.handleSubmit((cleaned) => onDone({ ...form.getValues(), ...cleaned }))}
        />
      </EqualColumns>
    </BottomPanel>
  );
}
