import { TOOLS } from '@/core/editing/toolTable';
import { getDefaultLayerIds } from '@/core/materials/materialBasis';
import { assignMaterial, deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import { getOmittedSegments } from '@/core/materials/omissions';
import { editProject, undo } from '@/store/editor/editProject';

import { editorWith } from '../../support/editor';
import { createMaterial } from '../../support/materials';
import {
  createImageSheet,
  createTestProject,
  layerOf,
  points,
  rectangle,
} from '../../support/projects';
import { createToolContext } from '../../support/touches';

const turf = createMaterial();
const edging = createMaterial({ name: 'Edging', kind: 'length', unit: 'm' });

describe('edits', () => {
  const layers = [
    layerOf(rectangle(0, 0, 9, 9), {
      materialIds: ['turf', 'edging'],
      omissions: [{ materialId: 'edging', sides: [], length: 1 }],
    }),
    layerOf(rectangle(10, 0, 19, 9)),
    layerOf(points([0, 20], [9, 20]), { role: 'ruler', closed: false }),
  ];
  const materials = [turf, edging];
  const moveToSecondLayer = saveMaterial(createMaterial({ price: '2' }), new Set([layers[1].id]));

  function dispatchActions(...actions) {
    const editor = editorWith(createImageSheet(layers), { materials });
    actions.forEach(editor.dispatch);
    return editor.state().project!;
  }

  test('saveMaterial assigns exactly the given layers, which keep their other materials', () => {
    expect(dispatchActions(editProject(moveToSecondLayer))).toMatchObject({
      materials: [{ id: 'turf', price: 2 }, edging],
      sheets: [{ layers: [{ materialIds: ['edging'] }, { materialIds: ['turf'] }, {}] }],
    });
  });

  test('assignMaterial skips a layer that cannot measure the material', () => {
    const edit = assignMaterial(turf, new Set([layers[1].id, layers[2].id]), true);
    const [{ layers: edited }] = dispatchActions(editProject(edit)).sheets;
    expect(edited.map(({ materialIds }) => materialIds)).toEqual([
      ['turf', 'edging'],
      ['turf'],
      [],
    ]);
  });

  test('deleteMaterial clears the material and its omissions from the layers', () => {
    const [layer] = dispatchActions(editProject(deleteMaterial('edging'))).sheets[0].layers;
    expect([layer.materialIds, layer.omissions]).toEqual([['turf'], undefined]);
  });

  test.each([
    ['saveMaterial', moveToSecondLayer],
    ['deleteMaterial', deleteMaterial('edging')],
  ])('%s is one undo step', (_, edit) => {
    expect(dispatchActions(editProject(edit), undo())).toMatchObject({
      materials,
      sheets: [{ layers }],
    });
  });

  test('a new material is on no layer if several could take it', () => {
    expect(getDefaultLayerIds(createTestProject(createImageSheet(layers)), 'area').size).toBe(0);
  });
});

describe('a tap on the Canvas', () => {
  const garden = [
    layerOf(rectangle(0, 0, 300, 300), { name: 'Lawn' }),
    layerOf(rectangle(40, 40, 120, 120), { name: 'Bed' }),
    layerOf(rectangle(180, 40, 260, 120), { name: 'Pond', role: 'cutout' }),
    layerOf(points([0, 200], [300, 200]), {
      name: 'Path',
      role: 'ruler',
      closed: false,
      width: 0.6,
    }),
    layerOf(points([0, 280], [300, 280]), { name: 'Fence', role: 'ruler', closed: false }),
  ];

  function tapSheet(toolId, layers, material, [x, y]) {
    const sheet = createImageSheet(layers, 0.01);
    const context = { ...createToolContext(sheet), material };
    const point = context.viewport.toScreen({ x, y });
    const editState = { sheet, focus: { layerId: layers[0].id, selection: null, anchors: [] } };
    return TOOLS[toolId].tool.press(point, editState, context).release(point);
  }

  test.each([
    ['Lawn', turf, [150, 80]],
    ['Bed', turf, [80, 80]],
    ['Path', turf, [150, 225]],
    ['Lawn', turf, [150, 281]],
    ['Fence', edging, [150, 281]],
    ['Pond', edging, [220, 80]],
  ])('gives %s the material (case %#)', (expectedName, material, position) => {
    const { layers } = tapSheet('material', garden, material, position).editState.sheet;
    const assigned = layers.filter(({ materialIds }) => materialIds.includes(material.id));
    expect(assigned.map(({ name }) => name)).toEqual([expectedName]);
  });

  test('in a cut-out refuses a material that needs an area', () => {
    expect(tapSheet('material', garden, turf, [220, 80]).refusal).toBe('Pond has no area to cover');
  });

  test('removes a material that the shape has', () => {
    const layers = [{ ...garden[0], materialIds: ['turf', 'edging'] }];
    const [lawn] = tapSheet('material', layers, turf, [150, 80]).editState.sheet.layers;
    expect(lawn.materialIds).toEqual(['edging']);
  });

  test('on a shared wall leaves out the side of the room that it is in', () => {
    const rooms = [rectangle(0, 0, 100, 100), rectangle(100, 0, 200, 100)].map((corners) =>
      layerOf(corners, { materialIds: ['edging'] }),
    );
    const { layers } = tapSheet('omitSides', rooms, edging, [96, 50]).editState.sheet;
    expect(layers.map((layer) => [...getOmittedSegments(layer, 'edging')])).toEqual([[1], []]);
  });
});
