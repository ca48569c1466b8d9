import { createMarkPreview } from '@/controllers/stage/createMarkPreview';
import { createPictureView } from '@/core/stage/createStageView';
import type { Point } from '@/types/geometry.types';

/** One image pixel is one screen point. */
function startPreview() {
  const size = { width: 500, height: 500 };
  const view = createPictureView(size);
  view.resize(size);
  view.jumpTo({ center: { x: 250, y: 250 }, scale: 1 });
  const preview = createMarkPreview<Point[]>(view, (marks) => marks);
  preview.draft.set([
    { x: 100, y: 200 },
    { x: 150, y: 210 },
  ]);
  return preview;
}

test('the bounds cover only the marks and their padding', () => {
  expect(startPreview().bounds.get()).toEqual({ minX: 64, minY: 160, maxX: 192, maxY: 256 });
});

test('there are no bounds once the draft is cleared', () => {
  const { draft, bounds } = startPreview();
  draft.set(null);
  expect(bounds.get()).toBeNull();
});
