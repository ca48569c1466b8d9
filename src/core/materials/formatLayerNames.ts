import { counted } from '@/core/exchange/wording';
import type { Layer, Sheet } from '@/types/drawing.types';

const MAX_NAMED_LAYERS = 12;
const MAX_NAMED_SHEETS = 6;

export function formatLayerNames(
  layerNames: readonly string[],
  maxCount = MAX_NAMED_LAYERS,
): string {
  const names = layerNames.slice(0, maxCount);
  const otherCount = layerNames.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

/** Such as "Hall, Kitchen (Ground floor); Bedroom and 3 more (First floor)". */
export function formatLayersBySheet(entries: readonly { sheet: Sheet; layer: Layer }[]): string {
  const sheets = [...new Set(entries.map(({ sheet }) => sheet))];
  const namedSheets = sheets.slice(0, MAX_NAMED_SHEETS);
  const maxCount =
    entries.length > MAX_NAMED_LAYERS
      ? Math.ceil(MAX_NAMED_LAYERS / namedSheets.length)
      : MAX_NAMED_LAYERS;
  const lists = namedSheets.map((sheet) => {
    const names = entries.filter((entry) => entry.sheet === sheet).map(({ layer }) => layer.name);
    return `${formatLayerNames(names, maxCount)} (${sheet.name})`;
  });
  const otherCount = sheets.length - namedSheets.length;
  if (otherCount > 0) lists.push(counted(otherCount, 'more sheet'));
  return lists.join('; ');
}
