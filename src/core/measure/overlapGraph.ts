import { boxesMeet, getBoxArea, mergeBoxes } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { mayOverlap } from '@/core/geometry/orientedBox';
import { buildOrientedBoxTree } from '@/core/geometry/orientedBoxTree';
import type { Box } from '@/types/geometry.types';
import type { OrientedBox, Region, Space } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { createPreviousVersionCache, findListChanges } from './listChanges';
import { getRegionBounds, intersectRegions, uniteAllInSteps } from './regions';

/** A shape whose box is covered more than this many times by larger shapes' boxes is not paired. */
const MAX_OVERLAP_DEPTH = 4;
/** Higher, so that a shape that is dragged inside a stack stays out of the stack's union. */
const MAX_EDITED_OVERLAP_DEPTH = 10;
/** Each added shape scans every node, so past this many a rebuild is faster. */
const MAX_ADDED_COUNT = 16;
/** An overlap below this fraction of the merged shapes' area is rounding along shared edges. */
const MERGE_TOLERANCE = 5e-5;

export interface ShapeOperations<Shape> {
  /** Returns a region that contains `shape`, without clipping. */
  getOutline(shape: Shape): Region;
  toRegion(space: Space, shape: Shape): Region | null;
  fromRegion(region: Region): Shape;
  intersect(space: Space, a: Shape, b: Shape): Region | null;
}

export const REGION_OPERATIONS: ShapeOperations<Region> = {
  getOutline: (region) => region,
  toRegion: (_, region) => region,
  fromRegion: (region) => region,
  intersect: intersectRegions,
};

interface BoundedShape<Shape> {
  shape: Shape;
  area: number;
  bounds: OrientedBox;
}

interface GraphNode<Shape> {
  item: BoundedShape<Shape>;
  /** The larger shapes that may overlap `item`. Each pair is listed once. */
  neighbours: BoundedShape<Shape>[];
  /** The area of `item` that its neighbours cover, or null until it is measured. */
  coveredArea: number | null;
}

/** Deeply stacked shapes would give O(n²) pairs, so one node holds their union instead. */
interface Stack<Shape> {
  /** A removed shape leaves null, so that the cached unions of the others stay valid. */
  shapes: (Shape | null)[];
  union: Shape | null;
  overlapArea: number;
}

/** The broad phase: the pairs of `shapes` that may overlap. */
export interface OverlapGraph<Shape> {
  space: Space;
  operations: ShapeOperations<Shape>;
  shapes: readonly Shape[];
  nodes: GraphNode<Shape>[];
  stack: Stack<Shape>;
}

const EMPTY_STACK = { shapes: [], union: null, overlapArea: 0 };

function toBoundedShape<Shape>(graph: OverlapGraph<Shape>, shape: Shape): BoundedShape<Shape> {
  const region = graph.operations.getOutline(shape);
  return { shape, area: region.area, bounds: getRegionBounds(graph.space, region) };
}

function exceedsDepth<Shape>({ item, neighbours }: GraphNode<Shape>, maxDepth: number): boolean {
  if (neighbours.length <= maxDepth) return false;
  const { box } = item.bounds;
  let coveredArea = 0;
  for (const { bounds } of neighbours) coveredArea += getBoxArea(boxInBoth(box, bounds.box));
  return coveredArea > maxDepth * getBoxArea(box);
}

/** Replaces the nodes that it changes, because earlier graphs share them. */
function insertShape<Shape>(graph: OverlapGraph<Shape>, shape: Shape): GraphNode<Shape> {
  const { nodes } = graph;
  const item = toBoundedShape(graph, shape);
  const node: GraphNode<Shape> = { item, neighbours: [], coveredArea: null };
  for (let index = 0; index < nodes.length; index++) {
    const { item: other, neighbours } = nodes[index];
    if (!mayOverlap(item.bounds, other.bounds)) continue;
    if (other.area >= item.area) node.neighbours.push(other);
    else nodes[index] = { item: other, neighbours: [...neighbours, item], coveredArea: null };
  }
  nodes.push(node);
  return node;
}

function* insertStack<Shape>(graph: OverlapGraph<Shape>, shapes: (Shape | null)[]): Steps {
  const { space, operations } = graph;
  const regions: (Region | null)[] = [];
  for (const shape of shapes) {
    regions.push(shape && operations.toRegion(space, shape));
    yield;
  }
  const region = yield* uniteAllInSteps(space, regions);
  if (!region) return;
  const union = operations.fromRegion(region);
  const excess = regions.reduce((sum, part) => sum + (part?.area ?? 0), -region.area);
  graph.stack = { shapes, union, overlapArea: excess > region.area * MERGE_TOLERANCE ? excess : 0 };
  insertShape(graph, union);
}

