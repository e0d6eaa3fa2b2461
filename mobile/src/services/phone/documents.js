import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// Pages bring their own margins. textZoom stops Android's font size setting from reflowing them.
const A4 = {
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  textZoom: 100,
};

const sharedFolder = () => new Directory(Paths.cache, "shared");
const pickedFolder = () => new Directory(Paths.cache, "DocumentPicker");

function fileToShare(name) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name.replace(/[^\p{L}\p{N}.]+/gu, "-").slice(-100));
  file.create({ overwrite: true });
  return file;
}

function deleteIfThere(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

export const documents = {
  async sharePdf({ html, name }) {
    // Expo Go on Android prints into a folder that the app may not read, so the file cannot be moved.
    const { uri, base64 } = await printToFileAsync({ html, base64: true, ...A4 });
    deleteIfThere(new File(uri));
    const file = fileToShare(`${name}.pdf`);
    file.write(base64, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  /** `bytes` is a Uint8Array, and `name` has its extension. */
  async shareFile({ bytes, name, mimeType }) {
    const file = fileToShare(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  /** Gives `{ name, size, formPart }`, or undefined if the user backs out. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return undefined;
    const [{ uri, name, size }] = assets;
    // Android refuses a form part that has no type.
    return { name, size, formPart: { uri, name, type: "application/octet-stream" } };
  },

  /** Shared and picked files hold names, marks and passwords, so they go at sign-out. */
  forgetShared() {
    deleteIfThere(sharedFolder());
    deleteIfThere(pickedFolder());
  },
};
