import { SAMPLE_PLAN } from '@/constants/samplePlan';

const { widthPx, heightPx, pixelsPerMetre, scaleBar } = SAMPLE_PLAN;
const INK = '#22323B';
const MARGIN = 100;

/** Floors inside the walls, in metres. */
const ROOMS = [
  {
    name: 'Living room',
    note: '',
    at: [2.4, 2.9],
    floor: 'M0 1.2H0.6Q2.4 -0.8 4.2 1.2H4.8V5.2H0Z',
  },
  { name: 'Kitchen', note: '3.0 × 4.0 m', at: [6.5, 3.1], floor: 'M5 1.2H8V5.2H5Z' },
  { name: 'Hall', note: '', at: [4.8, 6.25], floor: 'M0 5.4H8V6.8H5.4V10H4.2V6.8H0Z' },
  { name: 'Bedroom', note: '4.0 × 3.0 m', at: [2, 8.6], floor: 'M0 7H4V10H0Z' },
  { name: 'Bath', note: '', at: [6.8, 8.6], floor: 'M5.6 7H8V9L7 10H5.6Z' },
];

/** The hinge of each 0.8 m door, and the way that it opens from its wall. */
const DOORS = [
  [3.7, 5.2, -1],
  [5.3, 5.2, -1],
  [2.9, 7, 1],
  [5.9, 7, 1],
];

const pixels = (metres: number): number => MARGIN + metres * pixelsPerMetre;

const text = (words: string, x: number, y: number, size: number): string =>
  `<text x="${x}" y="${y}" font-size="${size}">${words}</text>`;

function drawScaleBar(): string {
  return Array.from({ length: scaleBar.metres + 1 }, (_, metre) => {
    const x = scaleBar.x + metre * pixelsPerMetre;
    if (metre === scaleBar.metres) return text(`${metre} m`, x + 26, scaleBar.y - 32, 44);
    return `${text(String(metre), x, scaleBar.y - 32, 44)}<rect x="${x}" y="${scaleBar.y - 12}"
      width="${pixelsPerMetre}" height="24" stroke="${INK}" stroke-width="2"
      fill="${metre % 2 ? '#FFFFFF' : INK}"/>`;
  }).join('');
}

export function floorPlan(): string {
  const floors = ROOMS.map(({ floor }) => floor).join('');
  const doors = DOORS.map(
    ([x, y, way]) => `<path d="M${x} ${y - 0.02 * way}h0.8v${-0.16 * way}h-0.8Z" fill="#C9A877"/>`,
  );
  const names = ROOMS.map(
    ({ name, note, at: [x, y] }) =>
      text(name, pixels(x), pixels(y), 58) + text(note, pixels(x), pixels(y) + 62, 44),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">
    <rect width="100%" height="100%" fill="#FFFFFF"/>
    <g transform="translate(${MARGIN} ${MARGIN}) scale(${pixelsPerMetre})">
      <path d="${floors}" stroke="${INK}" stroke-width="0.4"/>
      <path d="${floors}" fill="#FFFFFF"/>
      ${doors.join('')}
    </g>
    <g fill="${INK}" font-family="sans-serif" text-anchor="middle">
      ${names.join('')}${drawScaleBar()}
    </g>
  </svg>`;
}
