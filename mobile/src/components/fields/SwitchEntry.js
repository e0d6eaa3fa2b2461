import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { Type } from "../Type.js";

export function SwitchBox({ label, hint, value, onChange, disabled }) {
  return (
    <Across style={styles.line}>
      <Grow>
        <Type variant="strong">{label}</Type>
        {Boolean(hint) && <Type variant="second">{hint}</Type>}
      </Grow>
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

const styles = StyleSheet.create({ line: { minHeight: sizes.touch, paddingVertical: 4 } });
