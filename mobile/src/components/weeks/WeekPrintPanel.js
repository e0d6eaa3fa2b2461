import { dateAfter, mondayOf } from "@chalkbell/shared/time.js";
import { useState } from "react";
import { useSharePdf } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { MomentBox } from "../fields/MomentEntry.js";

const fortnightFrom = (from) => ({ from, to: dateAfter(from, 13) });

function PrintButton({ page, label, span }) {
  const share = useSharePdf();
  const request = {
    path: `/exam-weeks/print/${page}`,
    params: span,
    name: `${label} ${span.from}`,
  };
  return (
    <BigButton
      tone="plain"
      icon="share-outline"
      label={label}
      isBusy={share.isPending}
      onPress={() => share.mutate(request)}
    />
  );
}

export function WeekPrintPanel({ date, onClose }) {
  const { say } = useWording();
  const [span, setSpan] = useState(fortnightFrom(mondayOf(date)));

  return (
    <BottomPanel title={say("weeks.print")} onClose={onClose}>
      <MomentBox
        mode="date"
        label={say("weeks.firstDay")}
        value={span.from}
        onChange={(from) => setSpan(fortnightFrom(from))}
      />
      <MomentBox
        mode="date"
        label={say("weeks.lastDay")}
        value={span.to}
        onChange={(to) => setSpan({ ...span, to })}
      />
      <PrintButton page="timetable" label={say("weeks.timetable")} span={span} />
      <PrintButton page="duty-roster" label={say("weeks.dutyRoster")} span={span} />
    </BottomPanel>
  );
}
