import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { kinds, palette } from "../../theme/index.js";
import { Type } from "../Type.js";

/** How many boards have done what a batch asked, in words and as a bar. */
export function BatchProgress({ batch: { commands, counts } }) {
  const { say } = useWording();
  const { done } = counts;
  const waiting = counts.pending + counts.delivered;
  const missed = counts.failed + counts.expired;
  const remarks = dotted(
    waiting > 0 && say("devices.progress.waiting", { count: waiting }),
    counts.failed > 0 && say("devices.progress.failed", { count: counts.failed }),
    counts.expired > 0 && say("devices.progress.expired", { count: counts.expired }),
  );

  return (
    <View aria-live="polite" style={styles.progress}>
      <Type variant="cardTitle">
        {say(`devices.progress.${commands[0].type}`, { done, count: commands.length })}
      </Type>
      <View style={styles.bar}>
        <View style={{ flex: done, backgroundColor: kinds.good.edge }} />
        <View style={{ flex: missed, backgroundColor: kinds.bad.edge }} />
        <View style={{ flex: waiting }} />
      </View>
      <Type variant="second">{remarks || say("devices.progress.complete")}</Type>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  bar: {
    height: 8,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: palette.hairline,
  },
});