export function* buildOverlapGraph<Shape>(
  space: Space,
  operations: ShapeOperations<Shape>,
  shapes: readonly Shape[],
): Steps<OverlapGraph<Shape>> {
  const graph: OverlapGraph<Shape> = { space, operations, shapes, nodes: [], stack: EMPTY_STACK };
  const items: BoundedShape<Shape>[] = [];
  for (const shape of shapes) {
    items.push(toBoundedShape(graph, shape));
    yield;
  }
  const tree = yield* buildOrientedBoxTree(items.map(({ bounds }) => bounds));
  const areas = items.map(({ area }) => area);
  const indicesByDescendingArea = items
    .map((_, index) => index)
    .sort((a, b) => areas[b] - areas[a]);

  const isStacked = shapes.map(() => false);
  for (const index of indicesByDescendingArea) {
    yield;
    const item = items[index];
    const neighbours = tree.search(item.bounds).map((neighbourIndex) => items[neighbourIndex]);
    const node = { item, neighbours, coveredArea: null };
    isStacked[index] = exceedsDepth(node, MAX_OVERLAP_DEPTH);
    if (isStacked[index]) continue;
    tree.enable(index);
    graph.nodes.push(node);
  }
  yield* insertStack(
    graph,
    shapes.filter((_, index) => isStacked[index]),
  );
  return graph;
}

/** Returns null if a rebuild is faster, or is needed to merge a new stack. */
function* updateOverlapGraph<Shape>(
  previous: OverlapGraph<Shape>,
  shapes: readonly Shape[],
): Steps<OverlapGraph<Shape> | null> {
  const { removed, added } = findListChanges(previous.shapes, shapes);
  if (added.length > MAX_ADDED_COUNT) return null;
  const { stack } = previous;
  const isStackChanged = stack.shapes.some((shape) => shape && removed.has(shape));
  if (isStackChanged && stack.union) removed.add(stack.union);

  const isKept = ({ shape }: BoundedShape<Shape>): boolean => !removed.has(shape);
  const nodes: GraphNode<Shape>[] = [];
  const removedBoxes: Box[] = [];
  for (const node of previous.nodes) {
    if (isKept(node.item)) nodes.push(node);
    else removedBoxes.push(node.item.bounds.box);
  }
  const dirtyBox = mergeBoxes(removedBoxes);
  nodes.forEach(({ item, neighbours }, index) => {
    if (!boxesMeet(item.bounds.box, dirtyBox) || neighbours.every(isKept)) return;
    nodes[index] = { item, neighbours: neighbours.filter(isKept), coveredArea: null };
  });
  const graph = { ...previous, shapes, nodes, stack: isStackChanged ? EMPTY_STACK : stack };
  if (isStackChanged) {
    const keptShapes = stack.shapes.map((shape) => (shape && removed.has(shape) ? null : shape));
    yield* insertStack(graph, keptShapes);
  }
  for (const shape of added) {
    if (exceedsDepth(insertShape(graph, shape), MAX_EDITED_OVERLAP_DEPTH)) return null;
  }
  return graph;
}

/** Returns a `buildOverlapGraph` that updates its earlier result for a similar list of shapes. */
export function createGraphBuilder<Shape extends object>(
  operations: ShapeOperations<Shape>,
): (space: Space, shapes: readonly Shape[]) => Steps<OverlapGraph<Shape>> {
  const previousGraphs = createPreviousVersionCache<Shape, OverlapGraph<Shape>>();
  return function* (space, shapes) {
    const previous = previousGraphs.get(shapes);
    const updated = previous && (yield* updateOverlapGraph(previous, shapes));
    const graph = updated ?? (yield* buildOverlapGraph(space, operations, shapes));
    previousGraphs.set(shapes, graph);
    return graph;
  };
}

/** Returns the sum of the areas of the graph's shapes minus the area of their union. */
export function* measureOverlapArea<Shape>(graph: OverlapGraph<Shape>): Steps<number> {
  const { space, operations, nodes } = graph;
  let { overlapArea } = graph.stack;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    if (node.coveredArea === null && node.neighbours.length > 0) {
      const overlaps: Region[] = [];
      for (const { shape } of node.neighbours) {
        const overlap = operations.intersect(space, node.item.shape, shape);
        if (overlap) overlaps.push(overlap);
        yield;
      }
      node.coveredArea = (yield* uniteAllInSteps(space, overlaps))?.area ?? 0;
    }
    overlapArea += node.coveredArea ?? 0;
  }
  return overlapArea;
}
