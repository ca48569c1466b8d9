import type { ExportJob } from '@/types/exchange.types';

import { longSide } from '../markup/frames';
import { easelFor, frameWithPicture, markUp, pictureOn } from '../markup/markUp';
import { planOf } from '../markup/planOf';
import { LEGEND_HEIGHT } from '../markup/scaleBars';

/** A small picture is enlarged so that its labels are sharp. */
const FEWEST_PIXELS = 1400;
/** A square of this side and its scale bars stay within the 16.7 megapixels of an iOS canvas. */
const MOST_PIXELS = 3960;
const PIXELS_WITHOUT_PICTURE = 2048;

export function writePng({ sheet, notation, paintScene }: ExportJob): Promise<Uint8Array> {
  const plan = planOf(sheet);
  const frame = frameWithPicture(plan);
  const pixels =
    sheet.source !== 'image'
      ? PIXELS_WITHOUT_PICTURE
      : Math.min(MOST_PIXELS, Math.max(FEWEST_PIXELS, longSide(frame)));
  const easel = easelFor(frame, pixels / longSide(frame));
  return paintScene({
    width: Math.max(1, Math.round(easel.area.maxX)),
    height: Math.round(easel.area.maxY + LEGEND_HEIGHT * easel.point),
    picture: pictureOn(easel, plan),
    marks: markUp(plan, easel, notation),
    format: 'png',
  });
}
