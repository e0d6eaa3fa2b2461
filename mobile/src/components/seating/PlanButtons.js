import { isOverCapacity } from "@chalkbell/shared/seating.js";
import { useWording } from "../../hooks/wording.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { TheirsOrMine } from "../TheirsOrMine.js";
import { GlyphButton } from "../Tappable.js";

export function PlanButtons({ draft }) {
  const { say } = useWording();
  if (draft.isOvertaken) {
    return (
      <TheirsOrMine
        title={say("seating.overtaken")}
        message={say("seating.overtakenAdvice")}
        draft={draft}
      />
    );
  }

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
            tone={draft.plan.seats.length === 0 ? "main" : "plain"}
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
