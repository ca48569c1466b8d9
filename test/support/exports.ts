import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { createExportFiles, type Extension } from '@/core/exchange/exportFormats';
import { createTaskContext } from '@/core/tasks';
import type { Sheet } from '@/types/drawing.types';
import type { ExportJob } from '@/types/exchange.types';

import { createTestProject } from './projects';

export const AWKWARD_NAMES = ['=1+1', '<b>"A" & \'B\'</b>, C; ]]>', 'Pré Κήπος Сад', '庭 حديقة 🐟'];

const font = (weight: string) =>
  readFile(require.resolve(`@expo-google-fonts/roboto-slab/${weight}/RobotoSlab_${weight}.ttf`));

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const bytesOf = async (buffer: Promise<Buffer>) => new Uint8Array(await buffer);

/** Has the real fonts. Blank pictures stand in for what a canvas would paint. */
export const createExportJob = (sheet: Sheet, rest: Partial<ExportJob> = {}): ExportJob => ({
  task: createTaskContext(
    { now: () => 0, yieldToEventLoop: async () => {} },
    new AbortController().signal,
  ),
  rasterisePdf: () => Promise.reject(new Error('The test has no PDF')),
  files: { release: async () => {} },
  project: createTestProject(sheet),
  sheet,
  notation: { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' },
  madeAt: new Date(2027, 2, 14, 12),
  readReportFonts: async () => ({
    regular: await bytesOf(font('400Regular')),
    bold: await bytesOf(font('700Bold')),
  }),
  paintScene: ({ format }) => bytesOf(blank(8, 8).toFormat(format).toBuffer()),
  async paintWords(lines, size) {
    const png = await bytesOf(
      blank(4 * size, size)
        .png()
        .toBuffer(),
    );
    return lines.map(() => ({ png, width: 4 * size, height: size, baseline: size }));
  },
  ...rest,
});

export async function exportFiles(extension: Extension, sheet: Sheet, rest?: Partial<ExportJob>) {
  const files: { name: string; bytes: Buffer }[] = [];
  for (const { name, bytes } of await createExportFiles(extension, createExportJob(sheet, rest))) {
    const chunks: Uint8Array[] = [];
    if (typeof bytes === 'function') await bytes((chunk) => chunks.push(chunk));
    else chunks.push(bytes);
    files.push({ name, bytes: Buffer.concat(chunks) });
  }
  return files;
}

export const exported = async (...job: Parameters<typeof exportFiles>) =>
  new Uint8Array((await exportFiles(...job))[0].bytes);

export const exportedText = async (...job: Parameters<typeof exportFiles>) =>
  (await exportFiles(...job))[0].bytes.toString();

/** Every element of this name, found by a strict XML parser that the app does not use. */
export function elementsIn(xml: string | XmlElement, name: string): XmlElement[] {
  const { children } = typeof xml === 'string' ? parseXml(xml) : xml;
  return (children as unknown[])
    .filter((child) => child instanceof XmlElement)
    .flatMap((child) => [...(child.name === name ? [child] : []), ...elementsIn(child, name)]);
}
