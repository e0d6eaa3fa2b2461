import { decodeXML } from "entities";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { countdown } from "../../src/display/screens/clock.js";
import { panelsOf } from "../../src/display/screens/index.js";
import { inkWidthOf, pixelsOf } from "../../src/display/screens/rasteriser.js";
import { svgOf } from "../../src/display/screens/shapes.js";
import { textBlock } from "../../src/display/screens/text.js";
import { overlap, withoutMirrors } from "../../src/display/x11/monitors.js";
import { EXAM, LOCK, NOTHING, NOW } from "./views.js";

const FULL_HD = { x: 0, y: 0, width: 1920, height: 1080 };
const KEYPAD = { typedCount: 2, isWrong: false, pressedKey: null, waitUntil: 0 };
const PROSE = "Değerli öğrenciler, servisler bugün ön bahçeden kalkar. ".repeat(5);

const panels = (view, monitor = FULL_HD) => panelsOf({ ...view, time: NOW.getTime() }, monitor);

const cardOf = (text) => panels({ ...NOTHING, message: { text } })[0];

const linesOf = ({ svg }) =>
  Array.from(svg.matchAll(/>([^<]*)<\/text>/g), ([, line]) => decodeXML(line));

const wordsOn = (view) => panels(view).flatMap(linesOf).join("");

describe("the lock screen", () => {
  test("shows the room, the school and the time in the school's zone", () => {
    expect(wordsOn(LOCK)).toMatch(/A101.*Riverside High School.*09:16.*Thursday 7 January/);
  });

  test("shows an exam with its time left and its end", () => {
    expect(wordsOn(EXAM)).toMatch(/Mathematics.*23:41.*left · ends at 09:40/);
  });

  test("is in the school's language", () => {
    expect(wordsOn({ ...LOCK, language: "tr" })).toMatch(/Bu tahta kilitli.*7 Ocak Perşembe/);
  });

  test("keeps the exam clock beside the longest message", () => {
    expect(wordsOn({ ...EXAM, message: { text: PROSE } })).toMatch(/23:41.*Değerli/);
  });

  test("says how long to wait after too many codes", () => {
    const keypad = { ...KEYPAD, isWrong: true, waitUntil: NOW.getTime() + 90_000 };

    expect(wordsOn({ ...LOCK, keypad })).toContain("Wait 01:30");
  });

  test("does not call a code wrong once a wait is over, since it may never have been checked", () => {
    const keypad = { ...KEYPAD, isWrong: true, waitUntil: NOW.getTime() - 1000 };

    expect(wordsOn({ ...LOCK, keypad })).toContain("Enter the unlock code");
  });

  test("shows a long exam title whole above the longest message", () => {
    const title = `${"Further Mathematics, ".repeat(5)}make-up`;

    expect(wordsOn({ ...EXAM, exam: { ...EXAM.exam, title }, message: { text: PROSE } })).toContain(
      "make-up",
    );
  });

  test("cuts a name that cannot fit its line short with an ellipsis", () => {
    const [header] = panels({ ...LOCK, room: "W".repeat(60) });

    expect(linesOf(header)).toEqual([expect.stringMatching(/^W{40,}…$/), LOCK.school]);
  });

  test("keeps its parts apart and on the monitor, whatever the text and the monitor", () => {
    const letter = fc.constantFrom(..."WĞşi .");
    const text = (maxLength) => fc.string({ unit: letter, minLength: 1, maxLength, size: "max" });
    const scenes = fc.record({
      language: fc.constantFrom("en", "tr"),
      school: text(120),
      room: text(60),
      exam: fc.option(fc.record({ title: text(120), end: fc.constant("2027-01-07T11:00:00Z") })),
      message: fc.option(fc.record({ text: text(280) })),
      keypad: fc.constantFrom(null, KEYPAD),
    });
    const side = fc.integer({ min: 600, max: 3840 });
    const monitors = fc.record({ x: fc.nat(3840), y: fc.nat(2160), width: side, height: side });

    const property = fc.property(scenes, monitors, (scene, monitor) => {
      const all = panels({ ...LOCK, ...scene }, monitor);
      for (const panel of all) {
        expect(all.filter((other) => overlap(panel, other))).toHaveLength(1);
        expect(panel.x + panel.width).toBeLessThan(monitor.x + monitor.width);
        expect(panel.y + panel.height).toBeLessThan(monitor.y + monitor.height);
      }
    });

    fc.assert(property, { seed: 4, numRuns: 100 });
  });
});

test.each([
  [3_600_000, "1:00:00"],
  [3_599_000, "59:59"],
  [1, "00:01"],
  [-5000, "00:00"],
])("%i ms left reads %s", (milliseconds, reading) => {
  expect(countdown(milliseconds)).toBe(reading);
});

describe("a message", () => {
  test("is broken only between words", () => {
    expect(linesOf(cardOf(PROSE)).join(" ")).toBe(PROSE.trim());
  });

  test("keeps its sender's line breaks", () => {
    expect(linesOf(cardOf("9A: hall\r\n9B: gym"))).toEqual(["9A: hall", "9B: gym"]);
  });

  test.each([
    ["no spaces", "W".repeat(280)],
    ["words just over half a line", `${"W".repeat(27)} `.repeat(10)],
    ["a line break after each letter", "W\n".repeat(140)],
  ])("with %s is shown whole, even beside the keypad", (_name, text) => {
    const words = wordsOn({ ...EXAM, keypad: KEYPAD, message: { text } });

    expect(words.match(/W/g)).toEqual(text.match(/W/g));
  });

  test("with no spaces stays clear of its card's edge", () => {
    const card = cardOf("Ş".repeat(280));

    const pixels = pixelsOf(card);

    const colourNearEdge = (_, row) => pixels.readUInt32BE(((row + 1) * card.width - 20) * 4);
    expect(new Set(Array.from({ length: card.height }, colourNearEdge)).size).toBe(1);
  });

  test("shows markup as the text that it is", () => {
    expect(linesOf(cardOf("</text><b> & x > 3"))).toEqual(["</text><b> & x > 3"]);
  });

  test("is drawn even with characters that XML forbids or the font lacks", () => {
    const card = cardOf("a\u0000\uFFFF\uD800 👩‍🏫 مرحبا \u202E\u0301b");

    expect(pixelsOf(card)).toHaveLength(card.width * card.height * 4);
  });
});

test("a run of Ws, which the font sets further apart than their widths, stays inside its box", () => {
  const box = { width: 1580, height: 200 };

  const { content } = textBlock("W".repeat(80), { ...box, largest: 40, smallest: 40 });

  expect(inkWidthOf(svgOf(content, box))).toBeLessThanOrEqual(box.width);
});

test("of two mirrored monitors, the smaller is drawn on", () => {
  const projector = { x: 0, y: 0, width: 1024, height: 768 };
  const beside = { ...FULL_HD, x: 1920 };

  expect(withoutMirrors([FULL_HD, projector, beside])).toEqual([projector, beside]);
});
