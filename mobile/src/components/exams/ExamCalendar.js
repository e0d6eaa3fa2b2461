import { dateIn } from "@chalkbell/shared/time.js";
import { groupBy } from "es-toolkit";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/clock.js";
import { useMonthSessions } from "../../hooks/exams.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { daysOfWeek } from "../../services/calendar.js";
import { EdgeCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { WeekStepper } from "../PeriodBar.js";
import { CardList } from "../Scroller.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { WeekTools } from "../weeks/WeekTools.js";
import { MarkingDue } from "./MarkingDue.js";
import { MonthGrid } from "./MonthGrid.js";
import { OwnDuties } from "./OwnDuties.js";
import { SessionCard } from "./SessionCard.js";

/** The month with one day's sessions, or a whole week's. `onSchedule` is left out for teachers. */
export function ExamCalendar({ view, date, onDateChange, onSchedule, header }) {
  const { timeZone } = useSignedIn().institution;
  const { say, day } = useWording();
  const now = useNow();
  const today = dateIn(now, timeZone);
  const sessions = useMonthSessions(date);

  const sessionsByDate = useMemo(
    () => groupBy(sessions.data ?? [], (session) => dateIn(session.start, timeZone)),
    [sessions.data, timeZone],
  );
  const dates = view === "month" ? [date] : daysOfWeek(date);
  const rows = dates
    .filter((shown) => sessionsByDate[shown])
    .flatMap((shown) => [
      {
        id: shown,
        heading: shown === today ? `${say("common.today")}, ${day(shown)}` : day(shown),
      },
      ...sessionsByDate[shown],
    ]);

  const period =
    view === "month" ? (
      <MonthGrid
        date={date}
        today={today}
        sessionsByDate={sessionsByDate}
        onChange={onDateChange}
      />
    ) : (
      <EdgeCard style={styles.week}>
        <WeekStepper date={date} onChange={onDateChange} />
      </EdgeCard>
    );

  // An exam week's list is long, so there they go above it.
  const tools = <WeekTools date={date} />;
  const empty = (
    <Vacancy
      kind="exams"
      icon="calendar"
      title={say("exams.noneScheduled")}
      message={view === "month" && day(date)}
      action={onSchedule && { label: say("exams.scheduleOne"), icon: "add", onPress: onSchedule }}
    />
  );

  return (
    <CardList
      key={view}
      items={rows}
      ListFooterComponent={view === "month" ? tools : null}
      header={
        <>
          {header}
          <OwnDuties />
          <MarkingDue />
          {period}
          {view === "week" && tools}
        </>
      }
      empty={<Loaded reads={[sessions]}>{() => empty}</Loaded>}
      renderItem={(row) =>
        row.heading ? (
          <GroupHeading>{row.heading}</GroupHeading>
        ) : (
          <SessionCard session={row} now={now} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ week: { padding: 4 } });
