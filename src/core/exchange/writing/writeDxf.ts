import {
  Dxfier,
  DxfWriter,
  LWPolylineFlags,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  TrueColor,
  Units,
} from '@tarikjabiri/dxf';

import { isPath } from '@/core/drawing/layerKinds';
import { getBoxCenter, getBoxExtent } from '@/core/geometry/boxes';
import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { chainSteps, mapInSteps, POINTS_PER_STEP, scaleProgress } from '@/core/steps';
import { lengthUnitOf, metresPer } from '@/core/units/convert';
import type { Layer } from '@/types/drawing.types';
import type { ExportJob, Writer } from '@/types/exchange.types';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';
import type { LengthUnit } from '@/types/units.types';

import { createPlan, type Plan, type PlanShape } from '../markup/createPlan';
import { findPlanAnchors } from '../markup/labels/findPlanAnchors';
import { roughWidth } from '../markup/marks';
import { printable } from '../wording';
import { streamText, writeBatches, type WriteText } from './streamText';

const DRAWING_UNITS: Record<LengthUnit, Units> = {
  nm: Units.Nanometers,
  µm: Units.Microns,
  mm: Units.Millimeters,
  cm: Units.Centimeters,
  m: Units.Meters,
  km: Units.Kilometers,
  in: Units.Inches,
  ft: Units.Feet,
  yd: Units.Yards,
  mi: Units.Miles,
};

const CAD_LAYERS = { area: 'Areas', cutout: 'Cut-outs', ruler: 'Rulers', label: 'Labels' } as const;
/** The colour index that is black on white and white on black. */
const FOREGROUND = 7;
/** As fractions of the plan's long side. */
const MAX_TEXT_HEIGHT = 1 / 60;
const VIEW_HEIGHT = 1.1;
/** CAD sizes text by its capitals, which are this fraction of a font size. */
const CAPITAL_HEIGHT = 0.65;

/** CAD reads "%%d", "^J" and "\U+00B0" as codes. */
const literally = (text: string): string =>
  text
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replace(/\^/g, '^ ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C');

/** In `unit`, with y up from the picture's or the shapes' bottom left corner. */
function* createDrawing(plan: Plan, unit: LengthUnit): Steps<DxfWriter> {
  const { sheet, shapes, box, metresPerUnit } = plan;
  const anchors = yield* scaleProgress(0, 0.6, findPlanAnchors(plan));
  const scale = metresPerUnit === null ? 1 : metresPerUnit / metresPer(unit);
  const origin =
    sheet.source === 'image' ? { x: 0, y: sheet.image.heightPx } : { x: box.minX, y: box.maxY };
  const toCad = ({ x, y }: Point): Point & { z: number } => ({
    x: (x - origin.x) * scale,
    y: (origin.y - y) * scale,
    z: 0,
  });

  const dxf = new DxfWriter();
  dxf.setUnits(metresPerUnit === null ? Units.Unitless : DRAWING_UNITS[unit]);
  dxf.document.setViewCenter(toCad(getBoxCenter(box)));
  dxf.document.activeVPort.viewHeight = getBoxExtent(box) * VIEW_HEIGHT * scale;
  for (const name of Object.values(CAD_LAYERS)) dxf.addLayer(name, FOREGROUND);

  function* addPolyline(
    outline: Point[],
    { role, closed, color }: Pick<Layer, 'role' | 'closed' | 'color'>,
  ): Steps {
    const toVertex = (point: Point): { point: Point } => ({ point: toCad(point) });
    dxf.addLWPolyline(yield* mapInSteps(outline, toVertex, POINTS_PER_STEP), {
      layerName: CAD_LAYERS[role],
      flags: closed ? LWPolylineFlags.Closed : LWPolylineFlags.None,
      trueColor: String(TrueColor.fromHex(color)),
    });
  }

  function* addShape({ row, outline, rings, box: shapeBox }: PlanShape, index: number): Steps {
    const { name, color } = row.layer;
    yield* addPolyline(outline, row.layer);
    if (isPath(row.layer)) {
      for (const ring of rings) yield* addPolyline(ring, { role: 'area', closed: true, color });
    }
    const diameter = 2 * anchors[index].clearance || getBoxExtent(shapeBox) / 2 || Infinity;
    const fittingHeight = (diameter / Math.hypot(roughWidth(name, 1), 1)) * CAPITAL_HEIGHT;
    const height = Math.min(getBoxExtent(box) * MAX_TEXT_HEIGHT, fittingHeight) * scale;
    const center = toCad(anchors[index]);
    dxf.addText(center, height, literally(printable(name)), {
      layerName: CAD_LAYERS.label,
      horizontalAlignment: TextHorizontalAlignment.Center,
      verticalAlignment: TextVerticalAlignment.Middle,
      secondAlignmentPoint: center,
    });
  }

  yield* scaleProgress(0.6, 1, chainSteps(shapes, addShape));
  return dxf;
}

/** Writes what `DxfWriter.stringify` returns, one entity at a time. */
function* writeDrawing({ document }: DxfWriter, write: WriteText): Steps {
  const { header, classes, tables, blocks, objects, modelSpace } = document;
  function* writePart(part: { dxfy(dxfier: Dxfier): void }): Steps {
    const dxfier = new Dxfier();
    part.dxfy(dxfier);
    yield* writeBatches(write, dxfier.lines, '', (lines) => `${lines.join('\n')}\n`);
  }

  // Handles are issued in ascending order, and $HANDSEED must exceed them all.
  const { handle } = modelSpace.entities.at(-1) ?? tables.layerTable.records.slice(-1)[0];
  header.setVariable('$HANDSEED', { 5: (parseInt(handle, 16) + 1).toString(16).toUpperCase() });
  for (const section of [header, classes, tables, blocks]) yield* writePart(section);
  write('0\nSECTION\n2\nENTITIES\n');
  yield* chainSteps(modelSpace.entities, writePart);
  write('0\nENDSEC\n');
  // The objects section ends with the file's EOF.
  yield* writePart(objects);
}

function* writeDocument({ sheet, notation }: ExportJob, write: WriteText): Steps {
  const results = yield* scaleProgress(0, 0.1, getSheetResultsInSteps(sheet));
  const plan = yield* scaleProgress(0.1, 0.3, createPlan(results, { isTrueScale: true }));
  const dxf = yield* scaleProgress(
    0.3,
    0.8,
    createDrawing(plan, lengthUnitOf(notation.leadingUnit)),
  );
  yield* scaleProgress(0.8, 1, writeDrawing(dxf, write));
}

export const writeDxf: Writer = async (job) => [
  streamText(job.task, (write) => writeDocument(job, write)),
];
