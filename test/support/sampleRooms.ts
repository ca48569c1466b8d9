const PIXELS_PER_METRE = 150;
const MARGIN_PX = 100;

/** Converts "x,y x,y" in metres to pixels of the sample plan. */
export const toSamplePixels = (corners: string) =>
  corners.split(' ').map((corner) => {
    const [x, y] = corner.split(',').map((metres) => MARGIN_PX + Number(metres) * PIXELS_PER_METRE);
    return [Math.round(x), Math.round(y)] as const;
  });

/** The straight-walled rooms of the sample plan, by their inside corners. Walls are 0.2 m thick. */
export const SAMPLE_ROOMS = [
  { area: '12 m²', corners: toSamplePixels('5,1.2 8,1.2 8,5.2 5,5.2') },
  {
    area: '15.04 m²',
    corners: toSamplePixels('0,5.4 8,5.4 8,6.8 5.4,6.8 5.4,10 4.2,10 4.2,6.8 0,6.8'),
  },
  { area: '12 m²', corners: toSamplePixels('0,7 4,7 4,10 0,10') },
  { area: '6.7 m²', corners: toSamplePixels('5.6,7 8,7 8,9 7,10 5.6,10') },
];
