import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useWording } from "../hooks/wording.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { ChoicePanel } from "./ChoicePanel.js";
import { Glyph } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

/** A row of pills that scrolls sideways, out to the edges of a Scroller or CardList. */
export function PillStrip({ ref, children }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export function TapPill({ label, icon, isOn = false, ...props }) {
  const color = isOn ? palette.brandText : palette.secondText;
  return (
    <Tappable aria-selected={isOn} style={[styles.pill, isOn && styles.on]} {...props}>
      <Type
        variant="label"
        color={color}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Type>
      {icon && <Glyph name={icon} size={13} color={color} />}
    </Tappable>
  );
}

/** Narrows a list to one of `choices`. An undefined `value` means all, unless `isRequired`. */
export function ChoicePill({ label, choices, value, onChange, isRequired }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const all = isRequired ? [] : [{ value: undefined, label: say("common.all") }];

  return (
    <>
      <TapPill
        label={chosen?.label ?? label}
        aria-label={`${label}: ${chosen?.label ?? say("common.all")}`}
        icon="caret-down"
        isOn={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoicePanel
          title={label}
          choices={[...all, ...choices]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  row: { alignItems: "center", gap: 8, paddingHorizontal: sizes.gutter },
  pill: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 240,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  on: { borderColor: kinds.brand.line, backgroundColor: palette.brandTint },
  label: { flexShrink: 1 },
});
