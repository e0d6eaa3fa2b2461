export const CAREFUL_PHOTO = {
  width: 1200,
  height: 1600,
  /** Degrees. */
  turn: 3,
  tilt: 8,
  /** How much of the frame's width or height the page spans, whichever is the tighter. */
  fill: 0.9,
  /** Millimetres. */
  curl: 0.5,
  printScale: 1,
  photocopied: false,
  /** The share of the light that a hand's shadow takes. */
  shadow: 0.1,
  exposure: 0.95,
  warmth: 0.2,
  /** Standard deviations, in pixels and in levels of brightness. */
  blur: 0.6,
  grain: 2,
  quality: 85,
};

/** Every fault at once, each up to the worst that the reader is meant to take. */
export const carelessPhoto = ({ between, happens }) => ({
  ...(happens(0.5) ? { width: 1200, height: 1600 } : { width: 1600, height: 1200 }),
  turn: between(0, 360),
  tilt: between(0, 25),
  fill: between(0.6, 0.95),
  curl: between(0, 2),
  printScale: between(0.92, 1),
  photocopied: happens(0.3),
  shadow: between(0, 0.55),
  exposure: between(0.7, 1),
  warmth: between(0, 1),
  blur: between(0.5, 1.3),
  grain: between(1, 7),
  quality: Math.round(between(55, 90)),
});
