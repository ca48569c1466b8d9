import { getImportCamera } from '@/core/exchange/importedLayers';

import { layerOf, places } from '../../support/projects';

const STAGE = { width: 390, height: 600 };

const createField = (lat: number) =>
  layerOf(places([lat, 9], [lat, 9.001], [lat + 0.001, 9.001], [lat + 0.001, 9]));

test('neighbouring fields are framed together', () => {
  const camera = getImportCamera([createField(45), createField(45.01)], STAGE);
  expect(camera?.center).toMatchObject({ lat: expect.closeTo(45.006, 2) });
});

test('of fields that are far apart, the first is framed', () => {
  const camera = getImportCamera([createField(45), createField(46)], STAGE);
  expect(camera?.center).toMatchObject({ lat: expect.closeTo(45.0005, 3) });
});
