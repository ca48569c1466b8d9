// Writes boundaryModel.json from the sheets that a directory's rooms.json lists. It needs Node 22.
// Usage: npx tsx dev/boundary/main.ts directory
import { randomLcg } from 'd3-random';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FEATURE_NAMES } from '@/core/plan/boundary/sideFeatures';
import { groupBy } from '@/core/plan/collections';

import { collectSheetSamples, type Entry } from './collectSheetSamples';
import { fitTrees, type Sample } from './fitTrees';

const OUTPUT_PATH = 'src/core/plan/boundary/boundaryModel.json';
const TREE_COUNT = 200;

async function main(directory: string): Promise<void> {
  const entries: Entry[] = JSON.parse(readFileSync(join(directory, 'rooms.json'), 'utf8'));
  const samplesBySheet: Sample[][] = [];
  for (const [file, ofSheet] of groupBy(entries, (entry) => entry.file)) {
    console.log(file);
    const random = randomLcg(samplesBySheet.length + 1);
    samplesBySheet.push(await collectSheetSamples(join(directory, file), ofSheet, random));
  }
  const trees = fitTrees(samplesBySheet.flat(), TREE_COUNT, randomLcg(1));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ featureNames: FEATURE_NAMES, trees })}\n`);
}

void main(process.argv[2]);
