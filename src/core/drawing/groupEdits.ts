import type { LayerGroup, Project } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';

import { getSheet, mapProjectLayers, replaceSheet } from './sheets';

const assignGroup = (project: Project, groupId: string, layerIds: ReadonlySet<string>): Project =>
  mapProjectLayers(project, (layer) => {
    const isSelected = layerIds.has(layer.id);
    if (isSelected === (layer.groupId === groupId)) return layer;
    return { ...layer, groupId: isSelected ? groupId : null };
  });

/** Inserts or replaces `group`, and makes exactly the layers in `layerIds` its members. */
export const saveGroup =
  (group: LayerGroup, layerIds: ReadonlySet<string>): ProjectEdit =>
  (project) => ({
    ...assignGroup(project, group.id, layerIds),
    groups: project.groups.some(({ id }) => id === group.id)
      ? project.groups.map((existing) => (existing.id === group.id ? group : existing))
      : [...project.groups, group],
  });

/** Adds `group`, whose members `layerIds` are all on the sheet `sheetId`. It reads no other sheet. */
export const createGroup =
  (group: LayerGroup, sheetId: string, layerIds: ReadonlySet<string>): ProjectEdit =>
  (project) => {
    const sheet = getSheet(project, sheetId);
    const layers = sheet.layers.map((layer) =>
      layerIds.has(layer.id) ? { ...layer, groupId: group.id } : layer,
    );
    return { ...replaceSheet(project, { ...sheet, layers }), groups: [...project.groups, group] };
  };

/** Keeps the group's layers. */
export const deleteGroup =
  (groupId: string): ProjectEdit =>
  (project) => ({
    ...assignGroup(project, groupId, new Set()),
    groups: project.groups.filter(({ id }) => id !== groupId),
  });
