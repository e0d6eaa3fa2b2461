import { chunk } from "es-toolkit";
import { html } from "../html.js";
import { paperDocument, sheet, shrunkToFit } from "../paper.js";
import { wordInstant } from "../when.js";

const SLIPS_PER_SHEET = 10;
const LONG_VALUE = 20;
const LINE_MM = 82;

const WORDS = {
  en: {
    title: "Sign-in slips",
    code: "Institution code",
    username: "Username",
    password: "Temporary password",
    advice: "Open Chalkbell, sign in with these, and choose a password of your own.",
    until: (when) => `Valid until ${when}.`,
  },
  tr: {
    title: "Giriş bilgileri",
    code: "Kurum kodu",
    username: "Kullanıcı adı",
    password: "Geçici parola",
    advice: "Chalkbell'i açın, bu bilgilerle giriş yapın ve kendi parolanızı belirleyin.",
    until: (when) => `Son geçerlilik: ${when}.`,
  },
};

const STYLE = html`<style>
  .slips {
    display: grid;
    grid-template-columns: 93mm 93mm;
    grid-auto-rows: 54mm;
  }
  .slip {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    margin: 0 -0.2mm -0.2mm 0;
    padding: 4mm 5mm;
    border: 0.2mm dashed #000;
    font-size: 8.5pt;
  }
  .slip h2,
  .slip p,
  .slip dl,
  .slip dd {
    margin: 0;
  }
  .slip h2 {
    font-size: 11pt;
  }
  .slip dl {
    display: grid;
    grid-template-columns: 29mm 53mm;
    align-items: baseline;
    row-gap: 1mm;
  }
  .slip dd {
    font:
      bold 12pt/1.2 Menlo,
      "DejaVu Sans Mono",
      monospace;
    word-break: break-all;
  }
  .slip dd.long {
    font-size: 7.5pt;
  }
</style>`;

const credential = (label, value) =>
  html`<dt>${label}</dt>
    <dd class="${value.length > LONG_VALUE && "long"}">${value}</dd>`;

/** Slips to cut apart, from `{ displayName, username, temporaryPassword, temporaryUntil }`. */
export function passwordSlipsDocument({ name, code, language, timeZone }, accounts) {
  const words = WORDS[language];

  const slip = ({ displayName, username, temporaryPassword, temporaryUntil }) =>
    html`<article class="slip">
      <header>
        <p class="one-line">${shrunkToFit(name, { points: 8.5, widthMm: LINE_MM })}</p>
        <h2 class="one-line">${shrunkToFit(displayName, { points: 11, widthMm: LINE_MM })}</h2>
      </header>
      <dl>
        ${credential(words.code, code)} ${credential(words.username, username)}
        ${credential(words.password, temporaryPassword)}
      </dl>
      <p>
        ${words.advice}
        ${temporaryUntil && words.until(wordInstant(temporaryUntil, { language, timeZone }))}
      </p>
    </article>`;

  return paperDocument({
    language,
    title: words.title,
    style: STYLE,
    sheets: chunk(accounts, SLIPS_PER_SHEET).map((some) =>
      sheet(html`<div class="slips">${some.map(slip)}</div>`),
    ),
  });
}
