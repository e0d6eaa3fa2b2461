import { useRouter } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";
import { useNow } from "../hooks/clock.js";
import { useEveryDraft } from "../hooks/drafts.js";
import { useBacklog, useOldestShownRead } from "../hooks/offline.js";
import { useServerAnswers } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { Grow } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

const HEIGHT = 32;

function Strip({ kind, icon, onPress, children }) {
  const Container = onPress ? Tappable : View;
  return (
    <Container
      onPress={onPress}
      hitSlop={{ top: sizes.touch - HEIGHT }}
      style={[styles.strip, { backgroundColor: kinds[kind].solid }]}
    >
      <Glyph name={icon} size={16} color={palette.onDark} />
      <Grow>{children}</Grow>
      {onPress && <Glyph name="chevron-forward" size={16} color={palette.onDark} />}
    </Container>
  );
}

// The strip is on every screen, so with large text it must not take much of a small one.
const StripText = (props) => (
  <Type color={palette.onDark} maxFontSizeMultiplier={1.15} {...props} />
);

function OfflineNote({ variant }) {
  const { say, ago } = useWording();
  const now = useNow();
  const fetchedAt = useOldestShownRead();
  return (
    <StripText variant={variant}>
      {fetchedAt ? say("offline.showingCopy", { ago: ago(fetchedAt, now) }) : say("common.offline")}
    </StripText>
  );
}

/** Says nothing while the server answers and has all of the user's work. */
export function ConnectionStrip() {
  const { say } = useWording();
  const router = useRouter();
  const isOnline = useServerAnswers();
  const { name: screen } = useRoute();
  const { waitingCount, readCount, isSlow, ...backlog } = useBacklog();
  const refusedDrafts = useEveryDraft().filter((draft) => draft.problem);

  // On the scanning screen the user is already attending to the photos.
  const isScanning = screen === "exams/[id]/scan";
  const refusedCount = isScanning ? refusedDrafts.length : backlog.refusedCount;
  const open = screen === "unsent" ? undefined : () => router.push("/unsent");

  const backlogStrip = (kind, icon, text) => (
    <Strip kind={kind} icon={icon} onPress={open}>
      <StripText variant="label">{text}</StripText>
      {!isOnline && <OfflineNote variant="small" />}
    </Strip>
  );

  if (refusedCount > 0) {
    const text = say("offline.needAttention", { count: refusedCount });
    return backlogStrip("bad", "alert-circle-outline", text);
  }
  if (waitingCount > 0 && (isSlow || !isOnline)) {
    const text = say("offline.waitingToSync", { count: waitingCount });
    return backlogStrip("warning", "cloud-upload-outline", text);
  }
  if (readCount > 0 && !isScanning) {
    return backlogStrip("warning", "scan", say("scans.stages.read", { count: readCount }));
  }
  if (isOnline) return null;
  return (
    <Strip kind="neutral" icon="cloud-offline-outline">
      <OfflineNote variant="label" />
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
  },
});
