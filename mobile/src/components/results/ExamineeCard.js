import { useScoreText } from "../../hooks/results.js";
import { useWording } from "../../hooks/wording.js";
import { palette } from "../../theme/index.js";
import { RecordCard } from "../Cards.js";
import { Type } from "../Type.js";

export function ScoreOutOf({ score, outOf, variant = "figure" }) {
  const { say } = useWording();
  const scoreText = useScoreText();
  const figures = { score: scoreText(score), outOf: scoreText(outOf) };
  return (
    <Type
      variant={variant}
      color={palette.brandText}
      aria-label={say("results.scoreOutOf", figures)}
    >
      {figures.score}
      <Type variant="second"> / {figures.outOf}</Type>
    </Type>
  );
}

/** Whose sheet this is, and its score so far. */
export function ExamineeCard({ student, score, outOf }) {
  const { say } = useWording();
  const { fullName, className, number } = student;
  return (
    <RecordCard
      kind="students"
      edge="top"
      icon="person"
      title={fullName}
      subtitle={say("exams.classAndNumber", { className, number })}
      trailing={<ScoreOutOf score={score} outOf={outOf} />}
    />
  );
}
