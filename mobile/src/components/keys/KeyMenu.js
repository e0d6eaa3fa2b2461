import { isForAllClasses } from "@chalkbell/shared/papers.js";
import { compact } from "es-toolkit";
import { useState } from "react";
import { useFeedback } from "../../hooks/feedback.js";
import { useDeleteKey } from "../../hooks/keys.js";
import { useWording } from "../../hooks/wording.js";
import { classesSitting } from "../../services/key-papers.js";
import { kinds } from "../../theme/index.js";
import { BottomPanel } from "../BottomPanel.js";
import { MenuLine } from "../MenuLine.js";
import { GlyphButton } from "../Tappable.js";
import { PaperPanel } from "./PaperPanel.js";

export function KeyMenu({ exam, draft }) {
  const { say } = useWording();
  const { showProblem } = useFeedback();
  const deletion = useDeleteKey(exam.id);
  const [panel, setPanel] = useState(null);
  const { key } = draft;
  const close = () => setPanel(null);

  function deleteKey() {
    close();
    deletion.mutate(key, { onSuccess: (keys) => keys && draft.open(key), onError: showProblem });
  }

  const lines = compact([
    !isForAllClasses(key) && {
      icon: "create-outline",
      label: say("keys.paper.edit"),
      onPress: () => setPanel("paper"),
    },
    classesSitting(key, exam).length > 1 && {
      icon: "copy-outline",
      label: say("keys.paper.add"),
      detail: say("keys.paper.addDetail"),
      onPress: () => setPanel("split"),
    },
    key.id &&
      key.resultCount === 0 && {
        icon: "trash-outline",
        iconColor: kinds.bad.solid,
        label: say("keys.delete"),
        onPress: deleteKey,
      },
  ]);

  if (lines.length === 0) return null;
  return (
    <>
      <GlyphButton
        icon="ellipsis-horizontal"
        label={say("keys.more")}
        isBusy={deletion.isPending}
        onPress={() => setPanel("menu")}
      />
      {panel === "menu" && (
        <BottomPanel title={say("keys.more")} onClose={close}>
          {lines.map((line) => (
            <MenuLine key={line.label} {...line} />
          ))}
        </BottomPanel>
      )}
      {(panel === "paper" || panel === "split") && (
        <PaperPanel exam={exam} draft={draft} isSplitting={panel === "split"} onClose={close} />
      )}
    </>
  );
}
