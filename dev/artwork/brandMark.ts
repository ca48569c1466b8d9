const SHAPE = 'M318 640 L366 356 L590 306 Q760 400 706 590 L560 716 Z';
const CORNERS = [
  [318, 640],
  [366, 356],
  [590, 306],
  [706, 590],
  [560, 716],
];

/** A traced plot. Without a ground it keeps to the middle, as Android's icon masks need. */
export function brandMark(ground?: string): string {
  const dots = CORNERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="30"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${ground ? '162 162 700 700' : '0 0 1024 1024'}">
    <rect width="1024" height="1024" fill="${ground ?? 'none'}"/>
    <path d="${SHAPE}" fill="#219DBB" fill-opacity="0.55" stroke="#FFB603" stroke-width="22"/>
    <g fill="#FA8400" stroke="#FFFFFF" stroke-width="14">${dots}</g>
  </svg>`;
}
