import { PAGE } from "@chalkbell/backend/print/answer-sheets/layout.js";
import { range } from "es-toolkit";
import sharp from "sharp";
import { drawCover, drawMark, pickPen } from "./marks.js";

const PIXELS_PER_MM = 6;

function pageOf(html, studentId) {
  const start = html.indexOf(`data-student-id="${studentId}"`);
  if (start < 0) throw new Error(`No sheet is printed for student ${studentId}`);
  const section = html.slice(start, html.indexOf("</section>", start));
  return section.slice(section.indexOf("<svg"), section.lastIndexOf("</svg>"));
}

function bubblesOf(svg) {
  const tags = svg.match(/<circle\s+data-question[^>]*>/g) ?? [];
  return tags.map((tag) => {
    const value = (name) => tag.match(new RegExp(`\\s${name}="(.*?)"`))[1];
    const [no, x, y, radius] = ["data-question", "cx", "cy", "r"].map(value).map(Number);
    return { no, choice: value("data-choice"), x, y, radius };
  });
}

const stylesByChoice = (marks) =>
  typeof marks === "string"
    ? [...marks].map((choice) => [choice, "filled"])
    : Object.entries(marks);

const tonerSpecks = ({ between }) =>
  range(300).map(
    () =>
      `<circle cx="${between(0, PAGE.width)}" cy="${between(0, PAGE.height)}" r="${between(0.05, 0.2)}"/>`,
  );

/** The student's page with their marks on it, as pixels. */
export async function markedPage({ html, studentId, marks, covered, photocopied }, chance) {
  const printed = pageOf(html, studentId);
  const bubbles = bubblesOf(printed);
  const ink = pickPen(chance);

  const drawn = marks.flatMap((question, index) =>
    stylesByChoice(question).map(([choice, style]) => {
      const bubble = bubbles.find((found) => found.no === index + 1 && found.choice === choice);
      if (!bubble) throw new Error(`Question ${index + 1} has no bubble ${choice}`);
      return drawMark({ style, bubble, ink }, chance);
    }),
  );
  const fading = `<rect width="100%" height="100%" fill="#eee" fill-opacity="${chance.between(0.1, 0.3)}"/>`;
  const hidden = bubbles.filter((bubble) => covered.includes(bubble.no));
  const svg = [
    printed.replace(/"(\d+)mm"/g, (_size, millimetres) => `"${millimetres * PIXELS_PER_MM}"`),
    photocopied ? [fading, ...tonerSpecks(chance)] : [],
    drawn,
    hidden.length > 0 ? drawCover(hidden, chance) : [],
    "</svg>",
  ];

  const { data, info } = await sharp(Buffer.from(svg.flat().join("")))
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgb: data, width: info.width, height: info.height, pixelsPerMm: PIXELS_PER_MM };
}
