import { dotted } from "../services/dotted.js";
import { shownSuccess } from "../services/report-figures.js";
import { useScoreText } from "./results.js";
import { useWording } from "./wording.js";

const NO_FIGURE = "–";

/** Figures as words. Each gives a dash where there was nothing to judge. */
export function useFigureWords() {
  const { say, number, percent } = useWording();
  const orDash =
    (word) =>
    (figure, ...rest) =>
      figure === null ? NO_FIGURE : word(figure, ...rest);

  return {
    score: useScoreText(),
    average: orDash((mean, unit) => (unit === "points" ? number(mean) : percent(mean, 1))),
    success: orDash((success, threshold) => percent(shownSuccess(success, threshold), 2)),
    missing: ({ absentCount, awaitingCount }) =>
      dotted(
        absentCount > 0 && say("reports.absent", { students: absentCount }),
        awaitingCount > 0 && say("reports.awaiting", { students: awaitingCount }),
      ),
  };
}
