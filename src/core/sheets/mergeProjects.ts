import { QUOTE_LIMITS } from '@/core/quote/quoteEdits';
import type { Layer, LayerGroup, Project, Sheet } from '@/types/drawing.types';
import type { Material } from '@/types/materials.types';
import type { Quote } from '@/types/quote.types';

import { reserveSheetName } from './sheetEdits';

type MergedContent = Pick<Project, 'sheets' | 'groups' | 'materials' | 'quote'>;

/** Maps the ids of one project to those of the merged project. */
type IdMap = ReadonlyMap<string | null, string>;

/** Adds `items` to `merged`, where an item that differs only in its id is stored once. */
function mergeItems<Item extends { id: string }>(
  items: readonly Item[],
  merged: Map<string, Item>,
  newId: () => string,
): IdMap {
  const ids = new Map<string, string>();
  for (const item of items) {
    const key = JSON.stringify(Object.entries({ ...item, id: null }).sort());
    const mergedItem = merged.get(key) ?? { ...item, id: newId() };
    merged.set(key, mergedItem);
    ids.set(item.id, mergedItem.id);
  }
  return ids;
}

function copyLayers(
  layers: readonly Layer[],
  groupIds: IdMap,
  materialIds: IdMap,
  newId: () => string,
): Layer[] {
  const copies = layers.map((layer) => ({ ...layer, id: newId() }));
  const layerIds: IdMap = new Map(layers.map(({ id }, index) => [id, copies[index].id]));
  return copies.map((layer) => ({
    ...layer,
    cutFromId: layerIds.get(layer.cutFromId) ?? layer.cutFromId,
    ...(layer.takenOutOfIds && {
      takenOutOfIds: layer.takenOutOfIds.flatMap((id) => layerIds.get(id) ?? []),
    }),
    groupId: groupIds.get(layer.groupId) ?? null,
    materialIds: [...new Set(layer.materialIds.flatMap((id) => materialIds.get(id) ?? []))],
    ...(layer.omissions && {
      omissions: layer.omissions.map((omission) => ({
        ...omission,
        materialId: materialIds.get(omission.materialId) ?? omission.materialId,
      })),
    }),
  }));
}

/** Returns the first quote, with the extra lines and the photos of all. */
function mergeQuotes(quotes: readonly Quote[], newId: () => string): Quote {
  // A duplicated project shares the files of its original.
  const photos = new Map(
    quotes.flatMap((quote) => quote.photos.map((photo) => [photo.localUri, photo] as const)),
  );
  return {
    ...quotes[0],
    extraLines: quotes.flatMap(({ extraLines }) =>
      extraLines.map((line) => ({ ...line, id: newId() })),
    ),
    photos: [...photos.values()].slice(0, QUOTE_LIMITS.photos),
  };
}

/** The user never sees the name of an only sheet, and knows it by its project's name. */
const getMergedSheetName = (project: Project, sheet: Sheet): string =>
  project.sheets.length === 1 && project.name !== 'Untitled' ? project.name : sheet.name;

/**
 * Returns the sheets of all `projects`, with equal materials and groups combined. Sheets and layers
 * get new ids, because a duplicated project has those of its original.
 */
export function mergeProjectContent(
  projects: readonly Project[],
  newId: () => string,
): MergedContent {
  const groups = new Map<string, LayerGroup>();
  const materials = new Map<string, Material>();
  const usedNames = new Set<string>();
  const sheets = projects.flatMap((project) => {
    const groupIds = mergeItems(project.groups, groups, newId);
    const materialIds = mergeItems(project.materials, materials, newId);
    return project.sheets.map((sheet) => ({
      ...sheet,
      id: newId(),
      name: reserveSheetName(getMergedSheetName(project, sheet), usedNames),
      layers: copyLayers(sheet.layers, groupIds, materialIds, newId),
    }));
  });
  const quotes = projects.flatMap(({ quote }) => quote ?? []);
  return {
    sheets,
    groups: [...groups.values()],
    materials: [...materials.values()],
    ...(quotes.length > 0 && { quote: mergeQuotes(quotes, newId) }),
  };
}
