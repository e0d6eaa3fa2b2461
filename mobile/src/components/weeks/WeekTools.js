import { dateAfter, mondayOf } from "@chalkbell/shared/time.js";
import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMay } from "../../hooks/runtime.js";
import { useSharePdf } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { RecordCard } from "../Cards.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { GroupHeading } from "../Type.js";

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

function WeekPrintPanel({ date, onClose }) {
  const { say } = useWording();
  const [span, setSpan] = useState({ from: mondayOf(date), to: dateAfter(mondayOf(date), 13) });

  return (
    <BottomPanel title={say("weeks.print")} onClose={onClose}>
      <MomentBox
        mode="date"
        label={say("weeks.firstDay")}
        value={span.from}
        onChange={(from) => setSpan({ from, to: dateAfter(from, 13) })}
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

/** Below the calendar: planning a whole exam week, and printing the one that `date` is in. */
export function WeekTools({ date }) {
  const { say } = useWording();
  const router = useRouter();
  const mayPlan = useMay("sessions.write");
  const [isPrinting, setPrinting] = useState(false);

  return (
    <View style={styles.tools}>
      <GroupHeading>{say("weeks.heading")}</GroupHeading>
      {mayPlan && (
        <RecordCard
          kind="brand"
          icon="sparkles"
          title={say("weeks.plan")}
          subtitle={say("weeks.planHint")}
          onPress={() => router.push("/exam-weeks/new")}
        />
      )}
      <RecordCard
        kind="neutral"
        icon="print"
        title={say("weeks.print")}
        onPress={() => setPrinting(true)}
      />
      {isPrinting && <WeekPrintPanel date={date} onClose={() => setPrinting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ tools: { gap: sizes.gap } });
