import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../hooks/text-size.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { Across, Grow } from "./Across.js";
import { Glyph, KindMark } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

const LONGEST_TITLE_BESIDE_A_TAG = 40;

const EDGES = {
  left: (color) => ({ borderLeftWidth: 3, borderLeftColor: color }),
  top: (color) => ({ borderTopWidth: 3, borderTopColor: color }),
};

/** A card in its kind's tint with a coloured edge, or plain white with no kind. */
export function EdgeCard({ kind, edge = "left", onPress, style, ...props }) {
  const Container = onPress ? Tappable : View;
  const accent = kind && { backgroundColor: kinds[kind].tint, ...EDGES[edge](kinds[kind].edge) };
  return <Container onPress={onPress} style={[styles.card, accent, style]} {...props} />;
}

/** One thing in a list. It ends in `trailing`, or else in `endIcon` if a tap does something. */
export function RecordCard({
  kind,
  icon,
  title,
  subtitle,
  trailing,
  endIcon = "chevron-forward",
  onPress,
  children,
  ...props
}) {
  const needsWholeWidth = useHasLargeText() || title?.length > LONGEST_TITLE_BESIDE_A_TAG;
  const isStacked = needsWholeWidth && Boolean(trailing);
  return (
    <EdgeCard kind={kind} onPress={onPress} {...props}>
      <Across gap={12}>
        {icon && <KindMark kind={kind ?? "neutral"} icon={icon} />}
        <Grow>
          <Type variant="cardTitle">{title}</Type>
          {Boolean(subtitle) && <Type variant="second">{subtitle}</Type>}
          {isStacked && (
            <Across wraps gap={6} style={styles.stacked}>
              {trailing}
            </Across>
          )}
        </Grow>
        {!isStacked && (
          <View style={styles.trailing}>
            {trailing ?? (onPress && <Glyph name={endIcon} color={palette.text} />)}
          </View>
        )}
      </Across>
      {children}
    </EdgeCard>
  );
}

/** A count or an average. Set two or three in EqualColumns. */
export function FigureTile({ kind, icon, figure, label, onPress }) {
  return (
    <EdgeCard
      kind={kind}
      edge="top"
      onPress={onPress}
      accessible
      aria-label={`${label}: ${figure}`}
      style={styles.tile}
    >
      <KindMark kind={kind} icon={icon} size={34} />
      <View>
        <Type
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          color={kinds[kind].figure}
        >
          {figure}
        </Type>
        <Type variant="second" maxFontSizeMultiplier={1.15}>
          {label}
        </Type>
      </View>
    </EdgeCard>
  );
}

/** One labelled fact inside a card. */
export function DetailLine({ icon, label, children }) {
  return (
    <Across gap={12} accessible style={styles.fact}>
      <Glyph name={icon} />
      <Grow>
        <Type variant="second">{label}</Type>
        <Type>{children}</Type>
      </Grow>
    </Across>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: sizes.gap,
    padding: sizes.cardPadding,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: sizes.cardRadius,
    backgroundColor: palette.surface,
  },
  trailing: { maxWidth: "45%", alignItems: "flex-end", gap: 4 },
  stacked: { marginTop: 6 },
  tile: { flexGrow: 1, paddingHorizontal: 10 },
  fact: { alignItems: "flex-start" },
});
