import fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '@/constants/units';
import { restyleLayer } from '@/core/drawing/layerEdits';
import { addImportedLayers, layersFor } from '@/core/exchange/importedLayers';
import { deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import { refusalToCarry } from '@/core/straighten/carryLayer';
import { toOriginal } from '@/core/straighten/original';
import { planStraightening } from '@/core/straighten/planStraightening';
import { withOriginal, withStraightened } from '@/core/straighten/swapPicture';
import type { Edit, ProjectEdit } from '@/types/editing.types';
import type { FoundShape } from '@/types/import.types';

import { points, rectangle } from './projects';
import { createToolContext } from './touches';

const anyMaterialId = fc.constantFrom('turf', 'mulch');

const anyMaterial = fc.record({
  id: anyMaterialId,
  name: fc.constantFrom('Turf', 'Mulch'),
  wastePercent: fc.nat(20),
  depth: fc.constantFrom(0.05, 0.1),
  unit: fc.constantFrom('m²', 'yd³'),
  packSize: fc.constantFrom(null, 2.5),
  price: fc.constantFrom(null, 9.99),
});

const anyMaterialSave = fc
  .tuple(anyMaterial, fc.integer({ min: 1, max: 3 }))
  .map(([material, layerStride]): ProjectEdit => (project, context) => {
    const layers = project.sheets[0].layers.filter((_, index) => index % layerStride === 0);
    return saveMaterial({ ...material }, new Set(layers.map(({ id }) => id)))(project, context);
  });

const anyUnitChange = fc
  .record({
    metricUnit: fc.constantFrom(null, ...METRIC_UNITS),
    imperialUnit: fc.constantFrom(null, ...IMPERIAL_UNITS),
  })
  .map((units): ProjectEdit => (project) => ({ ...project, ...units }));

const anyCutoutTarget = fc
  .tuple(fc.nat(), fc.nat())
  .map(([cutoutIndex, areaIndex]): Edit => (editState, context) => {
    const cutouts = editState.sheet.layers.filter(({ role }) => role === 'cutout');
    const areas = editState.sheet.layers.filter(({ role }) => role === 'area');
    if (cutouts.length === 0 || areas.length === 0) return editState;
    const cutFromId = areas[areaIndex % areas.length].id;
    return restyleLayer(cutouts[cutoutIndex % cutouts.length].id, { cutFromId })(
      editState,
      context,
    );
  });

/** Imports a polygon with a hole into a map project. */
const anyImport = fc.tuple(fc.nat(200), fc.nat(400)).map(([x, y]): Edit => (editState, context) => {
  if (editState.sheet.source !== 'map') return editState;
  const { viewport } = createToolContext(editState.sheet, context.newId);
  const createSquare = (inset: number) =>
    rectangle(x + inset, y + inset, x + 150 - inset, y + 150 - inset).map(viewport.toWorld);
  const field = { name: 'Field', role: 'area', closed: true, corners: createSquare(0) };
  const pond = { ...field, name: '', role: 'cutout', corners: createSquare(50), cutFrom: field };
  const layers = layersFor([field, pond] as FoundShape[], editState.sheet.layers, context.newId);
  return addImportedLayers(layers)(editState, context);
});

const anyStraightening = fc
  .integer({ min: 1, max: 15 })
  .map((skew): Edit => (editState, context) => {
    if (editState.sheet.source !== 'image') return editState;
    const corners = points([100 + skew, 100], [500 - skew, 100], [500, 400], [100, 400]);
    const plan = planStraightening(editState.sheet, corners, { width: 4, height: 3 }, 'm');
    return plan.ok
      ? withStraightened(plan.value, `${context.newId()}.jpeg`)(editState, context)
      : editState;
  });

const restoreOriginalPicture: Edit = (editState, context) => {
  const { sheet } = editState;
  if (sheet.source !== 'image') return editState;
  return refusalToCarry(sheet.layers, toOriginal(sheet.image))
    ? editState
    : withOriginal(editState, context);
};

export const anyProjectEdit: fc.Arbitrary<ProjectEdit> = fc.oneof(
  anyMaterialSave,
  anyMaterialId.map(deleteMaterial),
  anyUnitChange,
);

/** The sheet edits that are made in a dialog or on another screen than the Canvas. */
export const anyDialogEdit: fc.Arbitrary<Edit> = fc.oneof(
  anyCutoutTarget,
  anyImport,
  anyStraightening,
  fc.constant(restoreOriginalPicture),
);
