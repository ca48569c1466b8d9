import sharp from 'sharp';

import { fromMercator, toMercator, WORLD_SIZE } from '@/core/surfaces/mercator';

import { BLOCK, blockAt, PLOTS, type Plot } from './neighbourhood';

const SIDE = 256;
/** A block that is narrower than this on its tile is not worth drawing. */
const SMALLEST_BLOCK = 48;
const NUDGE_DEGREES = 1e-9;
const LAWNS = ['#4F7A45', '#5B8650', '#476F41'];

const words = (text: string, x: number, y: number, size: number): string =>
  `<text x="${x}" y="${y}" font-size="${size}" font-family="sans-serif" text-anchor="middle" fill="#EEF2E8">${text}</text>`;

const drawPlot = ({ east, north, width, depth }: Plot, index: number): string => `
  <g transform="translate(${east} ${BLOCK.height - north - depth})">
    <rect width="${width}" height="${depth}" fill="${LAWNS[index % LAWNS.length]}" stroke="#E4DCC3" stroke-width=".2"/>
    <rect x="3" y="3" width="10" height="8" fill="#9A5F4B"/>
    <rect x="3" y="7" width="10" height="4" fill="#834E3D"/>
    <circle cx="${width - 5}" cy="26" r="2" fill="#5B93AD"/>
    <rect x="3" y="26" width="1" height="1" fill="#D9799F"/>
    ${words(`${width} × ${depth} m`, width / 2, 17, 2.2)}
    ${words(`${width * depth} m²`, width / 2, 20.5, 2.2)}
  </g>`;

const BLOCK_DRAWING = `<defs><g id="block">${PLOTS.map(drawPlot).join('')}${[30, 80]
  .map((x) => words('Made-up neighbourhood', x, BLOCK.height - BLOCK.street / 2 + 1, 2.8))
  .join('')}</g></defs>`;

const FROM_AFAR = `<rect width="${SIDE}" height="${SIDE}" fill="${LAWNS[0]}" stroke="${LAWNS[1]}" stroke-width="2"/>
  ${words('Made-up neighbourhood', SIDE / 2, 120, 14)}${words('Zoom in to see its plots', SIDE / 2, 142, 12)}`;

function drawGround(z: number, x: number, y: number): string {
  const span = WORLD_SIZE / 2 ** z;
  const northWest = fromMercator({ x: x * span, y: y * span });
  const southEast = fromMercator({ x: (x + 1) * span, y: (y + 1) * span });
  const parts = [BLOCK_DRAWING, `<rect width="${SIDE}" height="${SIDE}" fill="#565B60"/>`];

  for (let { lat } = southEast; lat < northWest.lat;) {
    for (let { lng } = northWest; lng < southEast.lng;) {
      const { north, south, east, west } = blockAt({ lat, lng });
      const [from, to] = [toMercator(north, west), toMercator(south, east)].map((corner) => ({
        x: (corner.x / span - x) * SIDE,
        y: (corner.y / span - y) * SIDE,
      }));
      if (to.x - from.x < SMALLEST_BLOCK) return FROM_AFAR;
      const scale = `${(to.x - from.x) / BLOCK.width} ${(to.y - from.y) / BLOCK.height}`;
      parts.push(`<use href="#block" transform="translate(${from.x} ${from.y}) scale(${scale})"/>`);
      lng = east + NUDGE_DEGREES;
    }
    lat = blockAt({ lat, lng: 0 }).north + NUDGE_DEGREES;
  }
  return parts.join('');
}

export function drawTile([z, x, y]: number[], pixels: number): Promise<Buffer> {
  const frame = `width="${pixels}" height="${pixels}" viewBox="0 0 ${SIDE} ${SIDE}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${drawGround(z, x, y)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}
