import { paintSheet, paintWords } from './painting';

/** The pixel work of both platforms. It needs a canvas, and nothing else of a page. */
export const PIXEL_JOBS = { paintSheet, paintWords };

export type PixelJobs = typeof PIXEL_JOBS;
