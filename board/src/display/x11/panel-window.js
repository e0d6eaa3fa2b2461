import x11 from "x11";
import { pixelsOf } from "../screens/rasteriser.js";

const Z_PIXMAP = 2;
const DEPTH = 24;
const BYTES_PER_PIXEL = 4;
const ROWS_PER_REQUEST = 128;

/**
 * The rasteriser gives RGBA, and X wants BGR and a byte that it ignores. Reversing each pixel and
 * then moving all along by a byte is several times quicker than a loop.
 */
const inOrderOfX = (pixels) => pixels.swap32().copyWithin(0, 1);

async function uploadPicture({ client, screen, ask }, panel) {
  const { width, height } = panel;
  const pixels = inOrderOfX(pixelsOf(panel));
  const rowBytes = width * BYTES_PER_PIXEL;
  const pixmap = client.AllocID();
  const context = client.AllocID();
  const uploads = [];
  client.CreatePixmap(pixmap, screen.root, DEPTH, width, height);
  client.CreateGC(context, pixmap, {});
  for (let top = 0; top < height; top += ROWS_PER_REQUEST) {
    const rows = Math.min(ROWS_PER_REQUEST, height - top);
    const band = pixels.subarray(top * rowBytes, (top + rows) * rowBytes);
    uploads.push(
      ask(client, "PutImage", Z_PIXMAP, pixmap, context, width, rows, 0, top, 0, DEPTH, band),
    );
  }
  client.FreeGC(context);
  client.ReleaseID(context);
  await Promise.all(uploads);
  return pixmap;
}

/** A rounded rectangle as plain ones, `[x, y, width, height]`: one for each row of a corner. */
function roundedOutline({ width, height, radius }) {
  return Array.from({ length: radius + 1 }, (_, row) => {
    const inset = Math.round(radius - Math.sqrt(radius ** 2 - (radius - row) ** 2));
    return [inset, row, width - 2 * inset, height - 2 * row];
  });
}

/** A window, not yet mapped, that shows a panel and lets every touch through to what is behind. */
export async function openPanelWindow(connection, parent, panel) {
  const { client, extension } = connection;
  const { x, y, width, height } = panel;
  const shape = await extension("shape");
  const pixmap = await uploadPicture(connection, panel);
  const window = client.AllocID();
  client.CreateWindow(window, parent, x, y, width, height, 0, 0, x11.InputOutput, 0, {
    overrideRedirect: 1,
    backgroundPixmap: pixmap,
  });
  client.FreePixmap(pixmap);
  client.ReleaseID(pixmap);
  shape.Rectangles(shape.Op.Set, shape.Kind.Bounding, window, 0, 0, roundedOutline(panel));
  shape.Rectangles(shape.Op.Set, shape.Kind.Input, window, 0, 0, []);
  return window;
}
