import sharp from 'sharp';

import type { Point } from '@/types/geometry.types';
import type { Raster } from '@/types/pixels.types';

import { seededRandom } from '../../bench/support/shapes';

export interface Degradation {
  /** Gaussian blur, in pixels. */
  blurSigma?: number;
  /** Gaussian noise, in levels out of 255. */
  noiseSigma?: number;
  /** The fraction of the illumination that is lost across the raster's diagonal. */
  falloff?: number;
  seed?: number;
}

/** Renders SVG elements on white with librsvg, then applies blur, uneven light and noise. */
export async function renderRaster(
  width: number,
  height: number,
  svg: string,
  { blurSigma = 0, noiseSigma = 0, falloff = 0, seed = 0 }: Degradation = {},
): Promise<Raster> {
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `<rect width="100%" height="100%" fill="white"/>${svg}</svg>`,
    ),
  );
  if (blurSigma > 0) image.blur({ sigma: blurSigma, minAmplitude: 0.01, precision: 'float' });
  const data = new Uint8ClampedArray(await image.ensureAlpha().raw().toBuffer());
  if (noiseSigma === 0 && falloff === 0) return { data, width, height };

  const random = seededRandom(seed);
  const light = { x: random() * width, y: random() * height };
  // Box–Muller samples. Drawing from a table keeps a 12-megapixel raster fast.
  const noise = Float32Array.from(
    { length: 65_536 },
    () => noiseSigma * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random()),
  );
  const lossPerSquaredPx = falloff / (width ** 2 + height ** 2);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index += 4) {
      const gain = 1 - lossPerSquaredPx * ((x - light.x) ** 2 + (y - light.y) ** 2);
      const noiseIndex = (random() * (noise.length - 3)) | 0;
      for (let channel = 0; channel < 3; channel++) {
        data[index + channel] = data[index + channel] * gain + noise[noiseIndex + channel];
      }
    }
  }
  return { data, width, height };
}

export const encodeJpeg = ({ data, width, height }: Raster): Promise<Buffer> =>
  sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 90 })
    .toBuffer();

export const drawPolygon = (vertices: readonly Point[], attributes: string): string =>
  `<polygon points="${vertices.map(({ x, y }) => `${x},${y}`).join(' ')}" ${attributes}/>`;
