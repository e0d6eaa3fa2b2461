import { MONDAY_FIRST } from "@chalkbell/shared/time.js";
import { xor } from "es-toolkit";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { palette, sizes } from "../../theme/index.js";
import { Across } from "../Across.js";
import { Labelled } from "../fields/Labelled.js";
import { Tappable } from "../Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "../Type.js";

export function DaysEntry({ name, label }) {
  const { weekday } = useWording();
  const { field, fieldState } = useController({ name });

  return (
    <Labelled ref={field.ref} label={label} error={fieldState.error?.message}>
      <Across gap={3}>
        {MONDAY_FIRST.map((day) => {
          const isOn = field.value.includes(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-checked={isOn}
              aria-label={weekday(day)}
              onPress={() => field.onChange(xor(field.value, [day]))}
              style={[styles.day, isOn && styles.on]}
            >
              <Type
                variant="label"
                color={isOn ? palette.onDark : palette.secondText}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              >
                {weekday(day, "abbreviated")}
              </Type>
            </Tappable>
          );
        })}
      </Across>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  on: { borderColor: palette.brand, backgroundColor: palette.brand },
});
