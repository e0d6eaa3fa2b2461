import { useLocalSearchParams, useRouter } from "expo-router";
import { PlusButton } from "../../../src/components/BigButton.js";
import { AdminNotices } from "../../../src/components/exams/AdminNotices.js";
import { EveryExam } from "../../../src/components/exams/EveryExam.js";
import { ExamCalendar } from "../../../src/components/exams/ExamCalendar.js";
import { Page } from "../../../src/components/Page.js";
import { Segments } from "../../../src/components/Segments.js";
import { useToday } from "../../../src/hooks/clock.js";
import { useMay, useSignedIn } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

const VIEWS = ["month", "week", "all"];

export default function ExamsTab() {
  const { institution } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const mayWrite = useMay("sessions.write");
  const isAdmin = useMay("school.write");
  const today = useToday();
  const { view = "month", date = today } = useLocalSearchParams();

  const isList = view === "all";
  const add = mayWrite
    ? () => router.push(isList ? "/exams/new" : `/sessions/new?date=${date}`)
    : undefined;
  const header = (
    <>
      {isAdmin && <AdminNotices />}
      <Segments
        choices={VIEWS.map((value) => ({ value, label: say(`exams.views.${value}`) }))}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
    </>
  );

  return (
    <Page
      isTab
      kind="exams"
      icon="calendar"
      title={say("common.tabs.exams")}
      subtitle={institution.name}
      floating={
        add && (
          <PlusButton label={say(isList ? "exams.newExam" : "exams.newSession")} onPress={add} />
        )
      }
    >
      {isList ? (
        <EveryExam header={header} onCreate={add} />
      ) : (
        <ExamCalendar
          header={header}
          view={view}
          date={date}
          onDateChange={(chosen) => router.setParams({ date: chosen })}
          onSchedule={add}
        />
      )}
    </Page>
  );
}
