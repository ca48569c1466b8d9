import { focusedLayer } from '@/core/drawing/workpiece';
import { actionsFor } from '@/core/editing/actions';
import { workingOn } from '@/core/editing/focus';
import { segmentLength } from '@/core/geometry/sampling';
import { measureProject } from '@/core/measure/measureProject';
import type { Layer, Project } from '@/types/drawing.types';
import type { Draft, Edit, ToolId, ToolKit, Workpiece } from '@/types/editing.types';
import type { Parsed } from '@/types/units.types';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import { imageProject, mapProject, points } from '../../support/projects';
import { toolKit, touch, workOn } from '../../support/touches';

export function mapAt(centerLat: number, centerLng: number, zoom: number) {
  const project = mapProject();
  return { ...project, map: { ...project.map, centerLat, centerLng, zoom } };
}

export const GROUNDS: [string, Project][] = [
  ['a picture', imageProject()],
  ['a map', mapAt(51.5, -0.12, 18)],
  ['the 180th meridian', mapAt(-16.8, 180, 16)],
];

/** The editor without its screens. Places are screen points, and every step checks the model. */
export class Desk {
  work: Workpiece;
  draft?: Draft;
  private readonly settings: Partial<ToolKit>;
  private readonly newId = countingIds();

  constructor(project: Project = imageProject(), settings: Partial<ToolKit> = {}) {
    this.work = workOn(project);
    this.settings = settings;
  }

  get kit() {
    return toolKit(this.work.project, this.newId, this.settings);
  }

  get layers() {
    return this.work.project.layers;
  }

  get layer() {
    return focusedLayer(this.work);
  }

  get figures() {
    return measureProject(this.work.project).layers.get(this.layer.id)!;
  }

  get sides() {
    return this.layer.segments.map((_, at) => segmentLength(this.kit.surface, this.layer, at));
  }

  /** As "x,y x,y", to a tenth of a point. */
  get corners() {
    return this.layer.vertices
      .map(this.kit.viewport.toScreen)
      .map(({ x, y }) => [x, y].map((value) => Math.round(value * 10) / 10).join())
      .join(' ');
  }

  apply(edit: Edit) {
    this.work = edit(this.work, this.kit);
    expect(findModelFaults(this.work.project, this.work.focus)).toEqual([]);
    return this;
  }

  drag(tool: ToolId, ...path: number[][]) {
    this.draft = touch(tool, points(...path), this.work, this.kit);
    return this.apply(() => this.draft!.work);
  }

  tap(tool: ToolId, ...spots: number[][]) {
    for (const spot of spots) this.drag(tool, spot);
    return this;
  }

  /** Takes the layer that a typed measure gave. */
  accept(result: Parsed<Layer>) {
    if (!result.ok) throw new Error(result.reason);
    return this.apply((work) => workingOn(work, result.value));
  }

  press(label: string) {
    return this.apply(actionsFor(this.work).find((action) => action.label === label)!.edit);
  }
}
