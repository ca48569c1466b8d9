import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import type { Extension } from '@/core/exchange/exportFormats';
import { writeCsv, writeGeoJson, writeKml, writeSvg } from '@/core/exchange/textFormats';
import { writeDxf } from '@/core/exchange/writing/writeDxf';
import { writePdf } from '@/core/exchange/writing/writePdf';
import { writePng } from '@/core/exchange/writing/writePng';
import type { Sheet } from '@/types/drawing.types';
import type { ExportJob } from '@/types/exchange.types';

import { createTestProject } from './projects';

export const AWKWARD_NAMES = ['=1+1', '<b>"A" & \'B\'</b>, C; ]]>', 'Pré Κήπος Сад', '庭 حديقة 🐟'];

const WRITERS = {
  pdf: writePdf,
  csv: writeCsv,
  png: writePng,
  svg: writeSvg,
  dxf: writeDxf,
  geojson: writeGeoJson,
  kml: writeKml,
};

const font = (weight: string) =>
  readFile(require.resolve(`@expo-google-fonts/roboto-slab/${weight}/RobotoSlab_${weight}.ttf`));

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const bytesOf = async (buffer: Promise<Buffer>) => new Uint8Array(await buffer);

/** Exports with the real fonts. Blank pictures stand in for what a canvas would paint. */
export const exported = (extension: Extension, sheet: Sheet, rest: Partial<ExportJob> = {}) =>
  WRITERS[extension]({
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

export const exportedText = async (...job: Parameters<typeof exported>) =>
  Buffer.from(await exported(...job)).toString();

/** Every element of this name, found by a strict XML parser that the app does not use. */
export function elementsIn(xml: string | XmlElement, name: string): XmlElement[] {
  const { children } = typeof xml === 'string' ? parseXml(xml) : xml;
  return (children as unknown[])
    .filter((child) => child instanceof XmlElement)
    .flatMap((child) => [...(child.name === name ? [child] : []), ...elementsIn(child, name)]);
}
