import { cornersOf, PAGE } from "@chalkbell/backend/print/answer-sheets/layout.js";
import { boxAround } from "@chalkbell/backend/sheet-reader/geometry.js";
import { perspectiveOf } from "@chalkbell/backend/sheet-reader/perspective.js";

const CAMERA_DISTANCE_MM = 400;
const ABOUT_CENTRE = { ...PAGE, left: -PAGE.width / 2, top: -PAGE.height / 2 };

const radians = (degrees) => (degrees * Math.PI) / 180;

function turned({ x, y }, degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

const inverseOf = ({ a, b, c, d, e, f, g, h, i }) => ({
  a: e * i - f * h,
  b: c * h - b * i,
  c: b * f - c * e,
  d: f * g - d * i,
  e: a * i - c * g,
  f: c * d - a * f,
  g: d * h - e * g,
  h: b * g - a * h,
  i: a * e - b * d,
});

/** The perspective from a pixel of the photo to millimetres from the centre of the page. */
export function posePage({ width, height, turn, tilt, fill }, { between }) {
  const tiltAxis = between(0, 360);
  const seen = cornersOf(ABOUT_CENTRE).map((corner) => {
    const { x, y } = turned(corner, tiltAxis);
    const depth = CAMERA_DISTANCE_MM + y * Math.sin(radians(tilt));
    return turned({ x: x / depth, y: (y * Math.cos(radians(tilt))) / depth }, turn - tiltAxis);
  });

  const box = boxAround(seen, { x: 0, y: 0 });
  const zoom = fill * Math.min(width / box.width, height / box.height);
  const left = between(0.2, 0.8) * (width - zoom * box.width);
  const top = between(0.2, 0.8) * (height - zoom * box.height);
  const corners = seen.map(({ x, y }) => ({
    x: left + zoom * (x - box.left),
    y: top + zoom * (y - box.top),
  }));
  return inverseOf(perspectiveOf(ABOUT_CENTRE, corners));
}

/** A wave across the page, which seems to move what is printed there by up to `curl` millimetres. */
export function curlPage(curl, { between }) {
  const along = turned({ x: (2 * Math.PI) / between(250, 600), y: 0 }, between(0, 360));
  const phase = between(0, 2 * Math.PI);
  const push = turned({ x: curl, y: 0 }, between(0, 360));
  return ({ x, y }) => {
    const lift = Math.sin(along.x * x + along.y * y + phase);
    return { x: x + push.x * lift, y: y + push.y * lift };
  };
}
