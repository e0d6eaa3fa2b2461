import { useGoBack } from "../hooks/leaving.js";
import { useWording } from "../hooks/wording.js";
import { BarePage } from "./BarePage.js";
import { BigButton } from "./BigButton.js";
import { Vacancy } from "./Vacancy.js";

/** Takes the place of screens that threw while drawing. `retry` starts them afresh. */
export function CrashPage({ retry, children }) {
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
      {children}
    </BarePage>
  );
}

/** For one screen among others, which still work. */
export function ScreenCrashPage({ retry }) {
  const { say } = useWording();
  const goBack = useGoBack();
  return (
    <CrashPage retry={retry}>
      <BigButton tone="plain" icon="arrow-back" label={say("common.back")} onPress={goBack} />
    </CrashPage>
  );
}
