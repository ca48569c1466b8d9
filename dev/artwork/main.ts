// Redraws the icons and the sample plan: npx tsx dev/artwork/main.ts
import sharp from 'sharp';

import { brandMark } from './brandMark';
import { floorPlan } from './floorPlan';

const PICTURES = {
  'brand/icon.png': brandMark('#023047'),
  'brand/mark.png': brandMark(),
  'sample-plan.png': floorPlan(),
};

for (const [name, svg] of Object.entries(PICTURES)) {
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`src/assets/${name}`);
}
