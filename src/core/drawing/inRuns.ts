import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Layer, Segment, Vertex } from '@/types/drawing.types';

export const SEGMENTS_PER_RUN = 64;

interface Built<Run> {
  vertices: Vertex[];
  segments: Segment[];
  last: Vertex;
  run: Run;
}

function stillHolds(built: Built<unknown>, layer: Layer, first: number, end: number): boolean {
  if (built.segments.length !== end - first) return false;
  for (let at = first; at < end; at++) {
    if (built.vertices[at - first] !== layer.vertices[at]) return false;
    if (built.segments[at - first] !== layer.segments[at]) return false;
  }
  return built.last === layer.vertices[end % layer.vertices.length];
}

/**
 * Works something out for each run of a layer's segments, from `first` up to `end`. An edit changes
 * one or two runs, and under the same `setting` the others come back as they were.
 */
export function inRuns<Setting extends object, Run>(
  build: (layer: Layer, setting: Setting, first: number, end: number) => Run,
): (layer: Layer, setting: Setting) => Run[] {
  const settings = new WeakMap<Setting, WeakMap<Vertex, Built<Run>>>();
  const runsBySetting = new WeakMap<Setting, WeakMap<Layer, Run[]>>();

  function collectRuns(layer: Layer, setting: Setting): Run[] {
    const { vertices, segments } = layer;
    const known = getOrCompute(settings, setting, () => new WeakMap<Vertex, Built<Run>>());
    const runs: Run[] = [];
    for (let first = 0; first < segments.length; first += SEGMENTS_PER_RUN) {
      const end = Math.min(first + SEGMENTS_PER_RUN, segments.length);
      let built = known.get(vertices[first]);
      if (!built || !stillHolds(built, layer, first, end)) {
        built = {
          vertices: vertices.slice(first, end),
          segments: segments.slice(first, end),
          last: vertices[end % vertices.length],
          run: build(layer, setting, first, end),
        };
        known.set(vertices[first], built);
      }
      runs.push(built.run);
    }
    return runs;
  }

  return (layer, setting) => {
    const runsByLayer = getOrCompute(runsBySetting, setting, () => new WeakMap<Layer, Run[]>());
    return getOrCompute(runsByLayer, layer, () => collectRuns(layer, setting));
  };
}
