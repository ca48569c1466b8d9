import { readLuminanceLevels } from './luminance';
import { outlinePicture, outlineSimilar, prepareOutlines } from './outlining';
import { paintScene, paintWords } from './painting';
import { warpPicture } from './warping';

/** The pixel work of both platforms. It needs a canvas, and nothing else of a page. */
export const PIXEL_JOBS = {
  prepareOutlines,
  outlinePicture,
  outlineSimilar,
  readLuminanceLevels,
  warpPicture,
  paintScene,
  paintWords,
};

export type PixelJobs = typeof PIXEL_JOBS;
