import { useCanvas } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { TOOLS } from '@/core/editing/toolTable';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { createViewport } from '@/core/surfaces/viewport';
import { notify } from '@/hooks/notify';
import { useAutoOutline } from '@/hooks/outline/useAutoOutline';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editProject } from '@/store/editor/editProject';
import { selectWorkpiece } from '@/store/editor/editorSelectors';
import type { Draft, Stroke, Workpiece } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { StageTouch } from '@/types/stage.types';

/** Hands a touch on the Canvas to the current tool, and commits its release as one edit. */
export function useToolTouch(): (point: Point) => StageTouch {
  const store = useAppStore();
  const { newId, hapticTick } = useServices().device;
  const { view, draft } = useCanvas();
  const notation = useNotation();
  const outlineAt = useAutoOutline();

  return (start) => {
    let begun: { work: Workpiece; stroke: Stroke } | undefined;

    // The drawing can change under a held finger, as when an outline arrives. The stroke then
    // starts over on the new drawing, so that its release cannot drop that change.
    function stroke(): Stroke | undefined {
      const state = store.getState();
      const work = selectWorkpiece(state);
      if (work && work !== begun?.work) {
        const surface = surfaceOf(work.project);
        const { camera, size } = view.live.get();
        const { snapStepDeg, snapToShapes } = state.preferences;
        const viewport = createViewport(surface, camera, size);
        const kit = { surface, viewport, notation, snapStepDeg, snapToShapes, newId };
        begun = { work, stroke: TOOLS[state.editor.tool].tool.press(start, work, kit) };
      }
      return begun?.stroke;
    }

    function commit({ work, refusal, outlineSeed }: Draft): void {
      store.dispatch(editProject(() => work));
      if (refusal) notify(refusal, 'error');
      if (outlineSeed) outlineAt(outlineSeed);
    }

    return {
      pans: stroke()?.pans,
      move(point) {
        const next = stroke()?.move(point) ?? null;
        if (next?.snappedTo && next.snappedTo !== draft.get()?.snappedTo) hapticTick();
        draft.set(next);
        return next?.cursor;
      },
      release(point) {
        const last = stroke()?.release(point);
        if (last) commit(last);
        draft.set(null);
      },
      cancel: () => draft.set(null),
    };
  };
}
