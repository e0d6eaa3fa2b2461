import { Refusal } from "@chalkbell/shared/errors/index.js";
import { createStore } from "zustand";
import { exchangeCode } from "./oauth-requests.js";
import { storedJson } from "./stored-json.js";

/** From an institution code to a signed-in account. `progress` is a store of `{ busy, problem }`. */
export function createSignInFlow({ phone, server, account }) {
  const progress = createStore(() => ({ busy: 0, problem: null }));
  // Android may kill the app while the browser is open, so the verifier cannot wait in memory.
  const storedAttempt = storedJson(phone.secureStorage, "sign-in-attempt");
  const seenLinks = new Set();

  async function showingProgress(step) {
    progress.setState(({ busy }) => ({ busy: busy + 1, problem: null }));
    try {
      await step();
    } catch (problem) {
      progress.setState({ problem });
    } finally {
      progress.setState(({ busy }) => ({ busy: busy - 1 }));
    }
  }

  async function redeem(code, attempt) {
    await storedAttempt.remove();
    if (!code) throw new Refusal("sign_in_refused");
    const tokens = await exchangeCode(server, { ...attempt, code }).catch((failure) => {
      throw failure.status === 400 ? new Refusal("sign_in_refused") : failure;
    });
    await account.enter(tokens);
  }

  // The redirect can come from the browser, as a link after the browser says "dismissed", or both.
  async function finish(link) {
    if (seenLinks.has(link)) return;
    seenLinks.add(link);
    const reply = new URLSearchParams(link.split(/[?#]/)[1]);
    const attempt = await storedAttempt.read();
    if (!attempt || attempt.state !== reply.get("state")) return;
    await showingProgress(() => redeem(reply.get("code"), attempt));
  }

  const begin = ({ code, language }) =>
    showingProgress(async () => {
      await server.send({ url: "/api/institution-code", params: { code } });
      const { attempt, open } = await phone.signInBrowser.prepare(
        `${phone.serverUrl}/oauth/authorize`,
        {
          institution: code,
          ui_locales: language,
        },
      );
      await storedAttempt.write(attempt);
      const link = await open();
      if (link) await finish(link);
    });

  return { progress, begin, start: () => phone.signInBrowser.onLink(finish) };
}
