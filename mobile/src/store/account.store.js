import { focusManager } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { createStore } from "zustand";
import { createApiClient, withBearer } from "../services/api-client.js";
import { wipeCache } from "../services/cache-storage.js";
import { storedJson } from "../services/stored-json.js";
import { createTurns } from "../services/turns.js";
import { openWorkspace } from "../services/workspace.js";

/**
 * Who is signed in. `profile` is `{ user, institution }`, and is null with `workspace` when nobody
 * is. `wasEndedByServer` then tells whether the last user left against their will.
 */
export function createAccountStore({ phone, server }) {
  const store = createStore(() => ({ isLoaded: false, profile: null, workspace: null }));
  const storedTokens = storedJson(phone.secureStorage, "tokens");
  const storedProfile = storedJson(phone.storage, "profile");
  // The redirect from the sign-in page can itself start the app, so entering waits for resuming.
  const inTurn = createTurns();

  // A late reply to an earlier sign-in must not touch the present one.
  const isCurrent = (api) => store.getState().workspace?.api === api;

  /** Picks up a changed role, school setting or licence. Offline, the saved profile stands. */
  async function reloadProfile() {
    const api = store.getState().workspace?.api;
    const profile = await api?.get("/me").catch(() => undefined);
    if (!profile || !isCurrent(api) || isEqual(profile, store.getState().profile)) return;
    store.setState({ profile });
    // What the server refused before, it may now allow, and the other way round.
    store.getState().workspace.catchUp();
    await storedProfile.write(profile);
  }

  function catchUp() {
    reloadProfile();
    store.getState().workspace?.catchUp();
  }

  /** Drafts stay on the phone, for when their author signs in again. */
  async function leave({ wasEndedByServer = false } = {}) {
    store.getState().workspace?.close();
    store.setState({ isLoaded: true, profile: null, workspace: null, wasEndedByServer });
    await Promise.all([
      storedTokens.remove(),
      storedProfile.remove(),
      wipeCache(phone.storage),
      phone.documents.forgetShared(),
    ]);
  }

  async function open(tokens, profile) {
    const api = createApiClient(server, tokens, {
      onTokens: (renewed) => isCurrent(api) && storedTokens.write(renewed),
      onRefused: () => isCurrent(api) && leave({ wasEndedByServer: true }),
      onForbidden: reloadProfile,
    });
    const workspace = await openWorkspace({ phone, api, profile, isOnline: server.isOnline });
    store.getState().workspace?.close();
    store.setState({ isLoaded: true, profile, workspace });
    catchUp();
  }

  async function resume() {
    const [tokens, profile] = await Promise.all([storedTokens.read(), storedProfile.read()]);
    // One is left alone by a kill halfway through signing out, and on iOS by a reinstall.
    await (tokens && profile ? open(tokens, profile) : leave());
  }

  return {
    store,
    reloadProfile,

    start() {
      // A keychain that cannot be read must lead to sign-in, not to an endless splash screen.
      inTurn(() => resume().catch(() => leave()));
      const stops = [
        server.onReconnect(catchUp),
        focusManager.subscribe((isInFront) => isInFront && catchUp()),
      ];
      return () => {
        stops.forEach((stop) => stop());
        store.getState().workspace?.close();
        // Android can mount the app again with this same store, as after a change of font size.
        store.setState({ isLoaded: false });
      };
    },

    async enter(tokens) {
      const profile = await server.send(withBearer({ url: "/me" }, tokens));
      await inTurn(async () => {
        await storedTokens.write(tokens);
        await storedProfile.write(profile);
        await open(tokens, profile);
      });
    },

    async signOut() {
      const api = store.getState().workspace?.api;
      // Offline, the phone has still forgotten the tokens, and they expire unused.
      await leave().finally(() => api?.revoke().catch(() => {}));
    },
  };
}
