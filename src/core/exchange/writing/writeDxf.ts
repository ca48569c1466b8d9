import {
  DxfWriter,
  LWPolylineFlags,
  TextHorizontalAlignment,
  TrueColor,
  Units,
} from '@tarikjabiri/dxf';

import { lengthUnitOf, metresPer } from '@/core/units/convert';
import type { ExportJob } from '@/types/exchange.types';
import type { Point } from '@/types/geometry.types';
import type { LengthUnit } from '@/types/units.types';

import { longSide } from '../markup/frames';
import { roughWidth } from '../markup/marks';
import { planOf } from '../markup/planOf';
import { printable } from '../wording';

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
const TALLEST_TEXT = 1 / 60;

/** CAD reads "%%d", "^J" and "\U+00B0" as codes. */
const literally = (text: string): string =>
  text
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replace(/\^/g, '^ ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C');

/** In the project's leading unit, with y up from the picture's or the shapes' bottom left corner. */
export function writeDxf({ sheet, notation }: ExportJob): string {
  const { shapes, box, metresPerUnit } = planOf(sheet, { isTrueScale: true });
  const unit = lengthUnitOf(notation.leadingUnit);
  const scale = metresPerUnit === null ? 1 : metresPerUnit / metresPer(unit);
  const origin =
    sheet.source === 'image' ? { x: 0, y: sheet.image.heightPx } : { x: box.minX, y: box.maxY };
  const toCad = ({ x, y }: Point): Point => ({
    x: (x - origin.x) * scale,
    y: (origin.y - y) * scale,
  });

  const dxf = new DxfWriter();
  dxf.setUnits(metresPerUnit === null ? Units.Unitless : DRAWING_UNITS[unit]);
  for (const name of Object.values(CAD_LAYERS)) dxf.addLayer(name, FOREGROUND);

  for (const shape of shapes) {
    const { name, role, closed, color } = shape.row.layer;
    dxf.addLWPolyline(
      shape.points.map((point) => ({ point: toCad(point) })),
      {
        layerName: CAD_LAYERS[role],
        flags: closed ? LWPolylineFlags.Closed : LWPolylineFlags.None,
        trueColor: String(TrueColor.fromHex(color)),
      },
    );
    const anchor = { ...toCad(shape.anchor), z: 0 };
    const fitting = longSide(shape.box) / roughWidth(name, 2) || Infinity;
    const height = Math.min(longSide(box) * TALLEST_TEXT, fitting) * scale;
    dxf.addText(anchor, height, literally(printable(name)), {
      layerName: CAD_LAYERS.label,
      horizontalAlignment: TextHorizontalAlignment.Center,
      secondAlignmentPoint: anchor,
    });
  }
  return dxf.stringify();
}
