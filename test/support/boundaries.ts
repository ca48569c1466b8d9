import { layersFor } from '@/core/exchange/importedLayers';
import { readBoundaries } from '@/core/exchange/reading/readBoundaries';

import { countingIds } from './baseServices';
import { createMapSheet } from './projects';

/** Reads typed text or a file's bytes, and answers each question with the next label. */
export async function reading(source: string | Uint8Array, ...labels: string[]) {
  const asked: { text: string; labels: string[] }[] = [];
  const result = await readBoundaries(source, async ({ text, options }) => {
    const chosen = options.find(({ label }) => label === labels[asked.length]);
    asked.push({ text, labels: options.map(({ label }) => label) });
    return (chosen ?? options[0]).answer;
  });
  return { result, asked };
}

/** The project that an import makes. Fails unless exactly these answers were asked for. */
export async function imported(source: string | Uint8Array, ...labels: string[]) {
  const { result, asked } = await reading(source, ...labels);
  if (!result.ok) throw new Error(result.reason);
  if (asked.length !== labels.length || asked.some((q, at) => !q.labels.includes(labels[at]))) {
    throw new Error(`Asked: ${JSON.stringify(asked)}`);
  }
  const sheet = createMapSheet(layersFor(result.value.shapes, [], countingIds('imported')));
  const corners = sheet.layers.map(({ vertices }) =>
    vertices.map((vertex) => ('lat' in vertex ? [vertex.lat, vertex.lng] : [])),
  );
  const names = sheet.layers.map(({ name }) => name);
  return { sheet, layers: sheet.layers, corners, names, skipped: result.value.skipped };
}

const WINDOWS_1252_EXTRAS: Record<string, number> = { '€': 0x80, '’': 0x92, '–': 0x96 };

/** A text's bytes as Windows programs save them. */
export const ENCODINGS: Record<string, (text: string) => Buffer> = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a BOM': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16 LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'Windows-1252': (text) =>
    Buffer.from([...text].map((mark) => WINDOWS_1252_EXTRAS[mark] ?? mark.charCodeAt(0))),
};
