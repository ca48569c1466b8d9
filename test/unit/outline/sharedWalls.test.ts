import { getLayerOutline } from '@/core/outline/editing/layerOutlines';
import { outlineRoom } from '@/core/plan/rooms/outlineRooms';
import type { OutlineMode } from '@/types/outliner.types';

import { drawHouse, ROOMS, toPlanPixels, type XY } from '../../support/floorPlans';
import { createOutlinerFixture } from '../../support/outliner';
import { createModel, getOutlineArea } from '../../support/planGeometry';

const { LIVING, BEDROOM, HALL, BATH } = ROOMS;

function openHouse(degrees = 0) {
  const model = createModel(drawHouse('filled'), { degrees });
  const { outliner, findOutline, touch, getLayers } = createOutlinerFixture();
  findOutline.mockImplementation(async (_, query) => outlineRoom(model, [], query)!);
  return {
    async tap(mode: OutlineMode, ...points: XY[]) {
      outliner.setMode(mode);
      for (const { x, y } of points.map((point) => toPlanPixels(point, degrees))) {
        await touch([x, y]);
      }
    },
    getAreas: () => getLayers().map((layer) => getOutlineArea(getLayerOutline(layer)).toFixed(2)),
    getCornerCounts: () => getLayers().map(({ vertices }) => vertices.length),
  };
}

test.each([0, 30])('Remove takes out the wall that Add joined across, at %d°', async (degrees) => {
  const house = openHouse(degrees);
  await house.tap('outline', LIVING.tap);
  const areas = house.getAreas();
  await house.tap('add', [6, 1.8]);
  expect(Number(house.getAreas()[0])).toBeGreaterThan(30);
  await house.tap('remove', [6, 1.8]);
  expect(house.getAreas()).toEqual(areas);
  expect(house.getCornerCounts()).toEqual([4]);
});

test('Remove takes out the walls to two rooms, and leaves the wall between those', async () => {
  const house = openHouse();
  await house.tap('outline', HALL.tap, LIVING.tap);
  await house.tap('add', HALL.tap);
  const [areas, cornerCounts] = [house.getAreas(), house.getCornerCounts()];
  await house.tap('add', [6, 1.8]);
  await house.tap('remove', [6, 1.8]);
  expect(house.getAreas()).toEqual(areas);
  expect(house.getCornerCounts()).toEqual(cornerCounts);
});

test('Remove on the first room leaves the added room without the wall', async () => {
  const house = openHouse();
  await house.tap('outline', BEDROOM.tap, LIVING.tap);
  await house.tap('add', BEDROOM.tap);
  await house.tap('remove', LIVING.tap);
  expect(house.getAreas()).toEqual(['14.00']);
});

test('Remove on a fitting takes out no floor around it', async () => {
  const house = openHouse();
  await house.tap('outline', BATH.tap);
  await house.tap('remove', [8.2, 5]);
  expect(house.getAreas()).toEqual(['3.50']);
});
