import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { RuntimeContext } from "./hooks/runtime.js";
import { reportForeground } from "./services/foreground.js";
import { createServerLink } from "./services/server-link.js";
import { createSignInFlow } from "./services/sign-in.js";
import { createAccountStore } from "./store/account.store.js";
import { createPreferenceStore } from "./store/preferences.store.js";

/** The app's root component, on the `phone` services that it is handed (see services/phone). */
export function createChalkbell({ routes, phone }) {
  const server = createServerLink(phone);
  const preferences = createPreferenceStore(phone);
  const account = createAccountStore({ phone, server });
  const signIn = createSignInFlow({ phone, server, account });
  const runtime = { phone, server, preferences, account, signIn };
  preventAutoHideAsync();

  return function Chalkbell() {
    useEffect(() => {
      const stops = [server.start(), account.start(), signIn.start(), reportForeground()];
      return () => stops.forEach((stop) => stop());
    }, []);

    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  };
}
