import React from 'react';

import { useWork } from '@/contexts/WorkContext';
import { focusedLayer } from '@/core/drawing/workpiece';
import { sizableOf } from '@/core/editing/shapes/typedSize';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Workpiece } from '@/types/editing.types';

import { ScaleOffer } from './ScaleOffer';
import { SegmentEditor } from './SegmentEditor';
import { SizeEditor } from './SizeEditor';
import { StagePanel } from './StagePanel';
import { VertexEditor } from './VertexEditor';

function editorFor(work: Workpiece): React.ReactNode {
  const { selection } = work.focus;
  const surface = surfaceOf(work.project);
  const layer = focusedLayer(work);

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
  const editor = editorFor(useWork());
  return editor && <StagePanel>{editor}</StagePanel>;
};
