import { StyleSheet, View } from "react-native";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { kinds, palette } from "../../theme/index.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { Type } from "../Type.js";

const TALLEST_COLUMN = 90;

function BandColumn({ band, mostStudents }) {
  const { say, number } = useWording();
  const { from, to, count } = band;
  const students = say("common.studentCount", { count });

  return (
    <Grow
      accessible
      aria-label={say("reports.band", { from: number(from), to: number(to), students })}
    >
      {count > 0 && (
        <Type variant="tag" color={kinds.reports.figure} centered maxFontSizeMultiplier={1.2}>
          {count}
        </Type>
      )}
      <View style={[styles.column, { height: (TALLEST_COLUMN * count) / mostStudents }]} />
      <View style={styles.axis}>
        <Type variant="small" centered maxFontSizeMultiplier={1}>
          {number(from)}
        </Type>
      </View>
    </Grow>
  );
}

/** One paper's average, median, lowest and highest, over a column for each tenth of its points. */
export function ScoreSpread({ paper }) {
  const { say } = useWording();
  const { score, average } = useFigureWords();
  const mostStudents = Math.max(...paper.bands.map((band) => band.count));
  const figures = [
    [say("reports.average"), average(paper.average, "points")],
    [say("reports.median"), score(paper.median)],
    [say("reports.lowest"), score(paper.lowest)],
    [say("reports.highest"), score(paper.highest)],
  ];

  return (
    <EdgeCard>
      <View>
        <Type variant="cardTitle" role="heading">
          {say("reports.spread")}
        </Type>
        <Type variant="second">
          {dotted(
            say("reports.resultCount", { count: paper.resultCount }),
            say("reports.outOf", { points: score(paper.outOf) }),
          )}
        </Type>
      </View>
      <EqualColumns>
        {figures.map(([label, figure]) => (
          <View key={label} accessible aria-label={`${label}: ${figure}`}>
            <Type
              variant="figure"
              color={kinds.reports.figure}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {figure}
            </Type>
            <Type variant="second" maxFontSizeMultiplier={1.15}>
              {label}
            </Type>
          </View>
        ))}
      </EqualColumns>
      <Across gap={0} style={styles.plot}>
        {paper.bands.map((band, index) => (
          <BandColumn key={index} band={band} mostStudents={mostStudents} />
        ))}
      </Across>
      <Type variant="second">{say("reports.spreadKey")}</Type>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: "flex-end" },
  column: {
    marginHorizontal: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: kinds.reports.edge,
  },
  axis: { paddingTop: 4, borderTopWidth: 1, borderTopColor: palette.outline },
});
