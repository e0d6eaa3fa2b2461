import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { discriminationBand, outcomeLabel } from "../../services/report-figures.js";
import { kinds } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";
import { ChoiceCounts } from "./ChoiceCounts.js";
import { SuccessBar } from "./SuccessBar.js";

const BAND_LOOKS = {
  good: { kind: "good", icon: "checkmark-circle" },
  fair: { kind: "neutral", icon: "remove-circle" },
  weak: { kind: "warning", icon: "warning" },
  reversed: { kind: "bad", icon: "alert-circle" },
};

function DiscriminationTag({ index }) {
  const { say, number } = useWording();
  const band = discriminationBand(index);
  const label = say(`reports.discrimination.${band}`, { index: number(index, 2) });
  return (
    <Across>
      <StatusTag {...BAND_LOOKS[band]} label={label} />
    </Across>
  );
}

export function QuestionFigures({ question, outcome, threshold }) {
  const { say } = useWording();
  const { score } = useFigureWords();
  const { no, points, voided, success, picks, discrimination, doubt } = question;

  return (
    <EdgeCard kind={doubt && "warning"}>
      <Across>
        <Grow>
          <Type variant="cardTitle" role="heading">
            {say("reports.question", { no })}
          </Type>
        </Grow>
        {voided ? (
          <StatusTag kind="neutral" icon="ban" label={say("reports.voided")} />
        ) : (
          <Type variant="second">
            {say("reports.points", { count: points, points: score(points) })}
          </Type>
        )}
      </Across>
      {!voided && (
        <SuccessBar
          label={outcome ? outcomeLabel(outcome) : say("reports.success")}
          value={success}
          threshold={threshold}
        />
      )}
      {picks && <ChoiceCounts question={question} />}
      {discrimination !== null && <DiscriminationTag index={discrimination} />}
      {doubt && (
        <Type variant="label" color={kinds.warning.figure}>
          {say("reports.doubt", doubt)}
        </Type>
      )}
    </EdgeCard>
  );
}
