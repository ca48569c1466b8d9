import type { Reading } from './typing.types';

type AreaQuantityUnit = 'm²' | 'ha' | 'ft²' | 'yd²' | 'acres';
type VolumeQuantityUnit = 'm³' | 'L' | 'ft³' | 'yd³';
export type QuantityUnit = AreaQuantityUnit | VolumeQuantityUnit;

export interface Material {
  id: string;
  name: string;
  /** Added to the net area. Zero for none. */
  wastePercent: number;
  /** Metres. A material that is sold by volume always has one. */
  depth: number | null;
  /** What the material is sold by. */
  unit: QuantityUnit;
  /** Square metres, or cubic metres where `unit` is a volume. */
  packSize: number | null;
  /** For one pack or, without a pack size, for one `unit`. It has no currency. */
  price: number | null;
}

/** How much of a material a project needs, in square and cubic metres. */
export interface MaterialQuantity {
  material: Material;
  /** The counted layers that have this material. */
  layerCount: number;
  netArea: number;
  /** With waste, as are the volume, the packs and the cost. */
  area: number;
  volume: number | null;
  packs: number | null;
  cost: number | null;
}

/** The raw text of the material dialog's fields. Numeric fields may be empty. */
export interface MaterialForm {
  name: string;
  wastePercent: string;
  depth: string;
  unit: QuantityUnit;
  packSize: string;
  price: string;
}

export interface ParsedMaterialForm {
  fields: {
    name: Reading<string>;
    wastePercent: Reading<number | null>;
    depth: Reading<number | null>;
    packSize: Reading<number | null>;
    price: Reading<number | null>;
  };
  /** Null if any field is invalid. */
  material: Omit<Material, 'id'> | null;
}
