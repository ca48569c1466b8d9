import type { ImageryProblem } from '@/types/basemap.types';

/** It carries no request details, because those hold the key. */
export class ImageryFailure extends Error {
  readonly problem: ImageryProblem;

  constructor(problem: ImageryProblem) {
    super(`No satellite imagery: ${problem}`);
    this.problem = problem;
  }
}
