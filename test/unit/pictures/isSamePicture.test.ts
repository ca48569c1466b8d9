import sharp from 'sharp';

import { isSamePicture } from '@/core/pictures/isSamePicture';

const FRAME = '<path d="M10 10H590V390H10ZM500 10V390" fill="none" stroke="#000"/>';

async function drawPlan(svg: string, width = 256) {
  const page = `<svg width="600" height="400"><rect width="600" height="400" fill="#fff"/>${svg}</svg>`;
  const jpeg = await sharp(Buffer.from(page)).jpeg().toBuffer();
  const picture = sharp(jpeg).resize(width).greyscale().raw();
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  return { data, width, height: info.height, pixelSize: 1 };
}

const createRoom = (left: number) =>
  `${FRAME}<path d="M${left} 80h250v200h-250Z" fill="none" stroke="#000" stroke-width="6"/>`;

test('a picture matches a smaller copy', async () => {
  expect(isSamePicture(await drawPlan(createRoom(60)), await drawPlan(createRoom(60), 190))).toBe(
    true,
  );
});

test('a picture does not match another drawing in the same frame', async () => {
  expect(isSamePicture(await drawPlan(createRoom(60)), await drawPlan(createRoom(90)))).toBe(false);
});

test('a blank picture does not match itself', async () => {
  expect(isSamePicture(await drawPlan(''), await drawPlan(''))).toBe(false);
});
