import { getContrast } from '../raster/colours';
import { getLongEdge, type Level } from '../raster/level';
import { blurField } from './field';

/** As a fraction of the picture's long edge: about half of a cell in a monolayer. */
const BLUR_SIGMA = 0.008;

/**
 * A grey picture of the local roughness. In a scratch assay, the gap is as bright as the cells
 * around it and differs only in being smooth.
 */
export function measureTexture(level: Level): Level {
  const { colours, width, height } = level;
  const steps = new Float32Array(colours.length);
  for (let index = 0; index < steps.length; index++) {
    const beside = colours[index % width > 0 ? index - 1 : index + 1];
    const above = colours[index >= width ? index - width : index + width];
    steps[index] = Math.sqrt(
      getContrast(colours[index], beside) + getContrast(colours[index], above),
    );
  }
  const { cells } = blurField({ cells: steps, width, height }, BLUR_SIGMA * getLongEdge(level));
  const gain = 255 / cells.reduce((max, cell) => Math.max(max, cell), 1);
  return {
    ...level,
    colours: colours.map((_, index) => Math.floor(gain * cells[index]) * 0x010101),
  };
}
