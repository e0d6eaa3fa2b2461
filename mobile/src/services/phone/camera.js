import { Refusal } from "@chalkbell/shared/errors/index.js";
import { reloadAppAsync } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";

const LONG_SIDE = 1600;
const JPEG_QUALITY = 0.85;

// The folder's absolute path changes when iOS updates the app, so only a photo's id is ever stored.
const photoFolder = () => new Directory(Paths.document, "sheet-photos");
const fileOf = (id) => new File(photoFolder(), `${id}.jpg`);

const pickerFolder = () => new Directory(Paths.cache, "ImagePicker");

let isAwaitingPicker = false;

async function shotsFrom(launch, options) {
  // Whatever `recover` finds there must be from this opening, and not from someone else's.
  if (pickerFolder().exists) pickerFolder().delete();
  isAwaitingPicker = true;
  const { assets } = await launch(options).finally(() => (isAwaitingPicker = false));
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Library photos may be HEIC, which the server cannot decode, so even a small one is re-encoded. */
async function asSmallJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const side = whole.width > whole.height ? "width" : "height";
  const small = await context.resize({ [side]: Math.min(whole[side], LONG_SIDE) }).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A pile of decoded photos would fill the memory before the garbage collector came to them.
  [context, whole, small].forEach((held) => held.release());
  return new File(saved.uri);
}

/** A shot is a picture as the camera or library gave it. It lasts only if it is handed to `keep`. */
export const camera = {
  /** Gives one shot in a list, none if the user backs out, or null if the camera is denied. */
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return null;
    try {
      return await shotsFrom(launchCameraAsync);
    } catch (error) {
      // Up to Android 9, the picker also asks for storage access as it opens.
      if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return null;
      throw error;
    }
  },

  pick: () =>
    shotsFrom(launchImageLibraryAsync, { allowsMultipleSelection: true, orderedSelection: true }),

  /**
   * The shots that were never kept, since the app was killed first. getPendingResultAsync finds
   * none when Android has killed the process outright, or only its activity.
   */
  async recover() {
    const left = pickerFolder().exists ? pickerFolder().list() : [];
    // The camera's file is made empty, and stays so if the user backs out.
    return left.filter((file) => file.size > 0).map((file) => file.uri);
  },

  /**
   * Call it after `recover`. If Android destroyed only the activity, the picker still awaits its
   * answer, and reports every later opening as cancelled. Only a reload makes a new picker.
   */
  async reset() {
    if (isAwaitingPicker) await reloadAppAsync();
  },

  /** Moves a shot out of the cache, which the system purges. */
  async keep(shot, id) {
    const jpeg = await asSmallJpeg(shot);
    photoFolder().create({ idempotent: true });
    await jpeg.move(fileOf(id));
    new File(shot).delete();
  },

  uriOf: (id) => fileOf(id).uri,

  async formPart(id) {
    // Uploading a missing file fails just as a lost connection does, and would be retried for ever.
    if (!fileOf(id).exists) throw new Refusal("photo_not_image");
    return { uri: fileOf(id).uri, name: "sheet.jpg", type: "image/jpeg" };
  },

  forget(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },

  openSettings: () => openSettings(),
};
