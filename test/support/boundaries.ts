import { layersFor } from '@/core/exchange/importedLayers';
import { createDefaultChoices } from '@/core/exchange/preview/applyChoices';
import { createPreview } from '@/core/exchange/preview/createPreview';
import { prepareImport } from '@/core/exchange/preview/prepareImport';
import { readBoundaries } from '@/core/exchange/reading/readBoundaries';
import { measureSheet } from '@/core/measure/measureSheet';
import type { Ask, Findings, ImportChoices } from '@/types/import.types';

import { countingIds } from './baseServices';
import { createMapSheet } from './projects';

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

const UNINTERRUPTED_TASK = {
  signal: new AbortController().signal,
  shouldYield: () => false,
  checkpoint: async () => {},
};

/** Reads typed text or a file's bytes, and answers each question with the next label. */
export async function reading(source: string | Uint8Array, ...labels: string[]) {
  const asked: { text: string; labels: string[] }[] = [];
  const ask: Ask = async ({ text, options }) => {
    const chosen = options.find(({ label }) => label === labels[asked.length]);
    asked.push({ text, labels: options.map(({ label }) => label) });
    return (chosen ?? options[0]).answer;
  };
  return { result: await readBoundaries(source, { ...UNINTERRUPTED_TASK, ask }), asked };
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

/** Square metres on the sphere. */
export const importArea = async (source: string | Uint8Array, ...labels: string[]) =>
  measureSheet((await imported(source, ...labels)).sheet).total;

export async function previewFindings(findings: Findings, choices: Partial<ImportChoices> = {}) {
  const prepared = await prepareImport(findings, [], countingIds(), UNINTERRUPTED_TASK);
  return createPreview(prepared, { ...createDefaultChoices(prepared), ...choices }, NOTATION);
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
