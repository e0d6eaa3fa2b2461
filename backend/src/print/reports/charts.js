import { html } from "../html.js";
import { textWidthMm } from "../text-width.js";

// Drawn as SVG, because a phone may print without CSS backgrounds.

const OUTCOME_POINTS = 9;
// A little under its column, since an outcome below the threshold is in bold.
const OUTCOME_LINE_MM = 106;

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
    font-size: ${OUTCOME_POINTS}pt;
    white-space: nowrap;
  }
  .outcome-name {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
    line-height: 3.5mm;
    white-space: normal;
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

export const outcomeRowMm = ({ code, text }) =>
  textWidthMm(`${code} ${text}`, OUTCOME_POINTS) > OUTCOME_LINE_MM ? 8 : 5;

/** `verdict` is the word beside an outcome that is below the threshold. */
export const outcomeRow = (outcome, verdict, { words, threshold }) =>
  html`<div
    class="outcome ${outcome.belowThreshold && "below"}"
    style="height: ${outcomeRowMm(outcome)}mm"
  >
    <span class="outcome-name">${outcome.code} ${outcome.text}</span>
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
  const edges = [0, ...bands.map((band) => band.to)];
  const step = CHART_WIDTH_MM / edges.length;
  const scale = edges.map(
    (score, index) =>
      html`<text x="${(index + 0.5) * step}" y="${BASELINE_MM + 4}">${words.figure(score)}</text>`,
  );
  const columns = bands.map(({ count }, index) => {
    const height = (count / most) * TALLEST_BAR_MM;
    const middle = (index + 1) * step;
    return html`<rect
        x="${middle - step / 2}"
        y="${BASELINE_MM - height}"
        width="${step}"
        height="${height}"
        fill="#aaa"
        stroke="#000"
        stroke-width="0.2"
      />
      <text x="${middle}" y="${BASELINE_MM - height - 1}" font-weight="bold">${count}</text>`;
  });
  return html`<svg
    width="${CHART_WIDTH_MM}mm"
    height="${HISTOGRAM_MM}mm"
    viewBox="0 0 ${CHART_WIDTH_MM} ${HISTOGRAM_MM}"
    font-size="2.9"
    text-anchor="middle"
  >
    ${columns} ${scale}
    <path d="M0 ${BASELINE_MM}H${CHART_WIDTH_MM}" stroke="#000" stroke-width="0.3" />
  </svg>`;
}
