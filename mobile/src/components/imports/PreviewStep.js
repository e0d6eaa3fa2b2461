import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { Page } from "../Page.js";
import { GlyphButton } from "../Tappable.js";
import { Conflicts } from "./Conflicts.js";
import { FileLines } from "./FileLines.js";
import { MissingLessons } from "./MissingLessons.js";
import { MissingStudents } from "./MissingStudents.js";
import { PasswordRenewal } from "./PasswordRenewal.js";
import { PreviewFooter } from "./PreviewFooter.js";
import { ReadingChoices } from "./ReadingChoices.js";
import { CountTiles, FileNotices, NewRecords } from "./ReportSummary.js";

/** What saving would do, with the choices that change it. */
export function PreviewStep({ flow, ...header }) {
  const { say } = useWording();
  const { kind, report, picking, saving } = flow;

  const anotherFile = (
    <GlyphButton
      icon="folder-open-outline"
      label={say("imports.file.chooseAnother")}
      isBusy={picking.isPending}
      disabled={saving.isPending}
      onPress={() => picking.mutate()}
    />
  );

  return (
    <Page action={anotherFile} footer={<PreviewFooter flow={flow} />} {...header}>
      <View style={[styles.body, saving.isPending && styles.waiting]}>
        <FileLines kind={kind} report={report}>
          <ReadingChoices flow={flow} />
          <CountTiles report={report} />
          <FileNotices report={report} />
          {kind === "students" && <Conflicts flow={flow} />}
          {kind === "students" && <MissingStudents flow={flow} />}
          {kind === "staff" && <PasswordRenewal flow={flow} />}
          {kind === "timetable" && <MissingLessons flow={flow} />}
          <NewRecords report={report} />
        </FileLines>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  waiting: { opacity: 0.5, pointerEvents: "none" },
});
