import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useServerAnswers } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { isWithheld } from "../services/query-cache.js";
import { Vacancy } from "./Vacancy.js";

// A saved copy stands in for a server that fails, but not for one that says "gone" or "not yours".
const isUsable = (read) => read.data !== undefined && !isWithheld(read.error);

/** Calls `children` with the data of each of `reads`. Until then: loading, offline, or the error with a retry. */
export function Loaded({ reads, children }) {
  const { say, explain } = useWording();
  const isOnline = useServerAnswers();

  const missing = reads.filter((read) => !isUsable(read));
  if (missing.length === 0) return children(...reads.map((read) => read.data));

  const retry = {
    label: say("common.retry"),
    icon: "refresh",
    onPress: () => missing.forEach((read) => read.refetch()),
  };
  if (!isOnline) {
    return (
      <Vacancy
        icon="cloud-offline"
        title={explain({ code: "unreachable" })}
        message={say("common.notSavedHere")}
        action={retry}
      />
    );
  }
  const failed = missing.find((read) => read.isError && !read.isFetching);
  if (failed)
    return <Vacancy kind="bad" icon="alert-circle" title={explain(failed.error)} action={retry} />;
  return <ActivityIndicator accessibilityLabel={say("common.loading")} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 48 } });
