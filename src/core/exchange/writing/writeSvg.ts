import type { ExportJob } from '@/types/exchange.types';
import type { PathMark, TextMark } from '@/types/pixels.types';

import { longSide } from '../markup/frames';
import { easelFor, frameOfShapes, markUp } from '../markup/markUp';
import { planOf } from '../markup/planOf';
import { LEGEND_HEIGHT } from '../markup/scaleBars';
import { printable } from '../wording';
import { tag, writeXml, type Tag } from './writeXml';

/** Renderers mangle tiny text and huge numbers, so a drawing spans 1,000 to 10,000 user units. */
const FEWEST_UNITS = 1000;
const STEPS_PER_UNIT = 1e6;
const ANCHORS = { left: undefined, center: 'middle', right: 'end' } as const;

const tidy = (value: number): number => Number(value.toPrecision(6));

function pathTags(mark: PathMark, id: string, title?: string): Tag[] {
  const path = tag('path', title === undefined ? [] : [tag('title', title)], {
    d: mark.d,
    fill: mark.fill ?? 'none',
    'fill-opacity': mark.fillOpacity,
    stroke: mark.stroke,
    'stroke-width': mark.strokeWidth && tidy(mark.strokeWidth),
    'clip-path': mark.clip && `url(#${id})`,
  });
  return mark.clip ? [tag('clipPath', [tag('path', [], { d: mark.clip })], { id }), path] : [path];
}

const textTag = (mark: TextMark): Tag =>
  tag('text', mark.text, {
    x: tidy(mark.x),
    y: tidy(mark.y),
    'font-size': tidy(mark.size),
    'font-weight': mark.bold ? 'bold' : undefined,
    'text-anchor': ANCHORS[mark.align ?? 'left'],
    fill: mark.color,
    ...(mark.halo && {
      stroke: mark.halo,
      'stroke-width': tidy(mark.size / 3),
      'paint-order': 'stroke',
    }),
  });

/** The document is as large as what it shows, and a user unit is a power of ten of a metre. */
export function writeSvg({ project, sheet, notation }: ExportJob): string {
  const plan = planOf(sheet, { isTrueScale: true });
  const frame = frameOfShapes(plan);
  const [perPlanUnit, unit] = plan.metresPerUnit ? [plan.metresPerUnit * 1000, 'mm'] : [1, 'px'];
  const userUnit = 10 ** Math.floor(Math.log10((longSide(frame) * perPlanUnit) / FEWEST_UNITS));
  const easel = easelFor(frame, perPlanUnit / userUnit);
  const width = Math.ceil(easel.area.maxX);
  const height = Math.ceil(easel.area.maxY + LEGEND_HEIGHT * easel.point);

  const drawing = markUp(plan, easel, notation, STEPS_PER_UNIT).flatMap((mark, index) =>
    mark.kind === 'path' ? pathTags(mark, `cut-${index}`, mark.title) : textTag(mark),
  );
  const about = [
    tag('title', printable(project.name)),
    tag('desc', `One user unit is ${tidy(userUnit)} ${unit}.`),
  ];
  return writeXml(
    'http://www.w3.org/2000/svg',
    tag('svg', [...about, ...drawing], {
      width: `${tidy(width * userUnit)}${unit}`,
      height: `${tidy(height * userUnit)}${unit}`,
      viewBox: `0 0 ${width} ${height}`,
      'fill-rule': 'evenodd',
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
      'font-family': "'Roboto Slab', sans-serif",
    }),
  );
}
