import {
  OPS,
  Util,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { boxAround } from '@/core/geometry/boxes';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { groupTextLines } from '@/core/pictures/textLines';
import type { Box } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

import {
  getRasterViewport,
  openDocument,
  openPage,
  type PageAccess,
  type PdfJob,
} from './openDocument';
import { readOperatorList } from './readOperators';

type LayerConfig = Awaited<ReturnType<PDFDocumentProxy['getOptionalContentConfig']>>;
type Glyph = { unicode: string } | number;

/** Converts a PDF rectangle, `[x1, y1, x2, y2]` in user space, to the raster's pixels. */
export function getRasterBox(page: PDFPageProxy, [x1, y1, x2, y2]: number[]): Box {
  const viewport = getRasterViewport(page);
  const corners = [
    viewport.convertToViewportPoint(x1, y1),
    viewport.convertToViewportPoint(x2, y2),
  ];
  return boxAround(corners.map(([x, y]) => ({ x, y })));
}

const normaliseText = (text: string): string => text.normalize('NFKD').replace(/\s/g, '');

/** The page's characters in drawing order, and for each whether its layers are visible. */
async function readCharacters(
  page: PDFPageProxy,
  layers: LayerConfig,
): Promise<{ characters: string; visibility: boolean[] }> {
  const { fnArray, argsArray } = await readOperatorList(page);
  const nesting: boolean[] = [];
  const visibility: boolean[] = [];
  let characters = '';
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    const isVisible = nesting.at(-1) ?? true;
    if (operator === OPS.beginMarkedContent) nesting.push(isVisible);
    else if (operator === OPS.beginMarkedContentProps) {
      nesting.push(isVisible && (args[0] !== 'OC' || layers.isVisible(args[1])));
    } else if (operator === OPS.endMarkedContent) nesting.pop();
    else if (operator === OPS.showText) {
      const glyphs: Glyph[] = args[0];
      characters += normaliseText(
        glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)).join(''),
      );
      while (visibility.length < characters.length) visibility.push(isVisible);
    }
  });
  return { characters, visibility };
}

/** Text items do not name their layer, so each is looked up in the operator list, which does. */
async function removeHiddenItems<Item extends { str: string; dir: string }>(
  items: Item[],
  page: PDFPageProxy,
  layers: LayerConfig,
): Promise<Item[]> {
  if ([...layers].every(([, group]) => group.visible)) return items;
  const { characters, visibility } = await readCharacters(page, layers);
  let offset = 0;
  return items.filter(({ str, dir }) => {
    const text = normaliseText(str);
    // Right-to-left items are reordered, so they match nothing.
    const index = dir === 'rtl' ? -1 : characters.indexOf(text, offset);
    if (index === -1) return true;
    offset = index + text.length;
    return visibility[index];
  });
}

async function parseTextLines(document: PDFDocumentProxy, page: PDFPageProxy): Promise<TextLine[]> {
  const [{ items }, annotations, layers] = await Promise.all([
    page.getTextContent(),
    page.getAnnotations(),
    document.getOptionalContentConfig(),
  ]);
  const viewport = getRasterViewport(page);
  const pixelsPerUnit = viewport.scale * page.userUnit;
  const textItems = items.filter((item) => 'str' in item);
  const runs = (await removeHiddenItems(textItems, page, layers)).map((item) => {
    const [a, b, , , x, y] = Util.transform(viewport.transform, item.transform);
    const [width, height] = [item.width * pixelsPerUnit, item.height * pixelsPerUnit];
    return { text: item.str, x, y, angle: Math.atan2(b, a), width, height };
  });
  // AutoCAD draws its own fonts as strokes, and keeps their words in annotations.
  const annotationLines = annotations.flatMap(({ contentsObj, rect }) => {
    const texts: string[] = contentsObj?.str.match(/.+/g) ?? [];
    return texts.map((text) => ({ text, box: getRasterBox(page, rect) }));
  });
  return [...groupTextLines(runs), ...annotationLines];
}

/** Scales, titles and room names each need the text, and pdf.js would parse the whole page for each. */
const linesByPage = new WeakMap<PDFPageProxy, Promise<TextLine[]>>();

/** The visible text of a page and of its annotations. */
export async function readTextLines(access: PageAccess, job: PdfJob): Promise<TextLine[]> {
  const document = await (await openDocument(access, job)).document;
  const page = await openPage(access, job);
  const lines = getOrCompute(linesByPage, page, () => parseTextLines(document, page));
  lines.catch(() => linesByPage.delete(page));
  return lines;
}
