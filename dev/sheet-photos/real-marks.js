import { readFileSync } from "node:fs";
import path from "node:path";
import { decodePhoto } from "@chalkbell/backend/sheet-reader/decode-photo.js";
import { range } from "es-toolkit";

/**
 * Pen-marked sheets in the `samples` folder of github.com/Udayraj123/OMRChecker. The corners and
 * answers are model-labelled. Answers follow the order of the sample's template, with "-" for none.
 */
export const REAL_SAMPLES = [
  {
    file: "sample1/MobileCamera/sheet1.jpg",
    corners: "245.5,420.5 640.5,409.5 672.5,727.5 256,754",
    answers: "E 503110026 6- 11 20 7- 16 B-DB BDCD ADB ACCD",
  },
  {
    file: "sample5/ScanBatch1/camscanner-1.jpg",
    corners: "111,218 987,224 975,990 100,978",
    answers: "E 204420102 08 52 21 85 36 DCACB BCAA DCC* AAD-",
  },
  {
    file: "sample5/ScanBatch2/camscanner-2.jpg",
    corners: "83,225 984,223 979,1006 80,1012",
    answers: "E 204420109 01 19 10 10 18 CCBCC DADD DCCC CDBA",
  },
];

const CHOICES_OF_TYPE = { QTYPE_INT: [..."0123456789"], QTYPE_MCQ4: [..."ABCD"] };

/** A label such as "q1..4" stands for four fields. */
function fieldsOf(label) {
  const [, first = 0, last = 0] = label.match(/(\d+)\.\.(\d+)/) ?? [];
  return range(last - first + 1);
}

function bubbleRowsOf(block, bubbleSize) {
  const choices = block.bubbleValues ?? CHOICES_OF_TYPE[block.fieldType];
  const [left, top] = block.origin.map((edge) => edge + bubbleSize / 2);
  return block.fieldLabels.flatMap(fieldsOf).map((_field, line) =>
    choices.map((choice, step) => {
      const [along, across] = [step * block.bubblesGap, line * block.labelsGap];
      return block.fieldType === "QTYPE_MCQ4"
        ? { choice, x: left + along, y: top + across }
        : { choice, x: left + across, y: top + along };
    }),
  );
}

function layoutOf({ pageDimensions: [width, height], bubbleDimensions: [size], fieldBlocks }) {
  const rows = Object.values(fieldBlocks).flatMap((block) => bubbleRowsOf(block, size));
  return {
    frame: { left: 0, top: 0, width, height },
    bubbleRadius: size / 2,
    pitch: { x: fieldBlocks.Roll.labelsGap, y: fieldBlocks.Roll.bubblesGap },
    rows: rows.map((bubbles, index) => ({ no: index + 1, bubbles })),
  };
}

/** A sample as the reader's bubble stage takes it, with its true answers. */
export async function loadRealSample(folder, { file, corners, answers }) {
  const template = readFileSync(path.join(folder, file, "../../template.json"), "utf8");
  return {
    photo: await decodePhoto(readFileSync(path.join(folder, file))),
    corners: corners.split(" ").map((pair) => {
      const [x, y] = pair.split(",").map(Number);
      return { x, y };
    }),
    layout: layoutOf(JSON.parse(template)),
    answers: Array.from(answers.replaceAll(" ", ""), (answer) => answer.replace("-", "")),
  };
}
