import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { createLayerSource } from '@/core/editing/snapping/layerSource';
import { createLuminanceLevels } from '@/core/editing/snapping/luminanceLevels';
import { isAcrossGap } from '@/core/editing/snapping/visibleGap';
import { getSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';

import { floorPlan } from '../../../dev/artwork/floorPlan';
import { createImageSheet } from '../../support/projects';
import { renderRaster } from '../../support/rasters';
import { SAMPLE_ROOMS } from '../../support/sampleRooms';
import { STAGE } from '../../support/touches';
import { Desk } from './Desk';

/** The picture's origin is the screen's, at `scale` screen points a pixel. */
function createDesk(levels, scale = 1) {
  const sheet = createImageSheet();
  const center = { x: STAGE.width / 2 / scale, y: STAGE.height / 2 / scale };
  return new Desk(sheet, {
    viewport: createViewport(getSurface(sheet), { center, scale }, STAGE),
    snapSources: [createLayerSource((target, query) => isAcrossGap(levels, target, query))],
  });
}

const renderLevels = async (svg, degradation = {}) =>
  createLuminanceLevels(await renderRaster(400, 300, svg, degradation));

const drawLeftPlot = (levels) => createDesk(levels).drag('rectangle', [100, 100], [200, 200]);

describe('the sample plan', () => {
  let levels;
  beforeAll(async () => {
    const { widthPx, heightPx } = SAMPLE_PLAN;
    levels = createLuminanceLevels(await renderRaster(widthPx, heightPx, floorPlan()));
  });

  test.each([0.09, 0.12, 0.18, 0.229, 0.26, 0.32])(
    'at scale %f, exact inside corners stay on their side of each wall',
    (scale) => {
      for (const rooms of [SAMPLE_ROOMS, [...SAMPLE_ROOMS].reverse()]) {
        const desk = createDesk(levels, scale);
        for (const { corners } of rooms) {
          desk.tap('line', ...corners.map(([x, y]) => [x * scale, y * scale])).press('Close');
          expect(desk.layer.vertices.map(({ x, y }) => [x, y].map(Math.round))).toEqual(corners);
        }
      }
    },
  );
});

test.each([
  ['a wall of two plain lines', '<path d="M200.5 0V300M206.5 0V300" stroke="black"/>'],
  [
    'a light path between dark beds',
    '<rect width="400" height="300" fill="#352"/><rect x="200" width="7" height="300" fill="#aa9"/>',
  ],
])('a point does not snap across %s', async (_, svg) => {
  const desk = drawLeftPlot(await renderLevels(svg, { blurSigma: 0.5, noiseSigma: 5 }));
  expect(desk.tap('line', [207, 100]).corners).toBe('207,100');
});

test.each([
  ['a blank picture', ''],
  ['a 1 pt boundary', '<path d="M100 100H300M200 100V200" stroke="black"/>'],
  ['a 3 pt boundary', '<path d="M100 100H300M200 100V200" stroke="black" stroke-width="3"/>'],
  [
    'a lawn beside a patio',
    '<path d="M100 100H200V200H100Z" fill="#352"/><path d="M200 100H300V200H200Z" fill="#aa9"/>',
  ],
])('a shared corner on %s snaps from 7 pt in every direction', async (_, svg) => {
  const levels = await renderLevels(svg, { noiseSigma: 5 });
  for (let degrees = 0; degrees < 360; degrees += 15) {
    const [x, y] = [Math.cos, Math.sin].map((project) => 7 * project((degrees * Math.PI) / 180));
    const { corners } = drawLeftPlot(levels).tap('line', [200 + x, 100 + y]);
    expect({ degrees, corners }).toEqual({ degrees, corners: '200,100' });
  }
});

test('until the picture is read, a point does not snap by the width of a wall', () => {
  expect(drawLeftPlot(null).tap('line', [204, 100]).corners).toBe('204,100');
});
