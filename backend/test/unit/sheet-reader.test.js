import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { specimenSheet } from "../../../dev/sheet-photos/specimen.js";
import { judgeMarks } from "../../src/sheet-reader/judge-marks.js";
import { ANSWERS, flatScan, read, SHORT } from "../support/sheet-scans.js";

const readScan = async (page) => read((await flatScan(page)).toBuffer(), page.sheet);

const bubbleAt = (no, choice) =>
  SHORT.layout.rows[no - 1].bubbles.find((bubble) => bubble.choice === choice);

const onEachAnswer = (draw) =>
  ANSWERS.map((choice, index) => draw(bubbleAt(index + 1, choice))).join("");

const thinTick = ({ x, y }) =>
  `<path d="M${x - 1.7} ${y}l1.2 1.4 2.6-3.6" fill="none" stroke="#000" stroke-width="0.4" opacity="0.45"/>`;

const faintTick = (bubble) => `<g opacity="0.5">${thinTick(bubble)}</g>`;

const dot = ({ x, y }, width) => `<circle cx="${x}" cy="${y}" r="${width / 2}" fill="#222"/>`;

describe("marks", () => {
  test("every way of marking is read", async () => {
    const styles = ["filled", "scribbled", "overflowing", "partial", "faint", "tick", "cross"];

    const { answers } = await readScan({ marks: styles.map((style) => ({ C: style })) });

    expect(answers).toEqual([..."CCCCCCC", "", "", ""]);
  });

  test("a blank sheet is all blanks, with nothing in doubt", async () => {
    expect(await readScan({ marks: [] })).toMatchObject({
      answers: Array(10).fill(""),
      doubts: [],
    });
  });

  test("overflowing marks that join up down one letter are not taken for a pen", async () => {
    expect(await readScan({ marks: Array(10).fill({ C: "overflowing" }) })).toMatchObject({
      answers: Array(10).fill("C"),
      doubts: [],
    });
  });

  test("a sheet that is all in faint pencil is read with nothing in doubt", async () => {
    const drawing = onEachAnswer(
      ({ x, y }) => `<circle cx="${x}" cy="${y}" r="2.3" opacity="0.285"/>`,
    );

    expect(await readScan({ marks: [], drawing })).toMatchObject({ answers: ANSWERS, doubts: [] });
  });

  test("a blurred sheet of thin pencil ticks is read with nothing in doubt", async () => {
    const scan = await flatScan({ marks: [], drawing: onEachAnswer(thinTick) });

    expect(await read(scan.blur(2.5).toBuffer())).toMatchObject({ answers: ANSWERS, doubts: [] });
  });

  test("in a blurred row, a smudge with as much ink as the tick beside it is in doubt", () => {
    const marks = [
      { choice: "A", fill: 0.17, strength: 0.17 },
      { choice: "B", fill: 0.2, strength: 1.2 },
    ];

    expect(judgeMarks([{ marks, isBlurred: true }])).toMatchObject([
      { answer: "B", reason: "erasure", seen: ["A", "B"] },
    ]);
  });

  test("an erasure beside a mark is passed over", async () => {
    const { answers, doubts } = await readScan({ marks: [{ A: "erased", B: "tick" }] });

    expect([answers[0], doubts]).toEqual(["B", []]);
  });

  test("a faint tick that is alone in its row is in doubt", async () => {
    const scan = await flatScan({
      marks: ANSWERS.with(2, ""),
      drawing: faintTick(bubbleAt(3, "D")),
    });

    const { doubts } = await read(scan.blur(2).toBuffer());

    expect(doubts).toMatchObject([{ no: 3, reason: "faint", seen: ["D"] }]);
  });

  test("a faint tick beside a firm mark is in doubt", async () => {
    const { doubts } = await readScan({ drawing: faintTick(bubbleAt(1, "D")) });

    expect(doubts).toMatchObject([{ no: 1, reason: "erasure", seen: ["A", "D"] }]);
  });

  test.each([0, 30, 90, 135])(
    "a faint stroke at %i° through a bubble is in doubt",
    async (turn) => {
      const { x, y } = bubbleAt(1, "D");
      const drawing = `<path transform="translate(${x} ${y}) rotate(${turn})" d="M-2.5 .6h5" stroke="#000" stroke-width="0.4" opacity="0.25"/>`;

      const { doubts } = await readScan({ drawing });

      expect(doubts).toMatchObject([{ no: 1, seen: ["A", "D"] }]);
    },
  );

  test("a sheet that is all in small dots is read with nothing in doubt", async () => {
    const drawing = onEachAnswer((bubble) => dot(bubble, 2.3));

    expect(await readScan({ marks: [], drawing })).toMatchObject({ answers: ANSWERS, doubts: [] });
  });

  test("two marks give *, and are in doubt", async () => {
    const { answers, doubts } = await readScan({ marks: ["A", "BD"] });

    expect(answers[1]).toBe("*");
    expect(doubts).toMatchObject([{ no: 2, reason: "multiple", seen: ["B", "D"] }]);
  });

  test("a doubt has a picture of its row", async () => {
    const { doubts } = await readScan({ marks: ["A", "BD"] });

    const crop = sharp(Buffer.from(doubts[0].crop.split(",")[1], "base64"));
    const fifths = await crop.resize(5, 1, { kernel: "linear" }).extractChannel(0).raw().toBuffer();
    expect(Math.max(fifths[1], fifths[3])).toBeLessThan(Math.min(fifths[0], fifths[2], fifths[4]));
  });

  test("a mark as light as an erasure is in doubt", async () => {
    const { x, y } = bubbleAt(1, "C");

    const { doubts } = await readScan({
      marks: [],
      drawing: `<circle cx="${x}" cy="${y}" r="2.3" opacity="0.2"/>`,
    });

    expect(doubts).toMatchObject([{ no: 1, reason: "faint", seen: ["C"] }]);
  });

  test("a bubble that is circled and not filled is in doubt", async () => {
    const { x, y } = bubbleAt(1, "B");
    const drawing = `<circle cx="${x}" cy="${y}" r="3.1" fill="none" stroke="#222" stroke-width="0.5"/>`;

    const { doubts } = await readScan({ marks: ["", "A"], drawing });

    expect(doubts).toMatchObject([{ no: 1, reason: "stray", seen: ["B"] }]);
  });

  test("a lone choice among written questions keeps its position", async () => {
    const sheet = specimenSheet({ kinds: ["written", "written", "choice", "written"] });

    expect(await readScan({ sheet, marks: ["", "", "D"] })).toMatchObject({
      answers: ["", "", "D", ""],
      doubts: [],
    });
  });

  test("a sheet of written questions alone still gives its code", async () => {
    const sheet = specimenSheet({ kinds: ["written"] });

    expect(await readScan({ sheet, marks: [] })).toEqual({
      code: sheet.code,
      answers: [""],
      doubts: [],
    });
  });
});

