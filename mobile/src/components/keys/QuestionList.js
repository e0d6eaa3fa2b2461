import { StyleSheet, View } from "react-native";
import { palette, sizes } from "../../theme/index.js";
import { CardList } from "../Scroller.js";

/** A key's questions as one long card, of which only the rows near the screen are drawn. */
export function QuestionList({ questions, renderRow, ...list }) {
  return (
    <CardList
      items={questions}
      keyOf={(question) => String(question.no)}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={(question) => (
        <View
          style={[
            styles.row,
            question.no === 1 && styles.first,
            question.no === questions.length && styles.last,
          ]}
        >
          {renderRow(question)}
        </View>
      )}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.gutter },
  row: {
    paddingVertical: 4,
    paddingLeft: 12,
    paddingRight: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  first: {
    marginTop: sizes.gap,
    borderTopWidth: 1,
    borderTopLeftRadius: sizes.cardRadius,
    borderTopRightRadius: sizes.cardRadius,
  },
  last: { borderBottomLeftRadius: sizes.cardRadius, borderBottomRightRadius: sizes.cardRadius },
});
