import { PRINTED_CODES_PER_BOARD, spacedCode } from "@chalkbell/shared/boards/unlock-codes.js";
import { chunk } from "es-toolkit";
import { html } from "../html.js";
import { numberedSheets, paperDocument } from "../paper.js";
import { wordInstant } from "../when.js";

const BOARDS_PER_SHEET = 12;

const WORDS = {
  en: {
    title: "Board unlock codes",
    subtitle: "Keep this page where students cannot see it",
    advice:
      "On the locked board, tap “Unlock with a code” and type one of its codes. This needs no network. Each code works once, so cross it out. Printing a board’s codes again replaces these.",
  },
  tr: {
    title: "Tahta kilit açma kodları",
    subtitle: "Bu sayfayı öğrencilerin göremeyeceği bir yerde saklayın",
    advice:
      "Kilitli tahtada “Kilidi kodla aç” düğmesine dokunup o tahtanın kodlarından birini girin. Ağ bağlantısı gerekmez. Her kod bir kez geçerlidir; kullandığınız kodun üstünü çizin. Bir tahtanın kodları yeniden yazdırılınca buradakiler geçersiz olur.",
  },
};

const STYLE = html`<style>
  .advice {
    height: 15mm;
    margin: 0;
  }
  table {
    margin-bottom: 3mm;
  }
  th {
    height: 6.5mm;
  }
  th span {
    font-weight: normal;
  }
  td {
    height: 9.5mm;
    font-size: 14pt;
    text-align: center;
  }
</style>`;

const boardTable = ({ roomName, name, codes }) =>
  html`<table>
    <tr>
      <th class="one-line" colspan="${PRINTED_CODES_PER_BOARD}">
        ${roomName} <span>· ${name}</span>
      </th>
    </tr>
    <tr>
      ${codes.map((code) => html`<td>${spacedCode(code)}</td>`)}
    </tr>
  </table>`;

export function unlockCodesPage({ institution, now }, boards) {
  const { language, name: school } = institution;
  const { title, subtitle, advice } = WORDS[language];
  const when = wordInstant(now(), institution);

  const pages = chunk(boards, BOARDS_PER_SHEET).map((onSheet) => [
    html`<p class="advice">${advice}</p>`,
    onSheet.map(boardTable),
  ]);
  const sheets = numberedSheets({ school, title, subtitle, when }, pages);
  return paperDocument({ language, title, style: STYLE, sheets });
}
