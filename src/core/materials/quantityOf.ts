import type { Material, MaterialQuantity } from '@/types/materials.types';

import { QUANTITY_UNITS } from './quantityUnits';

/** An excess this small is rounding error, and buys no extra pack. */
const SLACK = { ofTheOrder: 1e-6, ofOnePack: 0.01 };

const packsFor = (exact: number): number =>
  Math.ceil(exact - Math.min(exact * SLACK.ofTheOrder, SLACK.ofOnePack));

export function quantityOf(
  material: Material,
  netArea: number,
): Omit<MaterialQuantity, 'layerCount'> {
  const { wastePercent, depth, unit, packSize, price } = material;
  const { size, isVolume } = QUANTITY_UNITS[unit];
  const area = netArea * (1 + wastePercent / 100);
  const volume = depth === null ? null : area * depth;
  const amount = isVolume ? (volume ?? 0) : area;
  const packs = packSize === null ? null : packsFor(amount / packSize);
  const cost = price === null ? null : price * (packs ?? amount / size);
  return { material, netArea, area, volume, packs, cost };
}
