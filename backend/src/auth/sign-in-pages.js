import { MIN_PASSWORD_LENGTH } from "@chalkbell/shared/schemas/accounts.js";
import { BELL_PATHS } from "@chalkbell/shared/brand.js";
import { html } from "../print/html.js";
import { SIGN_IN_STYLE } from "./sign-in-style.js";

const WORDS = {
  en: {
    signIn: "Sign in",
    username: "Username",
    password: "Password",
    forgotten: "Forgotten your password? Your administrator can reset it.",
    cancel: "Cancel",
    choose: "Choose your password",
    why: `The password you were given is temporary. Choose your own, of at least ${MIN_PASSWORD_LENGTH} characters.`,
    newPassword: "New password",
    confirmPassword: "New password again",
    save: "Save and sign in",
  },
  tr: {
    signIn: "Giriş yap",
    username: "Kullanıcı adı",
    password: "Parola",
    forgotten: "Parolanızı mı unuttunuz? Yöneticiniz sıfırlayabilir.",
    cancel: "Vazgeç",
    choose: "Parolanızı belirleyin",
    why: `Size verilen parola geçicidir. En az ${MIN_PASSWORD_LENGTH} karakterlik kendi parolanızı seçin.`,
    newPassword: "Yeni parola",
    confirmPassword: "Yeni parola (tekrar)",
    save: "Kaydet ve giriş yap",
  },
};

const page = ({ language, title, subtitle, problem, content }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Chalkbell</title>
          ${SIGN_IN_STYLE}
        </head>
        <body>
          <main>
            <svg viewBox="0 0 100 100" aria-hidden="true">
              ${BELL_PATHS.map((path) => html`<path d="${path}" />`)}
            </svg>
            <h1>${title}</h1>
            <p>${subtitle}</p>
            ${problem && html`<p role="alert">${problem}</p>`} ${content}
          </main>
        </body>
      </html>`,
  );

/** The page keeps no cookie, so each form carries the whole authorize request along. */
function form({ request, hidden, fields, submit }) {
  const cancel = new URL(request.redirect_uri);
  cancel.searchParams.set("error", "access_denied");
  if (request.state) cancel.searchParams.set("state", request.state);

  return html`<form method="post" action="/oauth/authorize">
    ${Object.entries({ ...request, ...hidden }).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    ${fields}
    <button type="submit">${submit}</button>
    <a href="${cancel.href}">${WORDS[request.ui_locales].cancel}</a>
  </form>`;
}

const passwordField = (words, name, autocomplete) =>
  html`<label
    >${words[name]}<input name="${name}" type="password" autocomplete="${autocomplete}" required
  /></label>`;

export function signInPage({ request, institution, username, problem }) {
  const language = request.ui_locales;
  const words = WORDS[language];
  const fields = [
    html`<label
      >${words.username}<input
        name="username"
        value="${username}"
        autocomplete="username"
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        required
    /></label>`,
    passwordField(words, "password", "current-password"),
  ];
  const content = [
    form({ request, fields, submit: words.signIn }),
    html`<small>${words.forgotten}</small>`,
  ];
  return page({ language, title: words.signIn, subtitle: institution.name, problem, content });
}

export function newPasswordPage({ request, ticket, problem }) {
  const language = request.ui_locales;
  const words = WORDS[language];
  const fields = [
    passwordField(words, "newPassword", "new-password"),
    passwordField(words, "confirmPassword", "new-password"),
  ];
  const content = form({ request, hidden: { ticket }, fields, submit: words.save });
  return page({ language, title: words.choose, subtitle: words.why, problem, content });
}

export const deadEndPage = ({ language, problem }) =>
  page({ language, title: WORDS[language].signIn, problem });
