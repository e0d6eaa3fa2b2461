import { useRouter } from "expo-router";
import { View } from "react-native";
import { useStore } from "zustand";
import { useRuntime, useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { MenuLine } from "../MenuLine.js";
import { GlyphButton } from "../Tappable.js";
import { Type } from "../Type.js";

// The timetable names the staff, classes, rooms and subjects, so it comes after them.
const SET_UP_STEPS = [
  { records: "students", href: "/manage/import?kind=students" },
  // A new institution already has its first administrator.
  { records: "users", href: "/manage/import?kind=staff", atStart: 1 },
  { records: "rooms", href: "/manage/rooms/new" },
  { records: "outcomes", href: "/manage/import?kind=outcomes" },
  { records: "lessons", href: "/manage/import?kind=timetable" },
  { records: "devices", href: "/manage/devices" },
];

/** What a new school should add next. It can be hidden, since not every school has boards. */
export function SetUpChecklist({ counts }) {
  const { institution } = useSignedIn();
  const { preferences } = useRuntime();
  const { say } = useWording();
  const router = useRouter();
  const isHidden = useStore(preferences, (state) => state.checklistHiddenFor === institution.id);

  const isDone = ({ records, atStart = 0 }) => counts[records] > atStart;
  const progress = { done: SET_UP_STEPS.filter(isDone).length, total: SET_UP_STEPS.length };
  if (isHidden || progress.done === progress.total) return null;

  return (
    <EdgeCard kind="brand" edge="top">
      <Across>
        <Grow>
          <Type variant="cardTitle" role="heading">
            {say("admin.setUp.title")}
          </Type>
          <Type variant="second">{say("admin.setUp.progress", progress)}</Type>
        </Grow>
        {progress.done > 0 && (
          <GlyphButton
            icon="close"
            label={say("admin.setUp.hide")}
            onPress={() => preferences.setState({ checklistHiddenFor: institution.id })}
          />
        )}
      </Across>
      <View>
        {SET_UP_STEPS.map((step) => (
          <MenuLine
            key={step.records}
            icon={isDone(step) ? "checkmark-circle" : "ellipse-outline"}
            iconColor={isDone(step) ? kinds.good.solid : palette.outline}
            label={say(`admin.setUp.${step.records}`)}
            detail={say(isDone(step) ? "admin.setUp.done" : `admin.setUp.${step.records}Hint`)}
            trailing={<Glyph name="chevron-forward" />}
            onPress={() => router.push(step.href)}
          />
        ))}
      </View>
    </EdgeCard>
  );
}
