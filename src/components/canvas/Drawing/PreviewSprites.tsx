import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

const PreviewSprite = React.memo<{ sprite: Sprite; inLoupe: boolean }>(function PreviewSprite({
  sprite: { id, content },
  inLoupe,
}) {
  const { view, spriteScene } = useCanvas();
  const placement = useSpritePlacement(spriteScene, id, inLoupe);
  const stageSize = useSignalPart(view.settled, ({ size }) => size);
  if (content.kind === 'segment') {
    const { width, height } = inLoupe ? LOUPE_SIZE : stageSize;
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
});

const joinIds = (sprites: Sprite[]): string => sprites.map(({ id }) => id).join();

/**
 * Shows a point that is placed or dragged, and renders only when the set of sprites changes. They
 * stay mounted between touches, because the next touch usually needs the same ones.
 */
export const PreviewSprites: React.FC<{ inLoupe: boolean }> = ({ inLoupe }) => {
  const { spriteScene } = useCanvas();
  const [sprites, setSprites] = useState<Sprite[]>([]);
  const shownIds = useSignalPart(spriteScene, (scene) => scene && joinIds(scene.sprites));
  if (shownIds && shownIds !== joinIds(sprites)) setSprites(spriteScene.get()?.sprites ?? []);
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, !shownIds && styles.hidden]}>
      {sprites
        .filter(({ content }) => !inLoupe || content.kind !== 'length')
        .map((sprite) => (
          <PreviewSprite key={sprite.id} sprite={sprite} inLoupe={inLoupe} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
