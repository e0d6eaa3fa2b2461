import { html } from "../html.js";

// Drawn as SVG, because a phone may print without CSS backgrounds.

export const OUTCOME_ROW_MM = 5;

export const CHART_STYLE = html`<style>
  .bar {
    display: block;
    width: 100%;
    height: 4mm;
    overflow: visible;
  }
  .outcome {
    display: grid;
    grid-template-columns: 112mm 42mm 12mm 14mm;
    gap: 2mm;
    align-items: center;
    height: ${OUTCOME_ROW_MM}mm;
    font-size: 9pt;
    white-space: nowrap;
  }
  .figure {
    text-align: right;
  }
  .below {
    font-weight: bold;
  }
</style>`;

/** A bar from 0 to 100 with the threshold dashed across it. One that falls short is solid black. */
export const successBar = ({ success, belowThreshold }, threshold) =>
  html`<svg class="bar">
    <rect
      y="20%"
      width="${success ?? 0}%"
      height="60%"
      fill="${belowThreshold ? "#000" : "#aaa"}"
      stroke="#000"
      stroke-width="0.5"
    />
    <rect y="20%" width="100%" height="60%" fill="none" stroke="#000" stroke-width="0.5" />
    <line x1="${threshold}%" x2="${threshold}%" y2="100%" stroke="#000" stroke-dasharray="2 1" />
  </svg>`;

/** `verdict` is the word beside an outcome that is below the threshold. */
export const outcomeRow = (outcome, verdict, { words, threshold }) =>
  html`<div class="outcome ${outcome.belowThreshold && "below"}">
    <span class="one-line">${outcome.code} ${outcome.text}</span>
    ${successBar(outcome, threshold)}
    <span class="figure">${words.percent(outcome.success)}</span>
    <span>${outcome.belowThreshold && verdict}</span>
  </div>`;

export const HISTOGRAM_MM = 38;
const CHART_WIDTH_MM = 186;
const BASELINE_MM = 32;
const TALLEST_BAR_MM = 27;

export function histogram(bands, words) {
  const most = Math.max(...bands.map((band) => band.count));
  const step = CHART_WIDTH_MM / bands.length;
  const columns = bands.map(({ from, to, count }, index) => {
    const height = (count / most) * TALLEST_BAR_MM;
    const middle = (index + 0.5) * step;
    return html`<rect
        x="${index * step + 2}"
        y="${BASELINE_MM - height}"
        width="${step - 4}"
        height="${height}"
        fill="#aaa"
        stroke="#000"
        stroke-width="0.2"
      />
      <text x="${middle}" y="${BASELINE_MM - height - 1}" font-weight="bold">${count}</text>
      <text x="${middle}" y="${BASELINE_MM + 4}">${words.figure(from)}–${words.figure(to)}</text>`;
  });
  return html`<svg
    width="${CHART_WIDTH_MM}mm"
    height="${HISTOGRAM_MM}mm"
    viewBox="0 0 ${CHART_WIDTH_MM} ${HISTOGRAM_MM}"
    font-size="2.9"
    text-anchor="middle"
  >
    ${columns}
    <path d="M0 ${BASELINE_MM}H${CHART_WIDTH_MM}" stroke="#000" stroke-width="0.3" />
  </svg>`;
}
