import { degrees, PDFDocument, PDFName, PDFNumber, rgb, type PDFPage } from '@cantoo/pdf-lib';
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
