import { useWording } from "../hooks/wording.js";
import { BarePage } from "./BarePage.js";
import { BigButton } from "./BigButton.js";
import { Vacancy } from "./Vacancy.js";

/** Takes the place of screens that threw while drawing. `retry` starts them afresh. */
export function CrashPage({ retry }) {
  const { say } = useWording();
  return (
    <BarePage>
      <Vacancy
        kind="bad"
        icon="alert-circle"
        title={say("common.crashTitle")}
        message={say("common.crashMessage")}
      />
      <BigButton icon="refresh" label={say("common.retry")} onPress={retry} />
    </BarePage>
  );
}
