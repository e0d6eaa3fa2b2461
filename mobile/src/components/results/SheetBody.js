import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme/index.js";
import { Scroller } from "../Scroller.js";
import { ExamineeCard } from "./ExamineeCard.js";

/** One student's answers, which scroll below their name and live score. */
export function SheetBody({ children, ...examinee }) {
  return (
    <>
      <View style={styles.pinned}>
        <ExamineeCard {...examinee} />
      </View>
      <Scroller canRefresh={false} contentContainerStyle={styles.answers}>
        {children}
      </Scroller>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: sizes.gutter, paddingTop: 12, paddingBottom: 6 },
  answers: { gap: sizes.gap, padding: sizes.gutter, paddingTop: 4 },
});
