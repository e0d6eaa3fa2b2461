import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useWording } from "../hooks/wording.js";
import { kinds } from "../theme/index.js";
import { Across, Grow } from "./Across.js";
import { EdgeCard } from "./Cards.js";
import { Glyph } from "./Glyph.js";
import { Type } from "./Type.js";

const ICONS = { bad: "alert-circle", warning: "warning", good: "checkmark-circle" };

/** A banner. Children, such as a button, go below its words. Bad news is read out when it appears. */
export function Callout({
  kind,
  icon = ICONS[kind] ?? "information-circle",
  title,
  message,
  children,
}) {
  const { figure } = kinds[kind];

  useEffect(() => {
    if (kind === "bad") AccessibilityInfo.announceForAccessibility(title);
  }, [kind, title]);

  return (
    <EdgeCard kind={kind}>
      <Across accessible role={kind === "bad" ? "alert" : undefined}>
        <Glyph name={icon} size={22} color={figure} />
        <Grow>
          <Type variant="strong" color={figure}>
            {title}
          </Type>
          {Boolean(message) && (
            <Type variant="second" color={figure}>
              {message}
            </Type>
          )}
        </Grow>
      </Across>
      {children}
    </EdgeCard>
  );
}

/** One line in a footer on why its button did nothing. It is read out when it appears. */
export function ProblemLine({ text }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Type variant="label" color={kinds.bad.solid}>
      {text}
    </Type>
  );
}

/** Why a write failed, or nothing if it did not. */
export function WriteProblem({ problem }) {
  const { say, explain } = useWording();
  if (!problem) return null;
  const advice = {
    unreachable: say("common.needsConnection"),
    stale_version: say("common.reviewAndSave"),
  };
  return <Callout kind="bad" title={explain(problem)} message={advice[problem.code]} />;
}
