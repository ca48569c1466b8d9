import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { mapInSteps, scaleProgress } from '@/core/steps';
import { palette } from '@/theme';
import type { ExportJob, Writer } from '@/types/exchange.types';
import type { PathMark, TextMark } from '@/types/pixels.types';
import type { Steps } from '@/types/tasks.types';

import { createPlan, getShapesFrame, type Plan } from '../markup/createPlan';
import type { DrawingMark } from '../markup/marks';
import { layOutSheetImage, type SheetImage } from '../report/layOutSheetImage';
import { getSheetTitle, printable } from '../wording';
import { streamText, type WriteText } from './streamText';
import { formatElement, formatStartTag, formatTextElement, XML_DECLARATION } from './xml';

/** Keeps an outline's area to about one part in 10⁹. */
const STEPS_PER_POINT = 1e7;
const SIZE_DIGITS = 12;
const TEXT_ANCHORS = { left: undefined, center: 'middle', right: 'end' } as const;

const roundDigits = (value: number, digits = 6): number => Number(value.toPrecision(digits));

function formatPath(mark: PathMark & DrawingMark, clipId: string): string {
  const title = mark.title === undefined ? '' : formatTextElement('title', mark.title);
  const path = formatElement('path', title, {
    d: mark.d,
    fill: mark.fill ?? 'none',
    'fill-opacity': mark.fillOpacity,
    stroke: mark.stroke,
    'stroke-width': mark.strokeWidth && roundDigits(mark.strokeWidth),
    'clip-path': mark.clip && `url(#${clipId})`,
  });
  if (!mark.clip) return path;
  return (
    formatElement('clipPath', formatElement('path', '', { d: mark.clip }), { id: clipId }) + path
  );
}

function formatText({ text, angle, align = 'left', ...mark }: TextMark): string {
  const [x, y] = [roundDigits(mark.x), roundDigits(mark.y)];
  return formatTextElement('text', text, {
    x,
    y,
    transform: angle ? `rotate(${roundDigits((angle * 180) / Math.PI)} ${x} ${y})` : undefined,
    'font-size': mark.size,
    'font-weight': mark.bold ? 'bold' : undefined,
    'text-anchor': TEXT_ANCHORS[align],
    fill: mark.color,
  });
}

/** Without a width and a height, a browser fits the drawing to its window. */
function formatHeader(job: ExportJob, { metresPerUnit }: Plan, image: SheetImage): string {
  const unit = metresPerUnit === null ? 'px' : 'mm';
  const userUnit = (metresPerUnit === null ? 1 : metresPerUnit * 1000) / image.view.scale;
  const [width, height] = [image.width, image.height].map((side) => roundDigits(side));
  const toRealSize = (points: number): number => roundDigits(points * userUnit, SIZE_DIGITS);
  return [
    formatStartTag('svg', {
      xmlns: 'http://www.w3.org/2000/svg',
      ...(job.isRealSize && { width: toRealSize(width) + unit, height: toRealSize(height) + unit }),
      viewBox: `0 0 ${width} ${height}`,
      'fill-rule': 'evenodd',
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
      'font-family': "'Roboto Slab', Arial, Helvetica, sans-serif",
    }),
    formatTextElement('title', printable(getSheetTitle(job.project, job.sheet))),
    formatTextElement('desc', `One user unit is ${toRealSize(1)} ${unit}.`),
    formatElement('rect', '', { width, height, fill: palette.white }),
  ].join('\n');
}

function* writeDocument(job: ExportJob, write: WriteText): Steps {
  const results = yield* scaleProgress(0, 0.1, getSheetResultsInSteps(job.sheet));
  const plan = yield* scaleProgress(0.1, 0.35, createPlan(results, { isTrueScale: true }));
  const input = { results, plan, frame: getShapesFrame(plan), stepsPerPoint: STEPS_PER_POINT };
  const image = yield* scaleProgress(0.35, 0.85, layOutSheetImage(job, input));
  const writeMark = (mark: DrawingMark, index: number): void =>
    write(`\n${mark.kind === 'path' ? formatPath(mark, `cut-${index}`) : formatText(mark)}`);

  write(XML_DECLARATION + formatHeader(job, plan, image));
  yield* scaleProgress(0.85, 1, mapInSteps(image.marks, writeMark));
  write('\n</svg>\n');
}

export const writeSvg: Writer = async (job) => [
  streamText(job.task, (write) => writeDocument(job, write)),
];
