import { Refusal } from "@chalkbell/shared/errors/index.js";
import sharp from "sharp";

const MAX_MEGAPIXELS = 50;
const PHOTO_FORMATS = ["jpeg", "png", "webp", "tiff"];
const LONGEST_SIDE = 1600;

function refuseAsNoImage() {
  throw new Refusal("photo_not_image");
}

/** Gives `{ pixels, width, height }`, with one byte of brightness a pixel. */
export async function decodePhoto(file) {
  if (file.length === 0) refuseAsNoImage();
  const image = sharp(file, { autoOrient: true, failOn: "error", limitInputPixels: false });

  const { format, width, height } = await image.metadata().catch(refuseAsNoImage);
  if (!PHOTO_FORMATS.includes(format)) refuseAsNoImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal("photo_too_many_pixels", { megapixels: MAX_MEGAPIXELS });
  }

  // Green carries most of the brightness, and costs far less than a true greyscale.
  const { data, info } = await image
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: "inside",
      withoutEnlargement: true,
      kernel: "linear",
    })
    .flatten({ background: "white" })
    .extractChannel("green")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoImage);
  return { pixels: data, width: info.width, height: info.height };
}
