import * as fontkit from '@cantoo/fontkit';
import { PDFHexString, type PDFDocument, type PDFFont, type PDFImage } from '@cantoo/pdf-lib';

import { sumOf } from '@/core/results/statisticsOf';
import type { ExportJob } from '@/types/exchange.types';
import type { Box } from '@/types/geometry.types';
import type { TextMark, Words } from '@/types/pixels.types';

import { roundOperand, type PageContent } from './PageContent';

export interface Typesetter {
  /** Must be awaited before `drawText` is called for any of `marks`. */
  prepareTexts(marks: readonly TextMark[]): Promise<void>;
  drawText(content: PageContent, mark: TextMark): void;
}

/** Glyph codes in hexadecimal, and their width at size 1. */
interface EncodedText {
  codes: string;
  width: number;
}

interface Face {
  font: PDFFont;
  encodeText(text: string): EncodedText;
}

/** `box` is at size 1, with the start of the baseline at the origin. */
interface PaintedLine {
  image: PDFImage;
  box: Box;
}

/** The font lacks most raised digits, so an exponent is set in small plain ones. */
const EXPONENT = /(⁻[⁰¹²³⁴-⁹]+|[⁰¹²³⁴-⁹]{2,}|[⁰⁵-⁹])/;
const EXPONENT_LETTERS = '⁻⁰⁵⁶⁷⁸⁹';
const RAISED = { size: 0.65, rise: 0.35 };
/** The height in pixels of painted letters: about 400 dots to the inch in a table. */
const PAINTED_SIZE = 56;
const PAINT_BATCH_SIZE = 50;
const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Encodes letter by letter, which is far quicker than laying out each line and makes no ligatures. */
function createFace(font: PDFFont): Face {
  const glyphs = new Map<string, EncodedText>();
  function encodeText(text: string): EncodedText {
    let codes = '';
    let width = 0;
    for (const letter of text) {
      let glyph = glyphs.get(letter);
      if (!glyph) {
        const glyphCodes = font.encodeText(letter).asString();
        glyph = { codes: glyphCodes, width: font.widthOfTextAtSize(letter, 1) };
        glyphs.set(letter, glyph);
      }
      codes += glyph.codes;
      width += glyph.width;
    }
    return { codes, width };
  }
  return { font, encodeText };
}

/** Maps a line of `width` at size 1 onto the page. `ySign` is -1 for glyphs, whose y runs up. */
function formatTextMatrix(mark: TextMark, width: number, ySign: number): string {
  const { size, angle = 0, align = 'left', maxWidth = Infinity } = mark;
  const xScale = Math.min(size, maxWidth / width);
  const yScale = size * ySign;
  const indent = width * xScale * ALIGN_FRACTIONS[align];
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const x = mark.x - indent * cos;
  const y = mark.y - indent * sin;
  return [xScale * cos, xScale * sin, -yScale * sin, yScale * cos, x, y]
    .map(roundOperand)
    .join(' ');
}

function drawGlyphs(content: PageContent, mark: TextMark, { font, encodeText }: Face): void {
  const runs = mark.text
    .split(EXPONENT)
    .map((text, index) =>
      index % 2
        ? { encoded: encodeText(text.normalize('NFKC')), ...RAISED }
        : { encoded: encodeText(text), size: 1, rise: 0 },
    );
  const width = sumOf(runs, ({ encoded, size }) => encoded.width * size);
  content.write(`BT ${formatTextMatrix(mark, width, -1)} Tm`);
  for (const { encoded, size, rise } of runs) {
    content.setTextStyle(font, mark.color, size, rise);
    content.write(`<${encoded.codes}> Tj`);
  }
  content.write('ET');
}

/** Invisible glyphs carry the line's text, so that it can be found, copied and read aloud. */
function drawPaintedLine(
  content: PageContent,
  mark: TextMark,
  line: PaintedLine,
  face: Face,
): void {
  const width = line.box.maxX;
  content.write(`q ${formatTextMatrix(mark, width, 1)} cm`);
  content.drawImage(line.image, line.box);
  content.write('Q');

  const filler = face.encodeText('_');
  const codes = filler.codes.repeat(Math.max(1, width / filler.width));
  const span = `/Span <</ActualText ${PDFHexString.fromText(mark.text)}>> BDC <${codes}> Tj EMC`;
  content.setTextStyle(face.font, mark.color);
  content.write(`BT ${formatTextMatrix(mark, width, -1)} Tm 3 Tr ${span} 0 Tr ET`);
}

const getLineKey = ({ text, color, bold = false }: Words): string => `${color} ${bold} ${text}`;

/**
 * Sets text in Ambit's font where it has the letters. Any other line is painted by the device,
 * which knows how to shape Arabic, CJK and emoji.
 */
export async function createTypesetter(pdf: PDFDocument, job: ExportJob): Promise<Typesetter> {
  const { readReportFonts, paintWords, task } = job;
  const files = await readReportFonts();
  pdf.registerFontkit(fontkit);
  const regular = createFace(await pdf.embedFont(files.regular, { subset: true }));
  await task.checkpoint();
  const bold = createFace(await pdf.embedFont(files.bold, { subset: true }));
  await task.checkpoint();
  const letters = new Set(
    String.fromCodePoint(...regular.font.getCharacterSet()) + EXPONENT_LETTERS,
  );
  const paintedLines = new Map<string, PaintedLine>();

  async function paintLines(lines: Words[]): Promise<void> {
    for (const [index, painted] of (await paintWords(lines, PAINTED_SIZE)).entries()) {
      const image = await pdf.embedPng(painted.png);
      // This frees the decoded pixels, which would otherwise stay until the document is saved.
      await image.embed();
      const minY = -painted.baseline / PAINTED_SIZE;
      const maxY = minY + painted.height / PAINTED_SIZE;
      const box = { minX: 0, minY, maxX: painted.width / PAINTED_SIZE, maxY };
      paintedLines.set(getLineKey(lines[index]), { image, box });
      await task.checkpoint();
    }
  }

  function isInFont(text: string): boolean {
    for (const letter of text) if (!letters.has(letter)) return false;
    return true;
  }

  return {
    async prepareTexts(marks) {
      const missing = new Map<string, Words>();
      for (const { text, color, bold: isBold } of marks.filter((mark) => !isInFont(mark.text))) {
        const line = { text, color, bold: isBold };
        if (!paintedLines.has(getLineKey(line))) missing.set(getLineKey(line), line);
      }
      const lines = [...missing.values()];
      for (let start = 0; start < lines.length; start += PAINT_BATCH_SIZE) {
        await paintLines(lines.slice(start, start + PAINT_BATCH_SIZE));
      }
    },
    drawText(content, mark) {
      const paintedLine = paintedLines.size > 0 && paintedLines.get(getLineKey(mark));
      if (paintedLine) drawPaintedLine(content, mark, paintedLine, regular);
      else drawGlyphs(content, mark, mark.bold ? bold : regular);
    },
  };
}
