import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { runStepsInTask } from '@/core/tasks';
import type { Layer } from '@/types/drawing.types';
import type { Findings, FoundShape, PreparedImport } from '@/types/import.types';
import type { TaskContext } from '@/types/tasks.types';

import { layersFor } from '../importedLayers';
import { listNameColumns } from '../reading/shapes/names';
import { createContainerSearch } from '../reading/shapes/nesting';
import { createPreviewSheet } from './createPreview';

/** An obstacle that was drawn a little over the boundary still counts as inside it. */
const MIN_INSIDE_SHARE = 0.7;

async function findContainers(
  shapes: readonly FoundShape[],
  task: TaskContext,
): Promise<number[][]> {
  const containers = shapes.map((): number[] => []);
  const areaIndices = shapes.flatMap(({ role, closed, visible }, index) =>
    role === 'area' && closed && visible !== false ? index : [],
  );
  if (areaIndices.length < 2) return containers;
  const search = createContainerSearch(
    areaIndices.map((index) => shapes[index].corners),
    MIN_INSIDE_SHARE,
  );
  for (const [position, index] of areaIndices.entries()) {
    containers[index] = search(position).map((other) => areaIndices[other]);
    if (task.shouldYield()) await task.checkpoint();
  }
  return containers;
}

/** Does the slow work of the preview in short steps: ids, layers, nesting and each layer's figures. */
export async function prepareImport(
  findings: Findings,
  existing: readonly Layer[],
  newId: () => string,
  task: TaskContext,
): Promise<PreparedImport> {
  const { shapes, nameColumn } = findings;
  const idCount = shapes.reduce((sum, { corners }) => sum + corners.length + 1, 0);
  const ids: string[] = [];
  while (ids.push(newId()) < idCount) {
    if (task.shouldYield()) await task.checkpoint(ids.length / idCount);
  }
  let usedCount = 0;
  const layers = layersFor(shapes, existing, () => ids[usedCount++]);

  await runStepsInTask(measureSheetInSteps(createPreviewSheet(layers)), task);
  const containers = await findContainers(shapes, task);
  return { ...findings, layers, containers, nameColumns: listNameColumns(shapes, nameColumn) };
}
