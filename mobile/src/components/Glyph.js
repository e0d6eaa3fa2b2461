import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { kinds, palette } from "../theme/index.js";

/** An Ionicon. Screen readers skip it, so the words beside it must say the same. */
export function Glyph({ name, size = 20, color = palette.secondText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** A white icon on a rounded square of the kind's colour. */
export function KindMark({ kind, icon, size = 36 }) {
  const square = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: kinds[kind].solid,
  };
  return (
    <View style={[styles.mark, square]}>
      <Glyph name={icon} size={Math.round(size * 0.53)} color={palette.onDark} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: "center", justifyContent: "center" } });
