import {
  drawHouse,
  drawRectangle,
  ROOMS,
  SHEET,
  toPlanPixels,
  type XY,
} from '../support/floorPlans';
import { drawPlanPaths, drawPlanTag } from '../support/planPdf';
import { expect, test } from './support/backend';
import type { Person } from './support/Person';
import { pdfUpload } from './support/pictures';
import { projectCards } from './support/saved';
import { openPicture } from './support/trial';

const createPlanPdf = () =>
  pdfUpload([
    {
      size: [SHEET.widthPt, SHEET.heightPt],
      draw(page) {
        drawPlanPaths(page, drawHouse('double line'));
        for (const [name, { tap, area }] of Object.entries(ROOMS))
          drawPlanTag(page, tap, name, `${area} m²`);
      },
    },
  ]);

/** The page point `offset` screen points away from `position` on the plan. */
async function locate(person: Person, position: XY, [dx, dy]: XY = [0, 0]): Promise<XY> {
  const { x, y } = toPlanPixels(position);
  const [pageX, pageY] = (await person.pictureToPage(SHEET.widthPx))([x, y]);
  return [pageX + dx, pageY + dy];
}

const isSnapMarkShown = ({ page }: Person) =>
  page
    .getByTestId('snap-mark')
    .evaluateAll((marks) => marks.some((mark) => mark.checkVisibility({ opacityProperty: true })));

/** Touches a doorway's side, where no line is drawn, until the walls have been read. */
async function waitForWalls(person: Person) {
  const point = await locate(person, [1.5, 6.4], [0, 2]);
  await expect(async () => {
    await person.slide([point], [[point[0] + 1, point[1]]], { lift: false });
    try {
      await expect.poll(() => isSnapMarkShown(person), { timeout: 500 }).toBe(true);
    } finally {
      // A second finger ends the touch without a point.
      await person.touch('touchStart', point, [point[0], point[1] - 60]);
      await person.touch('touchEnd');
    }
  }).toPass();
}

/** Sets the scale across the outside of the house, which is 9.2 m wide, with a rough drag. */
async function openPlan(person: Person, length = '9.2 m') {
  await openPicture(person, await createPlanPdf());
  await waitForWalls(person);
  await person.slide(
    [await locate(person, [-0.3, 6.4], [-4, 4])],
    [await locate(person, [8.9, 6.4], [4, 4])],
  );
  await person.type('Length', length);
  await person.press('Done');
  await person.button('Undo').waitFor();
}

test('rough taps snap to the walls, on Set Scale and on the canvas', async ({ person, page }) => {
  await openPlan(person);
  await waitForWalls(person);
  for (const [x, y] of drawRectangle(ROOMS.BEDROOM.box).slice(0, 4)) {
    await person.tapScreen(await locate(person, [x, y], [x < 7 ? 4 : -4, y < 2 ? 4 : -4]));
  }
  await person.press('Close');
  await expect(page.getByTestId('total-area')).toContainText('14 m²');
});

test('a tap outlines a room under its printed name', async ({ person, page }) => {
  await openPlan(person);
  await person.press('More tools', 'Auto outline');
  await person.tapScreen(await locate(person, ROOMS.LIVING.tap));
  await expect(page.getByTestId('total-area')).toContainText('20 m²');
  await expect(page.getByText('LIVING', { exact: true }).first()).toBeVisible();
});

test('a room is found after a restart, when nothing has drawn the page', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await openPlan(person);
  await person.press('Back');
  await person.button('New project').waitFor();
  await page.reload();
  await projectCards(person).tap();
  await person.press('More tools', 'Auto outline');
  await person.tapScreen(await locate(person, ROOMS.LIVING.tap));
  await expect(page.getByText('LIVING', { exact: true }).first()).toBeVisible();
});

test('all rooms are kept as one undo step', async ({ person, page }) => {
  await openPlan(person);
  await person.press('More tools', 'Auto outline', 'Find all rooms');
  await expect(page.getByText(/^4 found$/).first()).toBeVisible();
  await person.press('Keep');
  await expect(page.getByTestId('total-area')).toContainText('51 m²');
  await person.press('Undo');
  await expect(page.getByText('LIVING', { exact: true })).toHaveCount(0);
});

test('printed areas reveal a wrong scale', async ({ person, page }) => {
  await openPlan(person, '18.4 m');
  await person.press('More tools', 'Auto outline', 'Find all rooms');
  await expect(page.getByText(/^4 found$/).first()).toBeVisible();
  await person.press('Keep');
  await expect(page.getByText(/printed areas/i).first()).toBeVisible();
});
