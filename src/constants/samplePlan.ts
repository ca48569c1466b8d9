/** The floor plan behind "Try a sample". `dev/artwork` draws it from these figures. */
export const SAMPLE_PLAN = {
  fileName: 'Ambit sample plan.png',
  widthPx: 1400,
  heightPx: 1900,
  pixelsPerMetre: 150,
  scaleBar: { x: 100, y: 1780, metres: 5 },
} as const;
