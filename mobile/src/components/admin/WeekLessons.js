import { MONDAY_FIRST } from "@chalkbell/shared/time.js";
import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../hooks/school.js";
import { useHasLargeText } from "../../hooks/text-size.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard, RecordCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { CardList } from "../Scroller.js";
import { GroupHeading, Type } from "../Type.js";
import { RECORD_LOOKS } from "./record-looks.js";

const { kind } = RECORD_LOOKS.lessons;

function TimedLesson({ lesson, title, subtitle }) {
  const router = useRouter();
  const card = { kind, onPress: () => router.push(`/manage/lessons/${lesson.id}`) };

  if (useHasLargeText()) {
    const hours = `${lesson.startTime}–${lesson.endTime}`;
    return <RecordCard {...card} title={`${hours}\n${title}`} subtitle={subtitle} />;
  }
  return (
    <EdgeCard {...card}>
      <Across gap={14}>
        <View style={styles.times}>
          <Type variant="cardTitle" color={kinds[kind].figure} style={styles.digits}>
            {lesson.startTime}
          </Type>
          <Type variant="second" style={styles.digits}>
            {lesson.endTime}
          </Type>
        </View>
        <Grow>
          <Type variant="cardTitle">{title}</Type>
          <Type variant="second">{subtitle}</Type>
        </Grow>
        <Glyph name="chevron-forward" color={palette.text} />
      </Across>
    </EdgeCard>
  );
}

/** Lessons under a heading for each day. They all share `ownerField`, so their cards leave it out. */
export function WeekLessons({ lessons = [], ownerField, ...list }) {
  const { weekday } = useWording();
  const subjectName = useNames("/subjects");
  const namers = {
    classId: useNames("/classes"),
    teacherId: useNames("/users"),
    roomId: useNames("/rooms"),
  };

  const items = MONDAY_FIRST.flatMap((day) => {
    const ofDay = lessons.filter((lesson) => lesson.day === day);
    return ofDay.length > 0 ? [{ id: `day-${day}`, heading: weekday(day) }, ...ofDay] : [];
  });

  const whoAndWhere = (lesson) =>
    Object.entries(namers)
      .filter(([field]) => field !== ownerField && lesson[field])
      .map(([field, nameOf]) => nameOf(lesson[field]))
      .join(" · ");

  return (
    <CardList
      items={items}
      renderItem={(item) =>
        item.heading ? (
          <GroupHeading>{item.heading}</GroupHeading>
        ) : (
          <TimedLesson
            lesson={item}
            title={subjectName(item.subjectId)}
            subtitle={whoAndWhere(item)}
          />
        )
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  times: { alignItems: "flex-end" },
  digits: { fontVariant: ["tabular-nums"] },
});
