import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useNow } from "../hooks/clock.js";
import { useBacklog, useOldestShownRead } from "../hooks/offline.js";
import { useServerAnswers } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { Grow } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

const HEIGHT = 32;

function Line({ kind, icon, text, onPress }) {
  const Container = onPress ? Tappable : View;
  return (
    <Container
      onPress={onPress}
      hitSlop={{ top: sizes.touch - HEIGHT }}
      style={[styles.line, { backgroundColor: kinds[kind].solid }]}
    >
      <Glyph name={icon} size={16} color={palette.onDark} />
      <Grow>
        <Type variant="label" color={palette.onDark}>
          {text}
        </Type>
      </Grow>
      {onPress && <Glyph name="chevron-forward" size={16} color={palette.onDark} />}
    </Container>
  );
}

function OfflineLine() {
  const { say, ago } = useWording();
  const now = useNow();
  const fetchedAt = useOldestShownRead();
  const text = fetchedAt
    ? say("offline.showingCopy", { ago: ago(fetchedAt, now) })
    : say("common.offline");
  return <Line kind="neutral" icon="cloud-offline-outline" text={text} />;
}

function BacklogLine({ isOnline }) {
  const { say } = useWording();
  const router = useRouter();
  const { waitingCount, attentionCount, isSlow } = useBacklog();
  const open = () => router.navigate("/unsent");

  if (attentionCount > 0) {
    const text = say("offline.needAttention", { count: attentionCount });
    return <Line kind="bad" icon="alert-circle-outline" text={text} onPress={open} />;
  }
  if (waitingCount === 0 || (isOnline && !isSlow)) return null;
  const text = say("offline.waitingToSync", { count: waitingCount });
  return <Line kind="warning" icon="cloud-upload-outline" text={text} onPress={open} />;
}

/** Says nothing while the server answers and has all of the user's work. */
export function ConnectionStrip() {
  const isOnline = useServerAnswers();
  return (
    <>
      {!isOnline && <OfflineLine />}
      <BacklogLine isOnline={isOnline} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
  },
});
