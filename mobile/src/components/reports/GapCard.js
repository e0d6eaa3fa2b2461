import { StyleSheet, useWindowDimensions } from "react-native";
import { useReportLinks } from "../../hooks/reports-links.js";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { usePlannedOn } from "../../hooks/reports.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { sizes } from "../../theme/index.js";
import { Across } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { openingWords } from "../outcome-text.js";
import { StatusTag } from "../StatusTag.js";
import { Tappable } from "../Tappable.js";
import { MAX_TEXT_SCALE, Type } from "../Type.js";

// The least width for the outcome's words. Larger text needs more, and the tag then goes below.
const WORDS_WIDTH = 130;

export const gapKey = ({ classId, outcomeId }) => `${classId} ${outcomeId}`;

/** The card holds two buttons side by side, since VoiceOver cannot reach one inside another. */
export function GapCard({ gap, threshold, filters }) {
  const { say, date } = useWording();
  const { success } = useFigureWords();
  const { openGap, planLesson } = useReportLinks();
  const plannedOn = usePlannedOn(gap);
  const minWidth = WORDS_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const { className, outcome } = gap;

  return (
    <EdgeCard kind="bad">
      <Across wraps>
        <Tappable style={[styles.words, { minWidth }]} onPress={() => openGap(gap, filters)}>
          <Type variant="cardTitle">{openingWords(outcome.text)}</Type>
          <Type variant="second">
            {dotted(!filters.classId && className, outcome.code, success(gap.success, threshold))}
          </Type>
        </Tappable>
        {plannedOn ? (
          <Across style={styles.end}>
            <StatusTag
              kind="good"
              icon="checkmark-circle"
              label={say("reports.planned", { date: date(plannedOn, "d MMM") })}
            />
          </Across>
        ) : (
          <Tappable
            aria-label={`${say("reports.planLesson")}: ${className}, ${outcome.code}`}
            style={styles.end}
            onPress={() => planLesson(gap)}
          >
            <StatusTag kind="brand" label={say("reports.planLesson")} />
          </Tappable>
        )}
      </Across>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: sizes.touch, justifyContent: "center" },
  end: { minHeight: sizes.touch, justifyContent: "center" },
});
