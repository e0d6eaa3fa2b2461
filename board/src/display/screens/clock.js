import { dateIn, timeIn, wordDate } from "@chalkbell/shared/time.js";
import { label } from "./shapes.js";
import { textBlock, widthOf } from "./text.js";
import { COLOURS, WEIGHTS } from "./theme.js";
import { WORDING } from "./wording.js";

const TITLE = { weight: WEIGHTS.semiBold };
const CAPTION = { colour: COLOURS.secondText };

/** "23:41", or "1:23:41" from an hour up. It reaches "00:00" only when no time is left. */
export function countdown(milliseconds) {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${rest}` : rest;
}

function readingOf({ exam, time, timeZone, language }) {
  const words = WORDING[language];
  if (exam) {
    const caption = words.timeLeft(timeIn(exam.end, timeZone));
    return { title: exam.title, figures: countdown(new Date(exam.end) - time), caption };
  }
  const caption = wordDate(dateIn(time, timeZone), language, words.datePattern);
  return { title: words.locked, figures: timeIn(time, timeZone), caption };
}

/** The same for every reading of one length, so that nothing beside the clock moves as it ticks. */
const roomFor = (figures, size) =>
  widthOf(figures.replace(/\d/g, "4"), { size, weight: WEIGHTS.bold });

/** A panel for each figure, so that most ticks draw a single digit. */
function figurePanels(figures, { y, size }) {
  const style = { size, weight: WEIGHTS.bold };
  return [...figures].map((figure, index) => ({
    x: widthOf(figures.slice(0, index), style),
    y,
    width: widthOf(figure, style),
    height: size,
    content: label(figure, { y: size / 2, ...style }),
  }));
}

const textPanel = (text, { x = 0, y, width, ...style }) => ({
  x,
  y,
  width,
  ...textBlock(text, { width, ...style }),
});

/** The time left in an exam, or else the time of day, between a title and a caption. */
export function tallClock(scene, width) {
  const { title, figures, caption } = readingOf(scene);
  const size = Math.min(scene.message ? 260 : 320, width / roomFor(figures, 1));
  const above = textPanel(title, { ...TITLE, y: 0, width, height: 150, largest: 68, smallest: 38 });
  const y = above.height + size;
  const below = textPanel(caption, { ...CAPTION, y, width, height: 72, largest: 54, smallest: 38 });
  return {
    height: y + below.height,
    panels: [above, ...figurePanels(figures, { y: above.height, size }), below],
  };
}

/** The same in one row, which leaves most of the screen to a long message. */
export function lowClock(scene, width) {
  const { title, figures, caption } = readingOf(scene);
  const size = 150;
  const x = roomFor(figures, size) + 32;
  const beside = { x, y: 0, width: width - x, smallest: 30 };
  const above = textPanel(title, { ...TITLE, ...beside, height: 96, largest: 46 });
  const below = textPanel(caption, { ...CAPTION, ...beside, height: 54, largest: 40 });
  const top = (size - above.height - below.height) / 2;
  return {
    height: size,
    panels: [
      { ...above, y: top },
      ...figurePanels(figures, { y: 0, size }),
      { ...below, y: top + above.height },
    ],
  };
}
