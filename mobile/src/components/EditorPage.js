import { FormProvider } from "react-hook-form";
import { Keyboard } from "react-native";
import { useGoBack, useLeaveGuard } from "../hooks/leaving.js";
import { useWording } from "../hooks/wording.js";
import { kinds } from "../theme/index.js";
import { BigButton } from "./BigButton.js";
import { ProblemLine, WriteProblem } from "./Callout.js";
import { FormScroller } from "./fields/FormScroller.js";
import { Page } from "./Page.js";
import { GlyphButton } from "./Tappable.js";

/**
 * A form screen. `form` is from useSchemaForm and `save` is a mutation, which gets the form's
 * values, cleaned by the schema. It then goes back, unless `onSaved(record)` leads elsewhere.
 * `onRemove` adds a bin to the header, and resolves to whether the record is gone.
 */
export function EditorPage({
  form,
  save,
  saveLabel,
  saveIcon = "checkmark",
  canSave = true,
  onSaved,
  onRemove,
  onDiscard,
  summary,
  children,
  ...header
}) {
  const { say } = useWording();
  const goBack = useGoBack();
  const { isDirty, isSubmitting, errors } = form.formState;
  const release = useLeaveGuard(isDirty, onDiscard);

  const submit = form.handleSubmit((cleaned) => {
    Keyboard.dismiss();
    save.mutate(
      { ...form.getValues(), ...cleaned },
      {
        onSuccess(saved) {
          release();
          if (onSaved) onSaved(saved);
          else goBack();
        },
      },
    );
  });

  async function remove() {
    if (!(await onRemove())) return;
    release();
    goBack();
  }

  const bin = onRemove && (
    <GlyphButton
      icon="trash-outline"
      color={kinds.bad.solid}
      label={say("common.remove")}
      onPress={remove}
    />
  );
  const footer = (
    <>
      <WriteProblem problem={save.error} />
      {summary}
      {Object.keys(errors).length > 0 && <ProblemLine text={say("common.checkFields")} />}
      <BigButton
        icon={saveIcon}
        label={saveLabel ?? say("common.save")}
        disabled={!canSave}
        isBusy={isSubmitting || save.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Page action={bin} footer={footer} {...header}>
        <FormScroller>{children}</FormScroller>
      </Page>
    </FormProvider>
  );
}
