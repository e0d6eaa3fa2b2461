import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { range } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";
import { photographSheet } from "../../../dev/sheet-photos/index.js";
import { specimenSheet } from "../../../dev/sheet-photos/specimen.js";
import {
  CODE_SQUARE,
  CORNER_MARK,
  NEWEST_LAYOUT_VERSION,
  sheetLayout,
} from "../../src/print/answer-sheets/layout.js";
import { ANSWERS, flatScan, read, SHORT } from "../support/sheet-scans.js";

test("the first layout never changes, since its sheets are on paper", () => {
  const layouts = range(1, 121).map((count) =>
    sheetLayout({ layoutVersion: 1, kinds: Array(count).fill("choice") }),
  );

  const digest = createHash("sha1").update(JSON.stringify([CORNER_MARK, CODE_SQUARE, layouts]));

  expect(digest.digest("hex")).toBe("da7d0baa22b722864f6115eac25a37aecc9ac559");
});

// These photos stand for sheets that are already on paper, so they are never made again.
test.each(range(1, NEWEST_LAYOUT_VERSION + 1))(
  "the stored photo of a layout %i sheet is still read",
  async (layoutVersion) => {
    const stored = (ending) =>
      readFile(
        new URL(`../fixtures/answer-sheets/layout-${layoutVersion}.${ending}`, import.meta.url),
      );
    const truth = JSON.parse(await stored("json"));
    const layout = sheetLayout({ layoutVersion, kinds: Array.from(truth.answers, () => "choice") });

    const { code, answers } = await read(stored("jpg"), { layout });

    expect({ code, answers: answers.map((answer) => answer || "-").join("") }).toEqual(truth);
  },
);

describe("photos", () => {
  test.each([0, 90, 215])(
    "a full sheet turned by %i° is read with every fault at once",
    async (turn) => {
      const sheet = specimenSheet({ questionCount: 120 });
      const marks = range(120).map((index) => ANSWERS[index % 7]);
      const faults = {
        tilt: 25,
        fill: 0.6,
        curl: 2,
        printScale: 0.92,
        photocopied: true,
        shadow: 0.5,
      };
      const conditions = { ...faults, turn, warmth: 1, blur: 1, grain: 5, quality: 60 };

      const reading = await read(
        photographSheet({ ...sheet, marks, conditions, seed: turn }),
        sheet,
      );

      expect(reading).toMatchObject({ code: sheet.code, answers: marks });
    },
  );

  let scan;
  beforeAll(async () => {
    scan = await flatScan();
  });

  test.each([
    ["a PNG with an alpha channel", (image) => image.ensureAlpha().png()],
    ["a 16-bit grey PNG", (image) => image.toColourspace("grey16").png()],
    ["a greyscale JPEG", (image) => image.toColourspace("b-w")],
    ["a 12-megapixel original", (image) => image.resize(3000)],
    ["a photo that EXIF turns", (image) => image.rotate(270).withMetadata({ orientation: 6 })],
    ["a photo that EXIF mirrors", (image) => image.flop().withMetadata({ orientation: 2 })],
  ])("%s is read", async (_kind, convert) => {
    expect(await read(convert(scan.clone()).toBuffer())).toEqual({
      code: SHORT.code,
      answers: ANSWERS,
      doubts: [],
    });
  });

  test("a photo that is far out of focus is refused", async () => {
    await expect(read(scan.clone().blur(7).toBuffer())).rejects.toMatchObject({ status: 422 });
  });

  test.each([
    ["an empty file", () => Buffer.alloc(0)],
    [
      "a drawing",
      () => Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>`),
    ],
    ["half a JPEG", async () => (await scan.toBuffer()).subarray(0, 20_000)],
  ])("%s is refused as no image", async (_kind, makeFile) => {
    await expect(read(makeFile())).rejects.toMatchObject({ code: "photo_not_image" });
  });

  test.each([
    [1, 1],
    [9000, 2],
  ])("an image of %i by %i pixels has no sheet in it", async (width, height) => {
    const sliver = scan.clone().resize(width, height, { fit: "fill" }).toBuffer();

    await expect(read(sliver)).rejects.toMatchObject({ code: "photo_corners_missing" });
  });
});
