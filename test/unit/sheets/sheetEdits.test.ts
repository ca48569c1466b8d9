import { LIMITS } from '@/constants/limits';
import { getProjectResults } from '@/core/results/getProjectResults';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import { mergeProjectContent } from '@/core/sheets/mergeProjects';
import { carryScaleToPeers, findScalePeers } from '@/core/sheets/shareScale';
import { checkRecords } from '@/core/storage/checkRecords';
import { BLANK_GRID } from '@/core/survey/gridEdits';
import { redo, undo } from '@/store/editor/editProject';
import { addSheets, deleteSheet } from '@/store/editor/sheetActions';

import { countingIds } from '../../support/baseServices';
import { editorWith } from '../../support/editor';
import {
  createImageSheet,
  createTestProject,
  layerOf,
  points,
  rectangle,
} from '../../support/projects';
import { createPrintedScale, createTwoScaleSheet } from '../../support/scaleRegions';

function createEditorWithSheets(...names: (string | undefined)[]) {
  const sheet = createImageSheet();
  const editor = editorWith(sheet);
  editor.dispatch(
    addSheets(names.map((name) => ({ source: 'image', image: sheet.image, scale: null, name }))),
  );
  return editor;
}

describe('added sheets', () => {
  test('get unique names', () => {
    const { sheets } = createEditorWithSheets('Plan', 'Plan', undefined).state().project;
    expect(sheets.map(({ name }) => name)).toEqual(['Sheet 1', 'Plan', 'Plan (2)', 'Sheet 4']);
  });

  test('are one undo step', () => {
    const editor = createEditorWithSheets('A', 'B');
    editor.dispatch(undo());
    expect(editor.state().project.sheets).toHaveLength(1);
    editor.dispatch(redo());
    expect(editor.state().sheet.name).toBe('A');
  });

  test('stop at the limit of a project', () => {
    const editor = createEditorWithSheets(...Array(LIMITS.sheets - 2).fill(undefined));
    expect(editor.dispatch(addSheets([BLANK_GRID]))).toBe(true);
    expect(editor.dispatch(addSheets([BLANK_GRID]))).toBe(false);
    expect(editor.state().project.sheets).toHaveLength(LIMITS.sheets);
  });
});

describe('deleting a sheet', () => {
  test('activates the next one, and undo activates it again', () => {
    const editor = createEditorWithSheets('A', 'B');
    editor.dispatch(deleteSheet(editor.state().sheet.id));
    expect(editor.state().sheet.name).toBe('B');
    editor.dispatch(undo());
    expect(editor.state().sheet.name).toBe('A');
  });

  test('does nothing to the only sheet', () => {
    const editor = editorWith(createImageSheet());
    editor.dispatch(deleteSheet(editor.state().sheet.id));
    expect(editor.state().project.sheets).toHaveLength(1);
  });
});

describe('a shared scale', () => {
  test('is not offered to a sheet that has another scale', () => {
    const sheets = [
      createImageSheet([], null),
      createImageSheet([], 0.5),
      createImageSheet([], null),
    ];
    expect(findScalePeers(sheets[0], sheets)).toEqual([sheets[2]]);
  });

  test('allows for a picture that import has reduced', async () => {
    const sheet = createImageSheet([], null);
    const reduced = { ...sheet, image: { ...sheet.image, reduction: 2 } };
    const scale = scaleFromLine('pixel', points([0, 0], [1, 0]), 1e-6, 'µm');
    const services = { readPageScales: async () => ({ scales: [], isNotToScale: false }) };
    const scales = await carryScaleToPeers(scale, sheet.image, [reduced], services);
    expect(scales.get(reduced.id).metersPerPixel).toBe(2e-6);
  });

  test('reaches only the pages that state it', async () => {
    const { image } = createTwoScaleSheet([]);
    const statedRatios = [[48], [48], [24], []];
    const [first, ...peers] = statedRatios.map((_, index) => ({
      id: `page ${index + 1}`,
      image: { ...image, pdfPage: index + 1 },
    }));
    const readPageScales = async ({ pdfPage }) => ({
      scales: statedRatios[pdfPage - 1].map((ratio) => ({ ratio })),
      isNotToScale: false,
    });
    const scales = await carryScaleToPeers(createPrintedScale(48), first.image, peers, {
      readPageScales,
    });
    expect([...scales.keys()]).toEqual(['page 2']);
  });
});

describe('merging a project with its duplicate', () => {
  const oak = {
    id: 'oak',
    name: 'Oak',
    wastePercent: 0,
    depth: null,
    unit: 'm²',
    packSize: 2,
    price: 50,
  };
  const room = layerOf(rectangle(0, 0, 200, 200), { materialIds: ['oak'], groupId: 'dry' });
  const stairs = layerOf(rectangle(0, 0, 100, 100), { role: 'cutout', cutFromId: room.id });
  const original = createTestProject(createImageSheet([room, stairs]), {
    name: 'Ground',
    materials: [oak],
    groups: [{ id: 'dry', name: 'Dry rooms' }],
  });
  const mergeWith = (fields) => ({
    ...original,
    ...mergeProjectContent([original, { ...original, name: 'First', ...fields }], countingIds()),
  });

  test('gives a valid project whose layers have distinct ids', () => {
    const project = mergeWith({});
    checkRecords({ project, history: { past: [], future: [] } });
    expect(new Set(project.sheets.flatMap(({ layers }) => layers.map(({ id }) => id))).size).toBe(
      4,
    );
  });

  test('names each sheet after its project', () => {
    expect(mergeWith({}).sheets.map(({ name }) => name)).toEqual(['Ground', 'First']);
  });

  test('keeps each cut-out tied to its own layer', () => {
    expect(getProjectResults(mergeWith({})).totals.net).toBe(6);
  });

  test('combines equal materials and groups', () => {
    expect(getProjectResults(mergeWith({}))).toMatchObject({
      materials: [{ packs: 3 }],
      groups: [{ net: 6 }],
    });
  });

  test('keeps materials apart whose prices differ', () => {
    const { materials } = getProjectResults(mergeWith({ materials: [{ ...oak, price: 60 }] }));
    expect(materials.map(({ cost }) => cost)).toEqual([100, 120]);
  });
});
