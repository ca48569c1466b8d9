import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { getProjectResults } from '@/core/results/getProjectResults';
import { getShapeFigures } from '@/core/results/shapeFigures';
import { faultOf } from '@/core/storage/UnreadableError';
import { formatArea } from '@/core/units/format';
import { getNotation } from '@/core/units/projectUnits';

import { PROJECT_IDS, saveCompleteLibrary } from '../../support/completeLibrary';
import { createDisk, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';

// Small chunks put `$chunks` references into these small projects.
jest.mock('@/core/storage/chunks', () => ({
  ...jest.requireActual('@/core/storage/chunks'),
  CHUNK_SIZE: 2000,
}));

const FUZZ_OPTIONS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 200), endOnFailure: true };

const REPLACEMENTS = [
  ...[undefined, null, true, false, 0, -1, 1e-300, 1e49, 1e300, '', 'text', '__proto__', 'map'],
  ...['ruler', 'cutout', [], [null], {}, { $chunks: 7 }, { $chunks: ['missing'] }, { $chunks: [] }],
];

const anyMutation = fc.record({
  documentIndex: fc.noBias(fc.nat()),
  fieldIndex: fc.noBias(fc.nat()),
  replacement: fc.constantFrom(...REPLACEMENTS),
});

/** Every [parent, key] pair of a JSON value, at any depth. */
function listFields(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [[parent, key], ...listFields(parent[key])]);
}

function mutateJson(text: string, { fieldIndex, replacement }) {
  const json = JSON.parse(text);
  const fields = listFields(json);
  const [parent, key] = fields[fieldIndex % fields.length];
  parent[key] = replacement;
  return JSON.stringify(json);
}

function expectFiniteResults(project) {
  const shapeFigures = project.sheets.flatMap((sheet) =>
    sheet.layers.map((layer) => getShapeFigures(sheet, layer)),
  );
  const nonFiniteKeys = listFields([getProjectResults(project), shapeFigures])
    .filter(([parent, key]) => typeof parent[key] === 'number' && !Number.isFinite(parent[key]))
    .map(([, key]) => key);
  expect(nonFiniteKeys).toEqual([]);
}

const intactDisk = createDisk();
let intactZip: Uint8Array;

beforeAll(async () => {
  const app = await launch(intactDisk);
  await saveCompleteLibrary(app);
  await app.exportBackup('all');
  intactZip = app.shared[0].bytes;
});

function createMutatedDisk(keyPrefix: string, mutation) {
  const disk = leftBehindOn(intactDisk);
  const keys = disk.keys(keyPrefix);
  const key = keys[mutation.documentIndex % keys.length];
  disk.values.set(key, mutateJson(disk.values.get(key), mutation));
  return { disk, projectId: key.split(':')[3] };
}

/** Recomputes the checksum, so that the mutation reaches the record validation. */
function createMutatedBackup(mutation) {
  const entries = unzipSync(intactZip);
  const index = JSON.parse(strFromU8(entries['backup.json']));
  const path = `projects/${PROJECT_IDS[mutation.documentIndex % PROJECT_IDS.length]}.json`;
  entries[path] = strToU8(mutateJson(strFromU8(entries[path]), mutation));
  index.entries[path] = crc32(entries[path]);
  return zipSync({ ...entries, 'backup.json': strToU8(JSON.stringify(index)) }, { level: 0 });
}

test('a mutated manifest is reported, or listed with a displayable area', async () => {
  const property = fc.asyncProperty(anyMutation, async (mutation) => {
    const { disk } = createMutatedDisk('ambit:project:', mutation);
    const { library, preferences } = (await launch(disk)).state();
    const summaries = Object.values(library.summaries);
    expect(summaries.length + library.unread.length).toBe(PROJECT_IDS.length);
    for (const summary of summaries) {
      const { metric, imperial, leadingUnit } = getNotation(summary, preferences, {
        unitSystem: 'metric',
      });
      for (const unit of [metric, imperial, leadingUnit]) {
        expect(formatArea(summary.totalArea ?? 0, unit, '.')).toMatch(/^-?\d/);
      }
    }
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

test('a mutated chunk is reported as damaged, or opens with finite results', async () => {
  const property = fc.asyncProperty(anyMutation, async (mutation) => {
    const { disk, projectId } = createMutatedDisk('ambit:chunk:', mutation);
    const app = await launch(disk);
    // An inactive sheet's layers are validated at their first use, in `expectFiniteResults`.
    await app
      .open(projectId)
      .then(({ project }) => expectFiniteResults(project))
      .catch((error) => expect(faultOf(error)).toBe('damaged'));
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

test('a mutated backup changes nothing, or restores projects with finite results', async () => {
  const property = fc.asyncProperty(anyMutation, async (mutation) => {
    const disk = createDisk();
    const app = await launch(disk);
    const report = await app
      .restoreBackup(createMutatedBackup(mutation))
      .catch((error) => expect(error.kind).toBe('damaged'));
    if (!report) return expect(disk.snapshot()).toEqual(createDisk().snapshot());

    const restoredIds = Object.keys(app.state().library.summaries);
    expect(restoredIds).toHaveLength(PROJECT_IDS.length);
    for (const id of restoredIds) expectFiniteResults((await app.open(id)).project);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});
