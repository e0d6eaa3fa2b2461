import { EventEmitter } from "node:events";
import { displayOn } from "@chalkbell/board/display/display.js";
import { stagePanels } from "@chalkbell/board/display/screens/index.js";
import { stageOf } from "@chalkbell/board/display/screens/layout.js";
import { pngOf } from "@chalkbell/board/display/screens/rasteriser.js";
import { label, rectangle, svgOf } from "@chalkbell/board/display/screens/shapes.js";
import { COLOURS, WEIGHTS } from "@chalkbell/board/display/screens/theme.js";

const MONITOR = { x: 0, y: 0, width: 960, height: 540 };
const STAGE = stageOf(MONITOR);

const LESSON = [
  rectangle({ ...STAGE, fill: "#F8FAFC" }),
  `<path d="M260 860V380l640 480zM260 800h60v60" fill="none" stroke="${COLOURS.brand}"
    stroke-width="10" stroke-linejoin="round"/>`,
  label("a", { x: 170, y: 620, size: 72, colour: COLOURS.ground }),
  label("b", { x: 540, y: 930, size: 72, colour: COLOURS.ground }),
  label("c", { x: 610, y: 560, size: 72, colour: COLOURS.ground }),
  label("a² + b² = c²", {
    x: 1020,
    y: 620,
    size: 120,
    weight: WEIGHTS.bold,
    colour: COLOURS.ground,
  }),
].join("");

const placed = ({ x, y, content }) => `<g transform="translate(${x} ${y})">${content}</g>`;

function screenOf(scene) {
  const ground = scene.locked ? rectangle({ ...STAGE, fill: COLOURS.ground }) : LESSON;
  return svgOf(ground + stagePanels(scene, STAGE).map(placed).join(""), MONITOR, STAGE);
}

function memorySurface() {
  const events = new EventEmitter();
  let isLocked = false;
  let scene = {};

  function setLocked(next) {
    if (next === isLocked) return;
    isLocked = next;
    events.emit("lockChange", next);
  }

  return {
    events,
    lock: () => setLocked(true),
    unlock: () => setLocked(false),
    isLocked: () => isLocked,
    scene: () => scene,
    draw(next) {
      scene = next;
    },
    close() {
      setLocked(false);
      scene = {};
    },
  };
}

/** The board's real screens and keypad, on a monitor that exists only in memory. */
export function standInDisplay({ now }) {
  const surface = memorySurface();
  let drawn = {};

  return {
    ...displayOn(surface, { now }),

    /** The view on show, with `keypad` (null while closed). */
    view() {
      const { time: _time, ...view } = surface.scene();
      return { locked: false, exam: null, message: null, keypad: null, ...view };
    },

    /** A PNG of the screen at this moment. */
    picture() {
      const svg = screenOf({ ...surface.scene(), time: Number(now()) });
      if (svg !== drawn.svg) drawn = { svg, png: pngOf(svg) };
      return drawn.png;
    },

    /** A touch, at fractions of the screen's width and height. */
    tap(x, y) {
      surface.events.emit("tap", { x: x * MONITOR.width, y: y * MONITOR.height }, MONITOR);
    },

    /** Digits typed on a keyboard. */
    type(digits) {
      for (const digit of digits) surface.events.emit("key", digit);
    },
  };
}