describe("things in the way", () => {
  test("covered rows are in doubt", async () => {
    const { doubts } = await readScan({ covered: [7, 8] });

    const reasonOf = (no) => doubts.find((doubt) => doubt.no === no)?.reason;
    expect([4, 7, 8].map(reasonOf)).toEqual([undefined, "covered", "covered"]);
  });

  test.each([1, 1.6, 2.3])("a crumb of %f mm in a blank row is in doubt", async (width) => {
    const drawing = dot(bubbleAt(3, "D"), width);

    const { doubts } = await readScan({ marks: ANSWERS.with(2, ""), drawing });

    expect(doubts).toMatchObject([{ no: 3, reason: "faint", seen: ["D"] }]);
  });

  test("crumbs all over a blank sheet do not pass for a way of marking", async () => {
    const drawing = onEachAnswer((bubble) => dot(bubble, 1.6));

    const { doubts } = await readScan({ marks: [], drawing });

    expect(doubts).toHaveLength(10);
  });

  test("a fingertip on a bubble of a blank row is not taken for a mark", async () => {
    const { x, y } = bubbleAt(3, "E");
    const drawing = `<ellipse cx="${x + 22}" cy="${y}" rx="24" ry="8" fill="#6b4430"/>`;

    const { doubts } = await readScan({ marks: [], drawing });

    expect(doubts).toContainEqual(expect.objectContaining({ no: 3, reason: "covered" }));
  });

  test.each([
    ["a black pen from the side", "#111", 0],
    ["a black pen from below", "#111", 90],
    ["a pale pen at a slant", "#999", 40],
  ])("the point of %s is not taken for a mark", async (_pen, colour, turn) => {
    const { x, y } = bubbleAt(10, "E");
    const placing = `translate(${x} ${y}) rotate(${turn})`;
    const drawing = `<path transform="${placing}" d="M-2 .4L18 4H130V-4H18L-2 -.4z" fill="${colour}"/>`;

    const { doubts } = await readScan({ marks: [], drawing });

    expect(doubts).toContainEqual(expect.objectContaining({ no: 10, reason: "covered" }));
  });

  test("a row that looks blank under the edge of a sharp shadow is in doubt", async () => {
    const drawing = `<rect y="${bubbleAt(3, "A").y}" width="210" height="90" opacity="0.5"/>`;

    const { doubts } = await readScan({ marks: [], drawing });

    expect(doubts).toMatchObject([{ no: 3 }]);
  });

  test("a corner mark that a student has coloured in is still found", async () => {
    const { answers } = await readScan({ drawing: `<circle cx="16" cy="16" r="3" fill="#333"/>` });

    expect(answers).toEqual(ANSWERS);
  });

  test.each([
    ["most of its rows", `y="74" width="70" height="70"`, "photo_rows_hidden"],
    ["its code", `x="145" y="8" width="38" height="25"`, "photo_code_unreadable"],
    ["a corner mark", `y="270" width="30" height="26"`, "photo_corners_missing"],
  ])("a sheet with %s hidden is refused", async (_part, place, code) => {
    await expect(readScan({ drawing: `<rect ${place} fill="#fff"/>` })).rejects.toMatchObject({
      code,
    });
  });
});
