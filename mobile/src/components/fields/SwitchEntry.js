import { useController } from "react-hook-form";
import { Pressable, StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { sizes } from "../../theme/index.js";
import { Across } from "../Across.js";
import { Type } from "../Type.js";

export function SwitchBox({ label, hint, value, onChange, disabled }) {
  return (
    <Across>
      {/* The words take a tap too, since the switch alone is smaller than a thumb. */}
      <Pressable
        accessible={false}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Type variant="strong">{label}</Type>
        {Boolean(hint) && <Type variant="second">{hint}</Type>}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Across>
  );
}

export function SwitchEntry({ name, ...props }) {
  const { field } = useController({ name });
  return <SwitchBox value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: "center", minHeight: sizes.touch, paddingVertical: 4 },
});
