import { chunk } from "es-toolkit";
import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";
import { useHasLargeText } from "../../hooks/text-size.js";
import { useWording } from "../../hooks/wording.js";
import { Across, EqualColumns, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { KindMark } from "../Glyph.js";
import { GroupHeading, TIGHT_TEXT_SCALE, Type } from "../Type.js";

const LOOKS = {
  key: { kind: "exams", icon: "key" },
  sheets: { kind: "exams", icon: "print" },
  register: { kind: "brand", icon: "checkbox" },
  absent: { kind: "brand", icon: "person-remove" },
  boards: { kind: "devices", icon: "tv", isTab: true },
  message: { kind: "messages", icon: "megaphone" },
  scan: { kind: "exams", icon: "scan" },
  results: { kind: "exams", icon: "list" },
  report: { kind: "reports", icon: "stats-chart", isTab: true },
};

/** Tiles that lead on, two to a row. `links` maps each step to its address, or to false to leave it out. */
export function StepTiles({ heading, links }) {
  const { say } = useWording();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const steps = Object.keys(links).filter((step) => links[step]);

  // The tabs are already open below this screen, so they are gone back to and not opened again.
  const open = (step) =>
    LOOKS[step].isTab ? router.dismissTo(links[step]) : router.push(links[step]);

  return (
    <>
      {heading && <GroupHeading>{heading}</GroupHeading>}
      {chunk(steps, 2).map((pair) => (
        <EqualColumns key={pair[0]}>
          {pair.map((step) => (
            <EdgeCard
              key={step}
              kind={LOOKS[step].kind}
              onPress={() => open(step)}
              style={styles.tile}
            >
              <Across gap={8}>
                {!hasLargeText && (
                  <KindMark kind={LOOKS[step].kind} icon={LOOKS[step].icon} size={32} />
                )}
                <Grow>
                  <Type variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                    {say(`exams.steps.${step}`)}
                  </Type>
                </Grow>
              </Across>
            </EdgeCard>
          ))}
        </EqualColumns>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "center", paddingRight: 6 },
});
