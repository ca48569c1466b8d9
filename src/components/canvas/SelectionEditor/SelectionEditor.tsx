import React from 'react';

import { SplitEditor } from '@/components/reshaping/SplitEditor';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { sizableOf } from '@/core/editing/shapes/typedSize';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { EditState } from '@/types/editing.types';

import { ScaleOffer } from './ScaleOffer';
import { SegmentEditor } from './SegmentEditor';
import { SizeEditor } from './SizeEditor';
import { StagePanel } from './StagePanel';
import { VertexEditor } from './VertexEditor';

function editorFor(editState: EditState): React.ReactNode {
  const { selection, split } = editState.focus;
  const layer = focusedLayer(editState);
  const surface = getLayerSurface(editState.sheet, layer);
  if (split) return surface.hasScale && <SplitEditor split={split} />;

  switch (selection?.kind) {
    case 'vertex': {
      const vertex = layer.vertices[selection.index];
      return (
        'lat' in vertex && <VertexEditor key={vertex.id} place={vertex} index={selection.index} />
      );
    }
    case 'segment': {
      const { index } = selection;
      if (!surface.hasScale) return <ScaleOffer />;
      return (
        <SegmentEditor
          key={layer.vertices[index].id}
          surface={surface}
          layer={layer}
          index={index}
        />
      );
    }
    case 'shape': {
      const shape = sizableOf(surface, layer);
      return (
        shape && (surface.hasScale ? <SizeEditor key={layer.id} shape={shape} /> : <ScaleOffer />)
      );
    }
    default:
      return null;
  }
}

/** Where the selection's measures are typed. */
export const SelectionEditor: React.FC = () => {
  const editor = editorFor(useEditState());
  return editor && <StagePanel>{editor}</StagePanel>;
};
