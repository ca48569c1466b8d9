import sharp from 'sharp';

import type { Raster } from '@/types/pixels.types';

export interface Flaws {
  /** The standard deviations of a Gaussian blur, in pixels, and of the noise, in grey levels. */
  blur?: number;
  noise?: number;
  /** The share of the light that the darkest corner loses. */
  shade?: number;
  ground?: string;
}

/** Draws SVG elements, and spoils them as a camera would, in the same way on every run. */
export async function scene(width: number, height: number, svg: string, flaws: Flaws = {}) {
  const { blur = 0, noise = 0, shade = 0, ground = 'white' } = flaws;
  const drawn = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svg}</svg>`,
    ),
  ).flatten({ background: ground });
  if (blur > 0) drawn.blur({ sigma: blur, precision: 'float', minAmplitude: 0.005 });
  const data = new Uint8ClampedArray(await drawn.ensureAlpha().raw().toBuffer());

  const { imul } = Math;
  for (let y = 0, at = 0, state = 1; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const light = 1 - shade * (0.6 * (x / width) + 0.4 * (y / height) ** 2);
      for (let channel = at; channel < at + 3; channel++) {
        let grain = 0;
        for (let draw = 0; draw < 3; draw++)
          grain += state = (imul(state, 1664525) + 1013904223) | 0;
        data[channel] = data[channel] * light + (noise * grain) / 2 ** 31;
      }
    }
  }
  return { data, width, height };
}

export const encoded = ({ data, width, height }: Raster, format: 'png' | 'jpeg') =>
  sharp(data, { raw: { width, height, channels: 4 } })
    .toFormat(format, format === 'jpeg' ? { quality: 92 } : {})
    .toBuffer();
