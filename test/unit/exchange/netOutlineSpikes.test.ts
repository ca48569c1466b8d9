import { exportedText } from '../../support/exports';
import { layerOf, createMapSheet } from '../../support/projects';

const CUTOUT_RADIUS_DEGREES = 0.001;

const createCircle = (lat: number, lng: number, radius: number) =>
  Array.from({ length: 60 }, (_, index) => ({
    lat: lat + radius * Math.sin((index * Math.PI) / 30),
    lng: lng + radius * Math.cos((index * Math.PI) / 30),
  }));

test('an exported outline has no spike inside a cut-out that overhangs its edge', async () => {
  for (let angle = 0; angle < 20; angle++) {
    const lat = 52 + 0.002 * Math.sin(angle);
    const lng = 7 + 0.002 * Math.cos(angle);
    const sheet = createMapSheet([
      layerOf(createCircle(52, 7, 0.002)),
      layerOf(createCircle(lat, lng, CUTOUT_RADIUS_DEGREES), { role: 'cutout' }),
    ]);
    const [{ geometry }] = JSON.parse(await exportedText('geojson', sheet)).features;
    const distances = geometry.coordinates.flat().map(([x, y]) => Math.hypot(x - lng, y - lat));
    expect(Math.min(...distances)).toBeGreaterThan(0.99 * CUTOUT_RADIUS_DEGREES);
  }
});
