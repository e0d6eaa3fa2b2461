import { isOverCapacity } from "@chalkbell/shared/seating.js";
import { useWording } from "../../hooks/wording.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { GlyphButton } from "../Tappable.js";

function WhosePlan({ draft }) {
  const { say } = useWording();
  return (
    <Callout
      kind="warning"
      title={say("seating.overtaken")}
      message={say("seating.overtakenAdvice")}
    >
      <EqualColumns>
        <BigButton tone="plain" label={say("seating.takeTheirs")} onPress={draft.takeTheirs} />
        <BigButton tone="plain" label={say("seating.keepMine")} onPress={draft.keepMine} />
      </EqualColumns>
    </Callout>
  );
}

export function PlanButtons({ draft }) {
  const { say } = useWording();
  if (draft.isOvertaken) return <WhosePlan draft={draft} />;

  // Saving a plan unchanged says that someone has looked at what needed attention.
  const hasNews = draft.isChanged || draft.plan.status === "attention";
  return (
    <Across gap={4}>
      {draft.isChanged && (
        <GlyphButton
          icon="arrow-undo-outline"
          label={say("seating.undo")}
          disabled={draft.isBusy}
          onPress={draft.undo}
        />
      )}
      <Grow>
        <EqualColumns>
          <BigButton
            tone="plain"
            icon="shuffle"
            label={say("seating.autoSeat")}
            isBusy={draft.proposing === "auto"}
            disabled={draft.isSaving}
            onPress={draft.autoSeat}
          />
          <BigButton
            icon="checkmark"
            label={say("common.save")}
            isBusy={draft.isSaving}
            disabled={!hasNews || isOverCapacity(draft.plan) || Boolean(draft.proposing)}
            onPress={draft.save}
          />
        </EqualColumns>
      </Grow>
    </Across>
  );
}
