import { useState } from "react";
import { useController } from "react-hook-form";
import { useWording } from "../../hooks/wording.js";
import { ChoicePanel } from "../ChoicePanel.js";
import { listOfNames } from "../name-list.js";
import { Segments } from "../Segments.js";
import { Labelled, PickerBox } from "./Labelled.js";

const MOST_LETTERS_SHOWN = 80;

/** A choice outside a form. See ChoicePanel for `choices`, `note` and `empty`. */
export function ChoiceBox({ label, choices, value, onChange, note, empty, placeholder, ...box }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const chosen = new Set([value].flat());
  const labels = choices.filter((choice) => chosen.has(choice.value)).map((choice) => choice.label);

  return (
    <>
      <PickerBox
        label={label}
        text={listOfNames(labels, say, MOST_LETTERS_SHOWN)}
        placeholder={placeholder ?? say("common.choose")}
        icon="chevron-down"
        onPress={() => setOpen(true)}
        {...box}
      />
      {isOpen && (
        <ChoicePanel
          title={label}
          choices={choices}
          value={value}
          note={note}
          empty={empty}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Picks several when the form holds an array under `name`. `warning` shows like an error, and blocks nothing. */
export function ChoiceEntry({ name, onChange, warning, ...props }) {
  const { field, fieldState } = useController({ name });

  function choose(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <ChoiceBox
      ref={field.ref}
      value={field.value}
      onChange={choose}
      error={fieldState.error?.message ?? warning}
      {...props}
    />
  );
}

export function SegmentsEntry({ name, label, hint, choices }) {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Segments choices={choices} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
