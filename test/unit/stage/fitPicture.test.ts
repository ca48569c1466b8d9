import { createPictureView } from '@/core/stage/createStageView';

const STAGE_SIZE = { width: 390, height: 618 };
/** The right rail ends 36 pt above the stage's bottom edge, and its buttons are 44 pt high. */
const CLOSE_BUTTON_TOP = STAGE_SIZE.height - 36 - 44;

test('a tall picture opens above the Close button', () => {
  const view = createPictureView({ width: 600, height: 1200 });

  view.resize(STAGE_SIZE);

  expect(view.live.get().toScreen({ x: 600, y: 1200 }).y).toBeLessThan(CLOSE_BUTTON_TOP);
});
