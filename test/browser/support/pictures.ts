import {
  degrees,
  drawObject,
  scale,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFString,
  rgb,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const upload = (name: string, mimeType: string, buffer: Buffer) => ({
  name,
  mimeType,
  buffer,
});

/** A white picture with any SVG elements drawn on it, for sharp to save. */
export const drawing = (width: number, height: number, svg = '') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `<rect width="100%" height="100%" fill="white"/>${svg}</svg>`,
    ),
  );

export const pngUpload = async (width = 400, height = 400, svg = '') =>
  upload('picture.png', 'image/png', await drawing(width, height, svg).png().toBuffer());

export const jpegUpload = async (width = 400, height = 400, svg = '') =>
  upload('picture.jpg', 'image/jpeg', await drawing(width, height, svg).jpeg().toBuffer());

interface Sheet {
  /** In points. A4 by default. */
  size?: [width: number, height: number];
  rotate?: number;
  userUnit?: number;
  /** Written down the page from its top left corner. */
  lines?: string[];
  /** Black, in points from the bottom left corner. */
  boxes?: [x: number, y: number, width: number, height: number][];
  draw?: (page: PDFPage) => unknown;
}

export async function pdfUpload(sheets: Sheet[] = [{}], userPassword?: string) {
  const pdf = await PDFDocument.create();
  for (const { size, rotate = 0, userUnit = 1, lines = [], boxes = [], draw } of sheets) {
    const page = pdf.addPage(size);
    page.setRotation(degrees(rotate));
    page.node.set(PDFName.of('UserUnit'), PDFNumber.of(userUnit));
    page.drawText(lines.join('\n'), { x: 30, y: page.getHeight() - 40, size: 12, lineHeight: 20 });
    for (const [x, y, width, height] of boxes) {
      page.drawRectangle({ x, y, width, height, color: rgb(0, 0, 0) });
    }
    await draw?.(page);
  }
  if (userPassword) pdf.encrypt({ userPassword });
  return upload('plan.pdf', 'application/pdf', Buffer.from(await pdf.save()));
}

/** States a scale of 1:`ratio` for the whole page in its `/VP` entry. */
export function addViewport(page: PDFPage, ratio: number) {
  const format = { Type: 'NumberFormat', U: PDFString.of('m'), C: (ratio * 0.0254) / 72 };
  const viewport = {
    BBox: [0, 0, page.getWidth(), page.getHeight()],
    Measure: { Subtype: 'RL', X: [format] },
  };
  page.node.set(PDFName.of('VP'), page.doc.context.obj([viewport]));
}

/** Draws a black square of 100 pt that needs a WebAssembly decoder. */
export function drawFaxImage(page: PDFPage, filter = 'CCITTFaxDecode') {
  // In Group 4 fax code, each 1 bit is a row like the one above it.
  const scan = page.doc.context.stream(Uint8Array.of(0xff, 0xff), {
    Subtype: 'Image',
    Width: 16,
    Height: 16,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: filter,
    DecodeParms: { K: -1, Columns: 16, BlackIs1: true },
  });
  const name = page.node.newXObject('Scan', page.doc.context.register(scan));
  page.pushOperators(scale(100, 100), drawObject(name));
}

/** The working copy that the stage shows, read back by an independent decoder. */
export async function shownPicture(page: Page) {
  const picture = page.getByTestId('backdrop').locator('img').first();
  const bytes = await picture.evaluate(
    async ({ src }: HTMLImageElement) => new Uint8Array(await (await fetch(src)).arrayBuffer()),
  );
  const { format, width, height, exif } = await sharp(bytes).metadata();
  const rgb = await sharp(bytes).removeAlpha().raw().toBuffer();
  const isDark = (x: number, y: number) => rgb[(y * width + x) * 3] < 128;
  return { format, width, height, exif, rgb, isDark };
}
