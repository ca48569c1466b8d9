import type { Reading } from './typing.types';

type AreaQuantityUnit = 'm²' | 'ha' | 'ft²' | 'yd²' | 'acres';
type VolumeQuantityUnit = 'm³' | 'L' | 'ft³' | 'yd³' | 'gal';
type LengthQuantityUnit = 'm' | 'ft' | 'yd';
type MassQuantityUnit = 'kg' | 't' | 'lb';
export type QuantityUnit =
  AreaQuantityUnit | VolumeQuantityUnit | LengthQuantityUnit | MassQuantityUnit | 'each';

type VolumeRateUnit = 'm²/L' | 'L/m²' | 'L/ha' | 'ft²/gal' | 'gal/acre';
type MassRateUnit = 'g/m²' | 'kg/m²' | 'kg/ha' | 't/ha' | 'm²/kg' | 'lb/1000 ft²' | 'lb/acre';
export type RateUnit = VolumeRateUnit | MassRateUnit;

/** How a layer gives a material's quantity. `height` and `spacing` are in metres. */
export type Measure =
  | { kind: 'length' }
  /** Length × `height`. */
  | { kind: 'wall'; height: number }
  /** Items on a square grid over the area, or in a row along the length. */
  | { kind: 'spacing'; spacing: number; basis: 'area' | 'length' }
  /** With a `height`, the rate applies to length × height, and otherwise to the area. */
  | { kind: 'rate'; rate: number; rateUnit: RateUnit; coats: number; height: number | null }
  /** For each layer. */
  | { kind: 'count'; count: number };

/** The part of a layer's length that one material leaves out, such as doors. */
export interface Omission {
  materialId: string;
  /** Each runs from one vertex to a later one, so it survives the insertion of a vertex. */
  sides: { fromId: string; toId: string }[];
  /** Metres, in addition to `sides`. */
  length: number;
}

export interface Material {
  id: string;
  name: string;
  /** Absent for a material that is measured by area or, with its `depth`, by volume. */
  measure?: Measure;
  /** Added to the measured quantity. Zero for none. */
  wastePercent: number;
  /** Metres. Only without a `measure`, and then always if `unit` is a volume. */
  depth: number | null;
  /** What the material is sold by. */
  unit: QuantityUnit;
  /** In the base unit of `unit`'s dimension: m, m², m³, kg or items. */
  packSize: number | null;
  /** For one pack or, without a pack size, for one `unit`. In the project's currency. */
  price: number | null;
}

/** The state of the material dialog, with the raw text of its fields. */
export interface MaterialForm {
  name: string;
  kind: MeasureKind;
  unit: QuantityUnit;
  depth: string;
  height: string;
  spacing: string;
  spacingBasis: 'area' | 'length';
  rate: string;
  rateUnit: RateUnit;
  rateBasis: 'area' | 'wall';
  coats: string;
  count: string;
  wastePercent: string;
  packSize: string;
  price: string;
}

export type MeasureKind = Measure['kind'] | 'area';
export type LengthFieldName = 'depth' | 'height' | 'spacing';
export type NumberFieldName = 'rate' | 'coats' | 'count' | 'wastePercent' | 'packSize' | 'price';
export type MaterialFieldName = LengthFieldName | NumberFieldName;

export interface ParsedMaterialForm {
  name: Reading<string>;
  /** The fields that the form's `kind` uses, in their order on screen. Null stands for empty. */
  fields: Partial<Record<MaterialFieldName, Reading<number | null>>>;
  /** Null if any of those is invalid. */
  material: Omit<Material, 'id'> | null;
}
