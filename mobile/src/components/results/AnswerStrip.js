import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { palette } from "../../theme/index.js";
import { Across } from "../Across.js";
import { Type } from "../Type.js";
import { answerText } from "./answer-text.js";

/** Every answer after its number, in columns. It needs no key. */
export function AnswerStrip({ answers }) {
  const wording = useWording();
  return (
    <Across wraps gap={4}>
      {answers.map((answer, index) => (
        <Type key={index} variant="second" style={styles.answer}>
          {index + 1}.{" "}
          <Type variant="label" color={palette.text}>
            {answerText(answer, wording)}
          </Type>
        </Type>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({ answer: { minWidth: "31%" } });
