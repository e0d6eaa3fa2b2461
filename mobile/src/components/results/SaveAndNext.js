import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { ProblemLine } from "../Callout.js";

/** The footer of a sheet. `other` is the props of the plain button, and the rest are the main one's. */
export function SaveAndNext({ isValid, other, ...main }) {
  const { say } = useWording();
  return (
    <>
      {!isValid && <ProblemLine text={say("common.checkFields")} />}
      <Across>
        <View style={styles.button}>
          <BigButton tone="plain" {...other} />
        </View>
        <View style={styles.button}>
          <BigButton
            icon="checkmark"
            label={say("results.saveAndNext")}
            disabled={!isValid}
            {...main}
          />
        </View>
      </Across>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
