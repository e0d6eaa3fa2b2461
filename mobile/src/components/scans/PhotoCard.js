import { useRouter } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, Image, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useScoreText } from "../../hooks/results.js";
import { usePhone, useServerAnswers, useSignedIn } from "../../hooks/runtime.js";
import { useDiscardPhoto } from "../../hooks/scans.js";
import { useWording } from "../../hooks/wording.js";
import { standingResult } from "../../services/marking-list.js";
import { isUseless, needsRetake } from "../../services/photo-stages.js";
import { entryHref } from "../../services/result-links.js";
import { kinds, palette } from "../../theme/index.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { GlyphButton } from "../Tappable.js";
import { Type } from "../Type.js";

function Thumbnail({ photo }) {
  const uri = usePhone().camera.uriOf(photo.id);
  return <Image source={{ uri }} style={styles.thumbnail} aria-hidden />;
}

export function UnreadPhoto({ photo }) {
  const { say } = useWording();
  const isOnline = useServerAnswers();
  const discard = useDiscardPhoto();
  return (
    <EdgeCard>
      <Across gap={12}>
        <Thumbnail photo={photo} />
        <Grow>
          <Type variant="cardTitle">{say(isOnline ? "scans.reading" : "scans.waiting")}</Type>
          {!isOnline && <Type variant="second">{say("scans.waitingAdvice")}</Type>}
        </Grow>
        {isOnline && <ActivityIndicator size={20} />}
        <GlyphButton
          icon="trash-outline"
          color={palette.secondText}
          label={say("scans.discardPhoto")}
          onPress={() => discard(photo)}
        />
      </Across>
    </EdgeCard>
  );
}

/** The props of the button that mends this photo's problem. */
function useRemedy(photo, onRetake) {
  const { say } = useWording();
  const { photoQueue } = useSignedIn();
  const router = useRouter();
  const { code, details } = photo.problem;

  if (needsRetake(photo)) {
    return { label: say("scans.retake"), icon: "camera-outline", onPress: onRetake };
  }
  if (code === "sheet_out_of_date") {
    const href = entryHref({ examId: photo.target.examId }, { studentId: details.studentId });
    return {
      label: say("results.byHand"),
      icon: "create-outline",
      onPress: () => router.push(href),
    };
  }
  if (isUseless(photo)) return undefined;
  return {
    label: say("common.retry"),
    icon: "refresh",
    onPress: () => photoQueue.readAgain(photo.id),
  };
}

/** `student` is whose sheet it is, where the refusal says so. */
export function RefusedPhoto({ photo, student, onRetake }) {
  const { say, explain } = useWording();
  const { haptics } = usePhone();
  const discard = useDiscardPhoto();
  const remedy = useRemedy(photo, onRetake);
  const scoreText = useScoreText();
  const reason = explain(photo.problem);
  const result = student && standingResult(student);

  useEffect(() => {
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(reason);
  }, [haptics, reason]);

  return (
    <EdgeCard kind="bad">
      <Across gap={12}>
        <Thumbnail photo={photo} />
        <Grow>
          <Across gap={4}>
            <Glyph name="alert-circle" size={16} color={kinds.bad.figure} />
            <Type variant="cardTitle" color={kinds.bad.figure}>
              {say("scans.notRead")}
            </Type>
          </Across>
          <Type variant="second" color={kinds.bad.figure}>
            {reason}
          </Type>
        </Grow>
      </Across>
      {student && (
        <View accessible>
          <Type variant="cardTitle">{student.fullName}</Type>
          {result && (
            <Type variant="second">
              {say("scans.alreadyMarked", { score: scoreText(result.score) })}
            </Type>
          )}
        </View>
      )}
      <EqualColumns>
        <BigButton tone="danger" label={say("common.discard")} onPress={() => discard(photo)} />
        {remedy && !result && <BigButton tone="plain" {...remedy} />}
      </EqualColumns>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 54, height: 72, borderRadius: 8, backgroundColor: palette.hairline },
});
