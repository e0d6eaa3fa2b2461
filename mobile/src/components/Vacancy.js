import { StyleSheet, View } from "react-native";
import { kinds, sizes } from "../theme/index.js";
import { BigButton } from "./BigButton.js";
import { Glyph } from "./Glyph.js";
import { Type } from "./Type.js";

/** Fills a place that has nothing to show. `action` is a BigButton's props, for the next step. */
export function Vacancy({ kind = "neutral", icon, title, message, action }) {
  const { tint, line, solid } = kinds[kind];
  return (
    <View style={styles.vacancy}>
      <View style={[styles.disc, { backgroundColor: tint, borderColor: line }]}>
        <Glyph name={icon} size={28} color={solid} />
      </View>
      <Type variant="cardTitle" centered>
        {title}
      </Type>
      {Boolean(message) && (
        <Type variant="second" centered>
          {message}
        </Type>
      )}
      {action && <BigButton tone="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  vacancy: { alignItems: "center", gap: sizes.gap, padding: 24 },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
