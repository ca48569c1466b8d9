import { focusedLayer } from '@/core/drawing/editState';
import { actionsFor } from '@/core/editing/actions';
import { workingOn } from '@/core/editing/focus';
import { segmentLength } from '@/core/geometry/sampling';
import { measureSheet } from '@/core/measure/measureSheet';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Draft, Edit, ToolId, ToolContext, EditState } from '@/types/editing.types';
import type { Parsed } from '@/types/units.types';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import { createImageSheet, createMapSheet, points } from '../../support/projects';
import { createToolContext, touch, createEditState } from '../../support/touches';

export function mapAt(centerLat: number, centerLng: number, zoom: number) {
  const sheet = createMapSheet();
  return { ...sheet, map: { ...sheet.map, centerLat, centerLng, zoom } };
}

export const GROUNDS: [string, Sheet][] = [
  ['a picture', createImageSheet()],
  ['a map', mapAt(51.5, -0.12, 18)],
  ['the 180th meridian', mapAt(-16.8, 180, 16)],
];

/** The editor without its screens. Places are screen points, and every step checks the model. */
export class Desk {
  editState: EditState;
  draft?: Draft;
  private readonly settings: Partial<ToolContext>;
  private readonly newId = countingIds();

  constructor(sheet: Sheet = createImageSheet(), settings: Partial<ToolContext> = {}) {
    this.editState = createEditState(sheet);
    this.settings = settings;
  }

  get context() {
    return createToolContext(this.editState.sheet, this.newId, this.settings);
  }

  get layers() {
    return this.editState.sheet.layers;
  }

  get layer() {
    return focusedLayer(this.editState);
  }

  get figures() {
    return measureSheet(this.editState.sheet).layers.get(this.layer.id)!;
  }

  get sides() {
    return this.layer.segments.map((_, at) => segmentLength(this.context.surface, this.layer, at));
  }

  /** As "x,y x,y", to a tenth of a point. */
  get corners() {
    return this.layer.vertices
      .map(this.context.viewport.toScreen)
      .map(({ x, y }) => [x, y].map((value) => Math.round(value * 10) / 10).join())
      .join(' ');
  }

  apply(edit: Edit) {
    this.editState = edit(this.editState, this.context);
    expect(findModelFaults(this.editState.sheet, this.editState.focus)).toEqual([]);
    return this;
  }

  drag(tool: ToolId, ...path: number[][]) {
    this.draft = touch(tool, points(...path), this.editState, this.context);
    return this.apply(() => this.draft!.editState);
  }

  tap(tool: ToolId, ...spots: number[][]) {
    for (const spot of spots) this.drag(tool, spot);
    return this;
  }

  /** Takes the layer that a typed measure gave. */
  accept(result: Parsed<Layer>) {
    if (!result.ok) throw new Error(result.reason);
    return this.apply((editState) => workingOn(editState, result.value));
  }

  press(label: string) {
    return this.apply(actionsFor(this.editState).find((action) => action.label === label)!.edit);
  }
}
