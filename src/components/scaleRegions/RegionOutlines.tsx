import React from 'react';

import { LengthTag } from '@/components/stage/LengthTag';
import { Line } from '@/components/stage/Line';
import { useServices } from '@/contexts/ServicesContext';
import { formatScale } from '@/core/scale/formatScale';
import { getDiagonalCorners, getRectanglePath } from '@/core/scale/scaleRegions';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { ScaleRegion } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';

interface RegionOutlinesProps {
  regions: readonly ScaleRegion[];
  image: ImageSource;
  viewport: Viewport;
}

/** SVG elements: each region's box, with its scale on the top side. */
export const RegionOutlines: React.FC<RegionOutlinesProps> = ({ regions, image, viewport }) => {
  const { decimalMark } = useServices().device;
  return regions.map(({ id, box, scale }) => {
    const [from, to] = getDiagonalCorners(box).map(viewport.toScreen);
    return (
      <React.Fragment key={id}>
        <Line path={getRectanglePath(from, to)} color={palette.selection} width={2} dashed />
        <LengthTag
          x={(from.x + to.x) / 2}
          y={from.y}
          angle={0}
          room={Infinity}
          text={formatScale(scale, image, decimalMark)}
        />
      </React.Fragment>
    );
  });
};

/** The regions of the active sheet. An edit of a sheet that has none does not render it again. */
export const SheetRegionOutlines: React.FC<{ viewport: Viewport }> = ({ viewport }) => {
  const sheet = useAppSelector((state) => {
    const activeSheet = selectActiveSheet(state);
    return activeSheet?.source === 'image' && activeSheet.scaleRegions.length > 0
      ? activeSheet
      : null;
  });
  return (
    sheet && <RegionOutlines regions={sheet.scaleRegions} image={sheet.image} viewport={viewport} />
  );
};
