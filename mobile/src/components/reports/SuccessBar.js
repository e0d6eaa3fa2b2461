import { StyleSheet, View } from "react-native";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { openingWords } from "../outcome-text.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

/**
 * One bar of a chart, with the threshold drawn across it. `value` is from 0 to 100, or null, and
 * is written as a percentage unless there is a `figure`. A screen reader hears it as one sentence.
 */
export function SuccessBar({ label, detail, value, figure, threshold, onPress }) {
  const { say } = useWording();
  const { success } = useFigureWords();
  const Container = onPress ? Tappable : View;
  const isBelow = value !== null && value < threshold;
  const colors = kinds[isBelow ? "bad" : "reports"];
  const written = figure ?? success(value, threshold);
  const spoken = [`${label}: ${written}`, isBelow && say("reports.belowThreshold"), detail];

  return (
    <Container
      accessible
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.bar, onPress && styles.target]}
    >
      <Across gap={4} style={styles.words}>
        <Grow>
          <Type variant={detail ? "label" : "second"} color={palette.text}>
            {onPress ? openingWords(label) : label}
          </Type>
          {Boolean(detail) && <Type variant="second">{detail}</Type>}
        </Grow>
        <Across gap={4}>
          {isBelow && <Glyph name="alert-circle" size={14} color={colors.figure} />}
          <Type variant="label" color={colors.figure}>
            {written}
          </Type>
          {onPress && <Glyph name="chevron-forward" size={14} color={palette.faintText} />}
        </Across>
      </Across>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${value ?? 0}%`, backgroundColor: colors.edge }]} />
        <View style={[styles.tick, styles.onTrack, { left: `${threshold}%` }]} />
      </View>
    </Container>
  );
}

/** Says what the line across the bars is. */
export function ThresholdKey({ threshold }) {
  const { say, percent } = useWording();
  return (
    <Across gap={6}>
      <View style={styles.tick} />
      <Type variant="second">{say("reports.threshold", { percent: percent(threshold, 2) })}</Type>
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 5, justifyContent: "center", paddingBottom: 3 },
  target: { minHeight: sizes.touch },
  words: { alignItems: "flex-end" },
  track: { height: 10, borderRadius: 5, backgroundColor: palette.hairline },
  fill: { height: 10, borderRadius: 5 },
  tick: { width: 2, height: 16, borderRadius: 1, backgroundColor: palette.text },
  onTrack: { position: "absolute", top: -3, marginLeft: -1 },
});
