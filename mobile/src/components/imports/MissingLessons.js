import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useRowWording } from "../../hooks/imports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { EdgeCard, RecordCard } from "../Cards.js";
import { SwitchBox } from "../fields/SwitchEntry.js";

/** The school's lessons that the file leaves out, which a new term's timetable replaces. */
export function MissingLessons({ flow }) {
  const { say } = useWording();
  const { describe } = useRowWording("timetable");
  const [isOpen, setOpen] = useState(false);
  const { missing } = flow.report;
  if (missing.length === 0) return null;

  function lessonCard({ item }) {
    const { title, detail } = describe(item);
    return <RecordCard accessible title={title} subtitle={detail} />;
  }

  return (
    <EdgeCard kind="warning">
      <SwitchBox
        label={say("imports.replace.label")}
        hint={say("imports.replace.hint", { count: missing.length })}
        value={Boolean(flow.request.replace)}
        onChange={(replace) => flow.revise({ replace })}
      />
      <BigButton tone="plain" label={say("imports.replace.show")} onPress={() => setOpen(true)} />
      {isOpen && (
        <BottomPanel title={say("imports.replace.title")} onClose={() => setOpen(false)}>
          <FlatList data={missing} renderItem={lessonCard} contentContainerStyle={styles.list} />
        </BottomPanel>
      )}
    </EdgeCard>
  );
}

const styles = StyleSheet.create({ list: { gap: sizes.gap } });
