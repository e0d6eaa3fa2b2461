import { html } from "../html.js";

export const NAME_LINE_HEIGHT = 1.15;

export const PACK_STYLE = html`<style>
  .board {
    width: 70mm;
    height: 7mm;
    margin: 0 auto 3mm;
    border: 0.6mm solid #000;
    font-weight: bold;
    line-height: 5.8mm;
    text-align: center;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(var(--cols), minmax(0, 45mm));
    justify-content: center;
    gap: 0.8mm;
    line-height: 1.1;
  }
  .seat {
    width: 100%;
    height: calc(var(--height) - 0.8mm);
    border: 0.25mm solid #000;
    overflow: hidden;
  }
  div.seat {
    display: flex;
    flex-direction: column;
    padding: 0.4mm 0.6mm;
  }
  .seat.empty {
    border-style: dashed;
  }
  .seat small {
    display: flex;
    justify-content: space-between;
    column-gap: 1mm;
    font-size: 7pt;
    white-space: nowrap;
  }
  .seat b {
    margin: auto 0;
    line-height: ${NAME_LINE_HEIGHT};
    text-align: center;
  }
  .outline {
    fill: none;
    stroke: #000;
    vector-effect: non-scaling-stroke;
  }
  .legend {
    display: flex;
    align-items: center;
    gap: 3mm;
    margin-top: 3mm;
    font-size: 9pt;
  }
  .legend span {
    flex: 1;
  }
  .legend svg {
    width: 14mm;
    height: 14mm;
  }
  th,
  td {
    height: 6mm;
    overflow: hidden;
    white-space: nowrap;
  }
  .seat b,
  .two-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  td .two-lines {
    font-size: 7.5pt;
    line-height: 2.8mm;
  }
  .sign-off {
    display: grid;
    grid-template-columns: 22mm 22mm minmax(0, 1fr) 45mm;
    gap: 3mm;
    margin-top: 5mm;
  }
  .sign-off div {
    height: 18mm;
    padding: 1mm 1.5mm;
    border: 0.25mm solid #000;
  }
</style>`;
