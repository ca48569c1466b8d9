import type { EditState, Tool, ToolId } from '@/types/editing.types';

import { constrainedTool } from './tools/constrainedTool';
import { curveTool } from './tools/curveTool';
import { dimensionsTool } from './tools/dimensionsTool';
import { ellipseTool } from './tools/ellipseTool';
import { freehandTool } from './tools/freehandTool';
import { lineTool } from './tools/lineTool';
import { materialTool, omitSidesTool } from './tools/materialTools';
import { outlineTool } from './tools/outlineTool';
import { rectangleTool } from './tools/rectangleTool';
import { rulerTool } from './tools/rulerTool';
import { selectTool } from './tools/selectTool';
import { typedTool } from './tools/typedTool';
import { splitTool } from './tools/splitTool';

interface ToolRow {
  tool: Tool;
  label: string;
  /** A MaterialIcons name. */
  icon: string;
  /** On the rail itself, behind "More tools", there for pictures alone, or a mode of another tool. */
  group: 'rail' | 'more' | 'picture' | 'mode';
}

export const TOOLS = {
  line: { tool: lineTool, label: 'Line', icon: 'edit', group: 'rail' },
  constrained: {
    tool: constrainedTool,
    label: 'Constrained line',
    icon: 'square-foot',
    group: 'rail',
  },
  curve: { tool: curveTool, label: 'Curve', icon: 'looks', group: 'rail' },
  select: { tool: selectTool, label: 'Select/Move', icon: 'highlight-alt', group: 'rail' },
  rectangle: { tool: rectangleTool, label: 'Rectangle', icon: 'crop-square', group: 'more' },
  ellipse: { tool: ellipseTool, label: 'Ellipse', icon: 'panorama-fish-eye', group: 'more' },
  freehand: { tool: freehandTool, label: 'Freehand', icon: 'gesture', group: 'more' },
  ruler: { tool: rulerTool, label: 'Ruler', icon: 'straighten', group: 'more' },
  typed: { tool: typedTool, label: 'Type lengths', icon: 'dialpad', group: 'more' },
  dimensions: {
    tool: dimensionsTool,
    label: 'Diagonals and angles',
    icon: 'architecture',
    group: 'more',
  },
  material: { tool: materialTool, label: 'Materials', icon: 'format-paint', group: 'more' },
  omitSides: { tool: omitSidesTool, label: 'Leave out sides', icon: 'format-paint', group: 'mode' },
  outline: { tool: outlineTool, label: 'Auto outline', icon: 'auto-fix-high', group: 'picture' },
} as const satisfies Record<ToolId, ToolRow>;

export const toolsIn = (...groups: ToolRow['group'][]): ToolId[] =>
  (Object.keys(TOOLS) as ToolId[]).filter((id) => groups.includes(TOOLS[id].group));

/** Returns the tool that receives touches. */
export const getActiveTool = (toolId: ToolId, { focus }: EditState): Tool =>
  focus.split ? splitTool : TOOLS[toolId].tool;
