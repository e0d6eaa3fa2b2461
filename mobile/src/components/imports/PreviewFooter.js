import { useFeedback } from "../../hooks/feedback.js";
import { useWording } from "../../hooks/wording.js";
import { changesSchool, leftOutCount } from "../../services/import-report.js";
import { BigButton } from "../BigButton.js";
import { Callout, WriteProblem } from "../Callout.js";
import { Type } from "../Type.js";
import { ReadingProblem } from "./ReadingChoices.js";

function SavingProblem({ kind, problem }) {
  const { say } = useWording();
  if (problem?.code !== "unreachable") return <WriteProblem problem={problem} />;
  return (
    <Callout
      kind="bad"
      icon="cloud-offline"
      title={say("imports.noAnswer.title")}
      message={say(kind === "staff" ? "imports.noAnswer.staffAdvice" : "imports.noAnswer.advice")}
    />
  );
}

export function PreviewFooter({ flow }) {
  const { say } = useWording();
  const { confirm } = useFeedback();
  const { kind, request, report, preview, saving, mayBeSaved } = flow;

  // The preview on the screen is then not of the choices that would be saved.
  if (preview.isError) return <ReadingProblem flow={flow} />;

  const { removed } = report.counts;
  const leftOut = leftOutCount(report);
  const hasWork = changesSchool(report) || request.renewPasswords || mayBeSaved;
  const saveLabel = say(mayBeSaved ? "imports.saveAgain" : "common.save");

  const agreesToRemoval = () =>
    confirm({
      title: say(`imports.removal.${kind}.question`, { count: removed }),
      message: say(`imports.removal.${kind}.message`),
      action: say(`imports.removal.${kind}.action`),
      isDestructive: true,
    });

  async function save() {
    if (removed === 0 || (await agreesToRemoval())) flow.save();
  }

  return (
    <>
      <SavingProblem kind={kind} problem={saving.error} />
      {leftOut > 0 && (
        <Type variant="label" centered>
          {say("imports.willLeaveOut", { count: leftOut })}
        </Type>
      )}
      <BigButton
        icon="checkmark"
        label={hasWork ? saveLabel : say("imports.nothingToSave")}
        disabled={!hasWork}
        isBusy={preview.isPending || saving.isPending}
        onPress={save}
      />
    </>
  );
}
