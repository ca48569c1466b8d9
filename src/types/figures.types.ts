import type { Layer, LayerGroup, Sheet } from './drawing.types';
import type { Position } from './geometry.types';
import type { Material } from './materials.types';

/** Metres and square metres, or pixels for an image that has no scale. */
export interface LayerFigures {
  /** The spec's area. Zero for an open layer, unless it is a path. */
  gross: number;
  /** The gross area less its cut-outs. */
  net: number;
  /** The net area measured along the layer's slope. It equals `net` on a level layer. */
  surface: number;
  /** For an open layer, its length so far. For a path, that of its centre line. */
  perimeter: number;
  /** The length around the area: `perimeter`, or both sides and both ends of a path. */
  edgeLength: number;
  /** True if a closed outline crosses or touches itself. */
  crossesItself: boolean;
  /** Where it does. Empty for a scribble that has too many to list. */
  crossings: Position[];
}

export interface SheetFigures {
  layers: ReadonlyMap<string, LayerFigures>;
  /** The net areas of the visible paths and closed areas. */
  total: number;
  /** The ground really covered, where overlaps or crossings make it differ from the total. */
  covers: number | null;
  /** The part of the total that comes from counting ground more than once. */
  overlap: number;
}

export interface LayerResult extends LayerFigures {
  layer: Layer;
  /** True for a visible path or closed area: one that is part of the totals. */
  isCounted: boolean;
  /** True if it covers parts of the picture that have different scales. */
  spansScales: boolean;
  materials: Material[];
}

/** The figures that are too costly to compute for layers that are not shown. */
export interface ShapeFigures {
  /** 4π × gross area ÷ perimeter², which is 1 for a circle. Null for an open layer. */
  circularity: number | null;
  /** The distance between the outline's two farthest points. Null for an open layer. */
  greatestWidth: number | null;
  /** The net area on the WGS84 ellipsoid. Null on an image and for an open layer. */
  wgs84: number | null;
}

/** Sums over the counted layers. */
export interface Totals {
  net: number;
  gross: number;
  surface: number;
  perimeter: number;
  covers: number | null;
  overlap: number;
}

/** Of the counted layers' net areas. */
export interface Statistics {
  count: number;
  /** The areas that the other figures describe, ascending: all but those that the border cuts. */
  sample: number[];
  mean: number | null;
  median: number | null;
  /** The sample standard deviation, which needs two layers. */
  standardDeviation: number | null;
}

export interface SheetResults {
  sheet: Sheet;
  /** Without a scale, every figure is in pixels and must not be shown. */
  hasScale: boolean;
  /** Every layer that has a vertex, bottom layer first. */
  rows: LayerResult[];
  totals: Totals;
  statistics: Statistics;
}

export interface GroupResult {
  group: LayerGroup;
  /** Of the counted layers, as is `net`. */
  layerCount: number;
  net: number;
}

/** How much of a material a project needs. */
export interface MaterialQuantity {
  material: Material;
  /** The visible layers that have it, on the sheets with a scale. */
  layers: Layer[];
  /** Their names, each with its sheet's if the project has several. */
  layerNames: string[];
  /** A short list of the layers that names each sheet once. */
  layerSummary: string;
  /** The ground or the wall that it covers, in square metres. */
  area: number;
  /** Metres. Both are 0 unless the material is measured along a length. */
  length: number;
  omittedLength: number;
  /** Before waste, in the base unit of what it is sold by: m, m², m³, kg or items. */
  netAmount: number;
  /** With waste. */
  amount: number;
  packs: number | null;
  /** What the price is multiplied by: `packs`, or else `amount` in the unit that it is sold by. */
  pricedQuantity: number;
  /** Rounded to the currency's minor unit. */
  cost: number | null;
}

/** Every figure outside `sheets` covers only the sheets that have a scale. */
export interface ProjectResults {
  sheets: SheetResults[];
  /** True if any sheet has a scale. */
  hasScale: boolean;
  /** The sheets whose layers are left out for lack of a scale. */
  unscaledSheets: Sheet[];
  totals: Totals;
  statistics: Statistics;
  groups: GroupResult[];
  materials: MaterialQuantity[];
  /** Of the materials' costs. */
  currency: string | undefined;
}

/** One sheet in a series, such as the photos of a wound. */
export interface SheetComparison {
  sheet: Sheet;
  area: number;
  /** Fractions of the previous and of the first area. Null where that is missing or zero. */
  changeFromPrevious: number | null;
  changeFromFirst: number | null;
}

/** A figure as it is shown: one line for each unit system. */
export interface Figure {
  caption: string;
  values: string[];
  /** True if the second value, the imperial one, is the leading figure. */
  isImperialLeading?: boolean;
}
