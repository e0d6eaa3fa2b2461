import { mkdir, readFile } from "node:fs/promises";
import writeFileAtomic from "write-file-atomic";

const FILE_FORMAT = 1;

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });

/** A power cut leaves the old content or the new, never a mixture. */
export const writePrivateJson = (file, content) =>
  writeFileAtomic(file, JSON.stringify({ ...content, format: FILE_FORMAT }), { mode: 0o600 });

/** Gives undefined if there is no such file. */
export async function findJson(file) {
  try {
    return JSON.parse(await readFile(file, "utf8"));
  } catch (error) {
    if (error.code === "ENOENT") return undefined;
    // JSON.parse quotes the text around a fault, and these files hold secrets.
    throw error instanceof SyntaxError ? new Error(`${file} is damaged`) : error;
  }
}
