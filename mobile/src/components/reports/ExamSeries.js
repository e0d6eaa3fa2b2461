import { StyleSheet, View } from "react-native";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { kinds, palette } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { Type } from "../Type.js";
import { SuccessChart } from "./SuccessChart.js";

// More would be too thin to tell apart on a phone.
const MAX_COLUMNS = 60;
const MAX_LABELLED_COLUMNS = 8;

/** Hidden from screen readers, since the bars below it say the same. */
function TrendColumns({ exams, threshold }) {
  const { date } = useWording();
  const { success } = useFigureWords();
  const dayOf = (exam) => exam.date && date(exam.date, "d MMM");
  const colorOf = (value) => kinds[value < threshold ? "bad" : "reports"].edge;

  return (
    <View aria-hidden style={styles.chart}>
      {exams.length <= MAX_LABELLED_COLUMNS && (
        <Across gap={0}>
          {exams.map(({ id, value }) => (
            <Grow key={id}>
              <Type variant="small" centered maxFontSizeMultiplier={1.2}>
                {success(value, threshold)}
              </Type>
            </Grow>
          ))}
        </Across>
      )}
      <View style={styles.plot}>
        {exams.map(({ id, value }) => (
          <View key={id} style={styles.slot}>
            <View
              style={[styles.column, { height: `${value}%`, backgroundColor: colorOf(value) }]}
            />
          </View>
        ))}
        <View style={[styles.threshold, { bottom: `${threshold}%` }]} />
      </View>
      <Across style={styles.ends}>
        <Type variant="small">{dayOf(exams[0])}</Type>
        <Type variant="small">{dayOf(exams.at(-1))}</Type>
      </Across>
    </View>
  );
}

/** `exams` are a SuccessChart's bars with a `date`, oldest first. They are listed newest first. */
export function ExamSeries({ title, exams, threshold }) {
  const { date } = useWording();
  const drawn = exams.filter((exam) => exam.value !== null).slice(-MAX_COLUMNS);
  const bars = exams
    .map((exam) => ({ ...exam, detail: dotted(exam.date && date(exam.date), exam.detail) }))
    .reverse();

  return (
    <SuccessChart title={title} bars={bars} threshold={threshold}>
      {drawn.length > 1 && <TrendColumns exams={drawn} threshold={threshold} />}
    </SuccessChart>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  plot: {
    height: 110,
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
    backgroundColor: palette.page,
  },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  column: { width: "70%", maxWidth: 36, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  threshold: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1.5,
    backgroundColor: palette.text,
  },
  ends: { justifyContent: "space-between" },
});
