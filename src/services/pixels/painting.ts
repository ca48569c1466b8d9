import type { Job } from '@/types/bridge.types';
import type { PaintedWords, PathMark, PaintScene, TextMark, Words } from '@/types/pixels.types';

import { clearCanvas, decodePicture, encodeCanvas, whiteCanvas, type Brush } from './canvas';

// In multiples of the text's size.
const LINE_HEIGHT = 1.4;
const BASELINE = 1.05;

const fontOf = ({ bold }: Words, size: number): string =>
  `${bold ? 'bold' : 'normal'} ${size}px sans-serif`;

function paintPath(brush: Brush, mark: PathMark): void {
  const path = new Path2D(mark.d);
  if (mark.clip) brush.clip(new Path2D(mark.clip), 'evenodd');
  if (mark.fill) {
    brush.fillStyle = mark.fill;
    brush.globalAlpha = mark.fillOpacity ?? 1;
    brush.fill(path, 'evenodd');
    brush.globalAlpha = 1;
  }
  if (mark.stroke) {
    brush.strokeStyle = mark.stroke;
    brush.lineWidth = mark.strokeWidth ?? 1;
    brush.setLineDash(mark.dash ?? []);
    brush.stroke(path);
  }
}

function paintText(brush: Brush, mark: TextMark): void {
  const { text, x, y, size, angle = 0, maxWidth } = mark;
  brush.font = fontOf(mark, size);
  brush.textAlign = mark.align ?? 'left';
  brush.fillStyle = mark.color;
  brush.translate(x, y);
  brush.rotate(angle);
  brush.fillText(text, 0, 0, maxWidth);
}

export async function paintScene(scene: PaintScene, job: Job): Promise<Uint8Array> {
  const { picture, marks, markScale = 1, format } = scene;
  const brush = whiteCanvas(scene);
  if (picture) {
    const bitmap = await decodePicture(picture.localUri, job);
    brush.imageSmoothingQuality = 'high';
    brush.drawImage(bitmap, picture.x, picture.y, picture.width, picture.height);
    bitmap.close();
  }
  brush.scale(markScale, markScale);
  brush.lineJoin = 'round';
  brush.lineCap = 'round';
  for (const mark of marks) {
    brush.save();
    if (mark.kind === 'path') paintPath(brush, mark);
    else paintText(brush, mark);
    brush.restore();
  }
  await job.checkpoint();
  return encodeCanvas(brush, format);
}

export function paintWords({
  lines,
  size,
}: {
  lines: Words[];
  size: number;
}): Promise<PaintedWords[]> {
  const ruler = clearCanvas({ width: 1, height: 1 });
  const height = Math.ceil(size * LINE_HEIGHT);
  const baseline = Math.round(size * BASELINE);
  return Promise.all(
    lines.map(async (words) => {
      ruler.font = fontOf(words, size);
      const width = Math.max(1, Math.ceil(ruler.measureText(words.text).width));
      const brush = clearCanvas({ width, height });
      paintText(brush, { ...words, kind: 'text', x: 0, y: baseline, size });
      return { png: await encodeCanvas(brush, 'png'), width, height, baseline };
    }),
  );
}
