// Redraws the icons and the sample plan: npx tsx dev/artwork/main.ts
import sharp from 'sharp';

import { brandMark } from './brandMark';
import { floorPlan } from './floorPlan';
import { hatchTile } from './hatchTile';

const PICTURES = {
  'brand/icon.png': brandMark('#023047'),
  'brand/mark.png': brandMark(),
  'map/hatch.png': hatchTile(1),
  'map/hatch@2x.png': hatchTile(2),
  'map/hatch@3x.png': hatchTile(3),
  'sample-plan.png': floorPlan(),
};

for (const [name, svg] of Object.entries(PICTURES)) {
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`src/assets/${name}`);
}
