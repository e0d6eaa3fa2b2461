import { useWording } from "../../hooks/wording.js";
import { outcomeLabel, weakestFirst } from "../../services/report-figures.js";
import { SuccessChart } from "./SuccessChart.js";

export function OutcomeChart({ outcomes, threshold, onPick }) {
  const { say } = useWording();
  const bars = weakestFirst(outcomes).map((outcome) => ({
    id: outcome.outcomeId,
    label: outcomeLabel(outcome),
    value: outcome.success,
    onPress: onPick && (() => onPick(outcome.outcomeId)),
  }));
  return <SuccessChart title={say("reports.byOutcome")} bars={bars} threshold={threshold} />;
}
