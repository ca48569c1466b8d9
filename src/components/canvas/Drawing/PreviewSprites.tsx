import React from 'react';

import { SnapMark } from '@/components/stage/SnapMark';
import { DashedLineSprite, SolidLineSprite, SvgSprite } from '@/components/stage/Sprites';
import { useCanvas } from '@/contexts/CanvasContext';
import { dotsPath } from '@/core/drawing/svgPath';
import { segmentEnds } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import { LOUPE, LOUPE_SIZE } from '@/core/stage/loupe';
import { useSpritePlacement } from '@/hooks/stage/useSpritePlacement';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import type { Sprite } from '@/types/sprites.types';

import { SegmentLengths } from './SegmentLengths';
import { VertexDots } from './VertexDots';

const ORIGIN = { x: 0, y: 0 };
/** In screen points. */
const SIZES = {
  length: { width: 180, height: 20 },
  vertex: { width: 24, height: 24 },
  snap: { width: 48, height: 48 },
};

const LiveLength: React.FC<{ index: number }> = ({ index }) => {
  const { view, preview, labelledPreview } = useCanvas();
  const patch = (useSignal(labelledPreview) ?? preview.get())?.patch;
  if (!patch?.excerpt.segments[index]) return null;
  const [from, to] = segmentEnds(patch.excerpt, index).map(view.settled.get().toScreen);
  const segment = { index, ...ORIGIN, angle: 0, room: distanceBetween(from, to) };
  return <SegmentLengths layer={patch.excerpt} segments={[segment]} surface={patch.surface} />;
};

const PreviewSprite: React.FC<{ sprite: Sprite; inLoupe: boolean }> = ({
  sprite: { id, content },
  inLoupe,
}) => {
  const { view, spriteScene } = useCanvas();
  const placement = useSpritePlacement(spriteScene, id, inLoupe);
  if (content.kind === 'segment') {
    const { width, height } = inLoupe ? LOUPE_SIZE : view.settled.get().size;
    const maxLength = Math.ceil(width + height);
    const LineSprite = content.isDashed ? DashedLineSprite : SolidLineSprite;
    return <LineSprite placement={placement} color={content.color} maxLength={maxLength} />;
  }
  return (
    <SvgSprite
      testID={`${content.kind}-sprite`}
      placement={placement}
      size={SIZES[content.kind]}
      magnification={inLoupe ? LOUPE.power : 1}
    >
      {content.kind === 'length' && <LiveLength index={content.index} />}
      {content.kind === 'vertex' && (
        <VertexDots path={dotsPath([ORIGIN])} color={content.color} role={content.role} />
      )}
      {content.kind === 'snap' && <SnapMark point={ORIGIN} />}
    </SvgSprite>
  );
};

/** Shows a point that is placed or dragged. It renders only when the set of sprites changes. */
export const PreviewSprites: React.FC<{ inLoupe: boolean }> = ({ inLoupe }) => {
  const { spriteScene } = useCanvas();
  useSignalPart(spriteScene, (scene) => scene?.sprites.map(({ id }) => id).join());
  return spriteScene
    .get()
    ?.sprites.filter(({ content }) => !inLoupe || content.kind !== 'length')
    .map((sprite) => <PreviewSprite key={sprite.id} sprite={sprite} inLoupe={inLoupe} />);
};
