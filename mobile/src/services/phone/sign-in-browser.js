import { APP_REDIRECT_URI, OAUTH_CLIENT_ID } from "@chalkbell/shared/oauth.js";
import { loadAsync, makeRedirectUri } from "expo-auth-session";
import * as Linking from "expo-linking";

export const signInBrowser = {
  /** Gives the attempt's secrets, and `open`, which resolves to the redirect or to undefined. */
  async prepare(authorizationEndpoint, extraParams) {
    const discovery = { authorizationEndpoint };
    const redirectUri = makeRedirectUri({ native: APP_REDIRECT_URI, path: "sign-in" });
    const request = await loadAsync(
      { clientId: OAUTH_CLIENT_ID, redirectUri, extraParams },
      discovery,
    );

    return {
      attempt: { redirectUri, state: request.state, codeVerifier: request.codeVerifier },
      open: async () =>
        (await request.promptAsync(discovery, { preferEphemeralSession: true })).url,
    };
  },

  /** Every link that opens the app, including the one that launched it. */
  onLink(listener) {
    // getInitialURL misses a link that brings back an app which Android had killed.
    const launchLink = Linking.getLinkingURL();
    if (launchLink) listener(launchLink);
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
