import { useState } from "react";
import { useExamSharing } from "../../hooks/reports-sharing.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { ChoicePanel } from "../ChoicePanel.js";
import { MenuLine } from "../MenuLine.js";

const ICONS = { analysis: "document-text-outline", slips: "cut-outline", workbook: "grid-outline" };

/** Shares the classes that `analysis` covers. Slips are for one class, so of several it asks which. */
export function ExamSharing({ analysis }) {
  const { say } = useWording();
  const sharing = useExamSharing(analysis);
  const [panel, setPanel] = useState(null);
  const close = () => setPanel(null);
  const { classes } = analysis;
  const onlyClass = classes.length === 1 ? classes[0] : undefined;
  const covered = onlyClass?.name ?? say("common.classCount", { count: classes.length });

  function share(document) {
    const needsClass = document === "slips" && !onlyClass;
    setPanel(needsClass ? "classes" : null);
    if (!needsClass) sharing[document](onlyClass);
  }

  return (
    <>
      <BigButton
        icon="share-outline"
        label={say("reports.share")}
        isBusy={sharing.isBusy}
        onPress={() => setPanel("documents")}
      />
      {panel === "documents" && (
        <BottomPanel title={say("reports.shareFor", { classes: covered })} onClose={close}>
          {Object.entries(ICONS).map(([document, icon]) => (
            <MenuLine
              key={document}
              icon={icon}
              label={say(`reports.documents.${document}`)}
              detail={say(`reports.documentNotes.${document}`)}
              onPress={() => share(document)}
            />
          ))}
        </BottomPanel>
      )}
      {panel === "classes" && (
        <ChoicePanel
          title={say("reports.slipsForWhich")}
          choices={classes.map(({ classId, name }) => ({ value: classId, label: name }))}
          onChange={(id) => sharing.slips(classes.find(({ classId }) => classId === id))}
          onClose={close}
        />
      )}
    </>
  );
}
