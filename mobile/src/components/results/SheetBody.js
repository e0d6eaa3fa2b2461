import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme/index.js";
import { Scroller } from "../Scroller.js";
import { ExamineeCard } from "./ExamineeCard.js";

const LEAST_ROOM_FOR_ANSWERS = 160;

/**
 * One student's answers, which scroll below their name and live score. Where the keyboard leaves
 * too little room for both, the name scrolls with them.
 */
export function SheetBody({ children, ...examinee }) {
  const [height, setHeight] = useState(Infinity);
  const [cardHeight, setCardHeight] = useState(0);
  const isPinned = height - cardHeight >= LEAST_ROOM_FOR_ANSWERS;

  const card = (
    <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
      <ExamineeCard {...examinee} />
    </View>
  );

  return (
    <View style={styles.body} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isPinned && <View style={styles.pinned}>{card}</View>}
      <Scroller canRefresh={false} contentContainerStyle={styles.answers}>
        {!isPinned && card}
        {children}
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  pinned: { paddingHorizontal: sizes.gutter, paddingTop: 12, paddingBottom: 6 },
  answers: { gap: sizes.gap, padding: sizes.gutter, paddingTop: 4 },
});
