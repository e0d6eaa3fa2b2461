import { useScoreText } from "../../hooks/results.js";
import { useHasLargeText } from "../../hooks/text-size.js";
import { useWording } from "../../hooks/wording.js";
import { palette } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { KindMark } from "../Glyph.js";
import { Type } from "../Type.js";

// The card stays on the screen, and must leave room for the answers below it.
const PINNED_TEXT = { maxFontSizeMultiplier: 1.2 };

export function ScoreOutOf({ score, outOf, variant = "figure" }) {
  const { say } = useWording();
  const scoreText = useScoreText();
  const figures = { score: scoreText(score), outOf: scoreText(outOf) };
  return (
    <Type
      variant={variant}
      color={palette.brandText}
      aria-label={say("results.scoreOutOf", figures)}
      {...PINNED_TEXT}
    >
      {figures.score}
      <Type variant="second" {...PINNED_TEXT}>{` / ${figures.outOf}`}</Type>
    </Type>
  );
}

/** Whose sheet this is, and its score so far. */
export function ExamineeCard({ student, score, outOf }) {
  const { say } = useWording();
  const hasLargeText = useHasLargeText();
  const { fullName, className, number } = student;
  return (
    <EdgeCard kind="students" edge="top">
      <Across>
        {!hasLargeText && <KindMark kind="students" icon="person" />}
        <Grow>
          <Type variant="cardTitle" {...PINNED_TEXT}>
            {fullName}
          </Type>
          <Type variant="second" {...PINNED_TEXT}>
            {say("exams.classAndNumber", { className, number })}
          </Type>
        </Grow>
        <ScoreOutOf score={score} outOf={outOf} />
      </Across>
    </EdgeCard>
  );
}
