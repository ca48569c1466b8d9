import * as fontkit from '@cantoo/fontkit';
import {
  beginText,
  concatTransformationMatrix,
  endMarkedContent,
  endText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
  setFontAndSize,
  setTextRenderingMode,
  setTextRise,
  showText,
  TextRenderingMode,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { getOrCompute } from '@/core/measure/getOrCompute';
import { sumOf } from '@/core/results/statisticsOf';
import type { ExportJob } from '@/types/exchange.types';
import type { TextMark, Words } from '@/types/pixels.types';

import { linePath } from '../markup/marks';
import { drawPath, inkOf } from './drawPath';

/** A line of text at size 1, drawn from the origin. */
interface Lettering {
  width: number;
  draw(page: PDFPage): void;
}

/** The font lacks most raised digits, so an exponent is set in small plain ones. */
const EXPONENT = /(⁻[⁰¹²³⁴-⁹]+|[⁰¹²³⁴-⁹]{2,}|[⁰⁵-⁹])/;
const RAISED = { size: 0.65, rise: 0.35 };
/** The height in pixels of painted letters: about 400 dots to the inch in a table. */
const PAINTED_SIZE = 56;

function chooseFont(page: PDFPage, font: PDFFont, size: number): PDFOperator {
  const name = PDFName.of(`Font${font.ref.objectNumber}`);
  page.node.setFontDictionary(name, font.ref);
  return setFontAndSize(name, size);
}

interface Glyph {
  code: string;
  width: number;
}

const glyphs = new WeakMap<PDFFont, Map<string, Glyph>>();

/** Letter by letter, which is far quicker than laying out each line and makes no ligatures. */
function glyphsOf(text: string, font: PDFFont): Glyph[] {
  const known = getOrCompute(glyphs, font, () => new Map<string, Glyph>());
  return [...text].map((letter) => {
    const glyph = known.get(letter) ?? {
      code: font.encodeText(letter).asString(),
      width: font.widthOfTextAtSize(letter, 1),
    };
    known.set(letter, glyph);
    return glyph;
  });
}

function typed({ text, color }: Words, font: PDFFont): Lettering {
  const runs = text
    .split(EXPONENT)
    .map((run, index) =>
      index % 2
        ? { letters: glyphsOf(run.normalize('NFKC'), font), ...RAISED }
        : { letters: glyphsOf(run, font), size: 1, rise: 0 },
    );
  return {
    width: sumOf(runs, ({ letters, size }) => sumOf(letters, ({ width }) => width) * size),
    draw(page) {
      const shown = runs.flatMap(({ letters, size, rise }) => [
        chooseFont(page, font, size),
        setTextRise(rise),
        showText(PDFHexString.of(letters.map(({ code }) => code).join(''))),
      ]);
      page.pushOperators(setFillingColor(inkOf(color)), beginText(), ...shown, endText());
    },
  };
}

/** Unseen letters that stand for a painted line, so that it can be found, copied and read aloud. */
function hiddenText(page: PDFPage, font: PDFFont, text: string, width: number): PDFOperator[] {
  const filler = '_'.repeat(Math.max(1, width / font.widthOfTextAtSize('_', 1)));
  const meaning = page.doc.context.obj({ ActualText: PDFHexString.fromText(text) });
  return [
    beginText(),
    chooseFont(page, font, 1),
    setTextRenderingMode(TextRenderingMode.Invisible),
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), `${meaning}`]),
    showText(font.encodeText(filler)),
    endMarkedContent(),
    endText(),
  ];
}

const keyOf = ({ text, color, bold = false }: Words): string => `${color} ${bold} ${text}`;

/**
 * Returns the way to draw these marks. They are set in Ambit's font where it has their letters.
 * Any other line is painted by the device, which knows how to shape Arabic, CJK and emoji.
 */
export async function createTypesetter(
  pdf: PDFDocument,
  marks: readonly TextMark[],
  { readReportFonts, paintWords }: ExportJob,
): Promise<(page: PDFPage, mark: TextMark) => void> {
  const files = await readReportFonts();
  pdf.registerFontkit(fontkit);
  const regular = await pdf.embedFont(files.regular, { subset: true });
  const bold = await pdf.embedFont(files.bold, { subset: true });

  const known = new Set(regular.getCharacterSet().map((code) => String.fromCodePoint(code)));
  const isForeign = ({ text }: Words): boolean =>
    [...text].some((letter) => !known.has(letter) && !/[⁻⁰⁵-⁹]/.test(letter));
  const foreign = [...new Map(marks.filter(isForeign).map((mark) => [keyOf(mark), mark])).values()];
  const lines = foreign.map((mark) => ({ text: mark.text, color: mark.color, bold: mark.bold }));
  const pictures = lines.length > 0 ? await paintWords(lines, PAINTED_SIZE) : [];

  const letterings = new Map<string, Lettering>();
  for (const [index, { png, ...pixels }] of pictures.entries()) {
    const image = await pdf.embedPng(png);
    const width = pixels.width / PAINTED_SIZE;
    const height = pixels.height / PAINTED_SIZE;
    letterings.set(keyOf(foreign[index]), {
      width,
      draw(page) {
        page.drawImage(image, { x: 0, y: pixels.baseline / PAINTED_SIZE - height, width, height });
        page.pushOperators(...hiddenText(page, regular, foreign[index].text, width));
      },
    });
  }

  return (page, mark) => {
    const lettering = letterings.get(keyOf(mark)) ?? typed(mark, mark.bold ? bold : regular);
    const { size, halo, align = 'left', maxWidth = Infinity } = mark;
    const across = Math.min(size, maxWidth / lettering.width);
    const width = lettering.width * across;
    const x = mark.x - width * { left: 0, center: 0.5, right: 1 }[align];
    if (halo) {
      const y = mark.y - size * 0.33;
      const d = linePath({ x: x + size / 3, y }, { x: x + width - size / 3, y });
      drawPath(page, { kind: 'path', d, stroke: halo, strokeWidth: size * 1.27 });
    }
    const placement = concatTransformationMatrix(across, 0, 0, size, x, page.getHeight() - mark.y);
    page.pushOperators(pushGraphicsState(), placement);
    lettering.draw(page);
    page.pushOperators(popGraphicsState());
  };
}
