import { MONDAY_FIRST } from "@chalkbell/shared/time.js";
import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { isSameMonth, monthBeside, weeksOfMonth } from "../../services/calendar.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { Across } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { PeriodBar } from "../PeriodBar.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

const MAX_DOTS = 3;

function CalendarDay({ date, count, isChosen, isToday, isInMonth, onPress }) {
  const { say, day } = useWording();
  const ink = isInMonth ? palette.text : palette.faintText;

  return (
    <Tappable
      aria-label={`${day(date)}, ${say("exams.sessionCount", { count })}`}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
        <Type
          variant={isChosen || isToday ? "cardTitle" : "body"}
          color={isChosen ? palette.onDark : ink}
          maxFontSizeMultiplier={1.2}
        >
          {Number(date.slice(8))}
        </Type>
      </View>
      <Across gap={2}>
        {range(Math.min(count, MAX_DOTS)).map((dot) => (
          <View key={dot} style={styles.dot} />
        ))}
      </Across>
    </Tappable>
  );
}

export function MonthGrid({ date, today, sessionsByDate, onChange }) {
  const wording = useWording();

  function step(direction) {
    const first = monthBeside(date, direction);
    onChange(isSameMonth(first, today) ? today : first);
  }

  return (
    <EdgeCard style={styles.card}>
      <PeriodBar unit="month" label={wording.date(date, "LLLL yyyy")} onStep={step} />
      <Across gap={0} aria-hidden>
        {MONDAY_FIRST.map((day) => (
          <Type key={day} variant="second" centered style={styles.weekday}>
            {wording.weekday(day, "narrow")}
          </Type>
        ))}
      </Across>
      {weeksOfMonth(date).map((week) => (
        <Across key={week[0]} gap={0}>
          {week.map((day) => (
            <CalendarDay
              key={day}
              date={day}
              count={sessionsByDate[day]?.length ?? 0}
              isChosen={day === date}
              isToday={day === today}
              isInMonth={isSameMonth(day, date)}
              onPress={() => onChange(day)}
            />
          ))}
        </Across>
      ))}
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  weekday: { flex: 1, marginBottom: 4 },
  day: { flex: 1, height: sizes.touch, alignItems: "center", gap: 2 },
  disc: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: 16,
  },
  today: { borderColor: palette.brand },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: kinds.exams.edge },
});
