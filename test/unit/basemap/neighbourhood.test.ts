import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { plotCorners, PLOTS } from '../../../dev/tiles/neighbourhood';

const sphere = new Geodesic.Geodesic(6_371_008.8, 0);
const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });

test("the stand-in's plots have their labelled sizes, wherever one looks", () => {
  fc.assert(
    fc.property(within(85), within(180), fc.constantFrom(...PLOTS), (lat, lng, plot) => {
      const polygon = sphere.Polygon(false);
      for (const corner of plotCorners({ lat, lng }, plot))
        polygon.AddPoint(corner.lat, corner.lng);
      const error = polygon.Compute(false, true).area! / (plot.width * plot.depth) - 1;
      expect(Math.abs(error)).toBeLessThan(0.001);
    }),
    { seed: 4 },
  );
});
