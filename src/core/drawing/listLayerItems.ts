import { createSearchMatcher } from '@/core/parsing/createSearchMatcher';
import type { Layer, LayerGroup } from '@/types/drawing.types';

/** A heading that stands for several layers. */
export interface LayerSection {
  id: string;
  name: string;
  layers: Layer[];
}

export type LayerItem = Layer | LayerSection;

export const isSection = (item: LayerItem): item is LayerSection => 'layers' in item;

/** Lists the layers whose name or group matches `query`, under one heading and then by group. */
export function listLayerItems(
  allLayers: Layer[],
  groups: readonly LayerGroup[],
  query: string,
): LayerItem[] {
  const ungrouped: LayerSection = { id: 'ungrouped', name: 'No group', layers: [] };
  const sections = new Map<string | null, LayerSection>(
    groups.map((group) => [group.id, { ...group, layers: [] }]),
  );
  const matches = createSearchMatcher(query);
  const isSearching = query.trim() !== '';
  const layers = isSearching
    ? allLayers.filter(({ name, groupId }) =>
        matches(`${name} ${sections.get(groupId)?.name ?? ''}`),
      )
    : allLayers;
  for (const layer of layers) (sections.get(layer.groupId) ?? ungrouped).layers.push(layer);

  const heading: LayerItem[] =
    layers.length > 1
      ? [{ id: 'all', name: isSearching ? 'All matches' : 'All layers', layers }]
      : [];
  if (ungrouped.layers.length === layers.length) return heading.concat(layers);
  return heading.concat(
    [...sections.values(), ungrouped].flatMap((section) =>
      section.layers.length > 0 ? [section, ...section.layers] : [],
    ),
  );
}
