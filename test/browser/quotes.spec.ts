import { mergeTests } from '@playwright/test';

import { drawHouse, ROOMS, SHEET, toPlanPixels } from '../support/floorPlans';
import { drawPlanPaths, drawPlanTag } from '../support/planPdf';
import { test as backendTest, expect } from './support/backend';
import { test as mapTest, openMapAt } from './support/maps';
import type { Person, XY } from './support/Person';
import { pdfUpload, pngUpload } from './support/pictures';
import { addMaterial, savePriceList, shareQuote, startCountingTouches } from './support/quotes';
import { openPicture, startTrial, TRIAL_PX } from './support/trial';

const test = mergeTests(backendTest, mapTest);

/** The taps that the page cannot count: a file in the picker or a field, and an app to share to. */
const UNCOUNTED_TAPS = 2;

test.describe('a 4 × 3 m room in a trial', () => {
  test.beforeEach(async ({ person }) => {
    await startTrial(person);
    await person.tapPicture(TRIAL_PX, [90, 60], [490, 60], [490, 360], [90, 360], [90, 60]);
    await person.press('Results');
  });

  test('takes carpet, underlay, skirting less a door, and wall', async ({ person, page }) => {
    await addMaterial(person, { Name: 'Carpet', Price: '25' });
    await addMaterial(person, { Name: 'Underlay', Price: '5' });
    await addMaterial(person, {
      Name: 'Skirting',
      choices: ['Length'],
      'Leave out of Layer 1': '0.9',
    });
    await addMaterial(person, { Name: 'Plaster', choices: ['Wall'], Height: '2.4' });
    await expect(page.getByTestId('results-material')).toHaveText([
      /Carpet.*12 m².*\$300\.00.*Layer 1/s,
      /Underlay.*12 m²/s,
      /Skirting.*13\.1 m/s,
      /Plaster.*33\.6 m²/s,
    ]);
    await expect(page.getByTestId('total-cost')).toHaveText('$360.00');
  });

  test('loses a tapped side from its skirting', async ({ person }) => {
    await addMaterial(person, { Name: 'Skirting', choices: ['Length'] });
    await person.press('Tap shapes for Skirting', 'Leave out sides');
    await person.tapPicture(TRIAL_PX, [290, 66]);
    await expect(person.button('Edit Skirting')).toContainText('10 m');
  });

  test('warns on its quote of a material that is on no layer', async ({ person, page }) => {
    await addMaterial(person, { Name: 'Carpet', Price: '25' });
    await person.press('Tap shapes for Carpet');
    await person.tapPicture(TRIAL_PX, [290, 200]);
    await person.press('Quote');
    await expect(page.getByText('On no visible layer, so not in the quote: Carpet')).toBeVisible();
  });

  test('is quoted with a business, labour, a photo and a preview', async ({ person, page }) => {
    await addMaterial(person, { Name: 'Carpet', Price: '25' });
    await person.press('Quote', /^Currency/);
    await person.choose('GBP');
    await person.press('Save', 'Business details');
    await person.type('Business name', 'Ann’s Floors');
    await person.type('Tax', '20');
    await person.pick('Add logo', await pngUpload(80, 40));
    await person.button('Remove logo').waitFor();
    await person.press('Save', 'Add line');
    await person.type('Description', 'Labour');
    await person.type('Price', '100');
    await person.press('Save');
    await person.pick('Add site photos', await pngUpload());
    await person.button('Edit photo 1').waitFor();

    await expect(page.getByTestId('quote-total')).toHaveText('£480.00');
    await expect(person.button('Zoom in on page 1').locator('img')).toBeAttached();
    expect((await shareQuote(person)).texts).toEqual(
      expect.arrayContaining(['Ann’s Floors', 'Labour', '£480.00', 'Site photos']),
    );
  });
});

async function tapRooms(person: Person, ...names: (keyof typeof ROOMS)[]) {
  const points = names.map((name) => toPlanPixels(ROOMS[name].tap));
  await person.tapPicture(SHEET.widthPx, ...points.map(({ x, y }): XY => [x, y]));
}

test('with saved prices, a floor plan is quoted in 30 taps', async ({ person, page, backend }) => {
  await backend.signIn(person);
  await savePriceList(person, [
    { Name: 'Carpet', 'Pack size': '4', Price: '100' },
    { Name: 'Underlay', 'Pack size': '15', Price: '60' },
    { Name: 'Vinyl', 'Pack size': '2', Price: '40' },
    { Name: 'Skirting', choices: ['Length'], 'Pack size': '2.4', Price: '10' },
  ]);
  const plan = await pdfUpload([
    {
      size: [SHEET.widthPt, SHEET.heightPt],
      lines: ['SCALE 1:50'],
      draw(sheet) {
        drawPlanPaths(sheet, drawHouse('double line'));
        for (const [name, { tap }] of Object.entries(ROOMS)) drawPlanTag(sheet, tap, name);
      },
    },
  ]);

  const getTouchCount = await startCountingTouches(page);
  await openPicture(person, plan);
  await person.press('Use 1:50', 'Auto outline', 'Find all rooms');
  await expect(page.getByText(/^4 found$/).first()).toBeVisible();
  await person.press('Keep', 'More tools', 'Materials', 'Add Carpet');
  await tapRooms(person, 'LIVING', 'BEDROOM', 'HALL');
  await person.press('Add Underlay', 'Same shapes as Carpet', 'Add Vinyl');
  await tapRooms(person, 'BATH');
  await person.press('Add Skirting', 'All shapes', 'Quote', 'Client and notes');
  await person.type('Client', 'Jo Smith');
  await person.press('Save');
  const { name, texts } = await shareQuote(person);

  expect((await getTouchCount()) + UNCOUNTED_TAPS).toBeLessThanOrEqual(30);
  expect(name).toMatch(/^Quote .+\.pdf$/);
  // 46 m² is 12 and 4 packs, 5 m² is 3 packs, and 58 m is 25 lengths.
  expect(texts).toEqual(expect.arrayContaining(['Jo Smith', '$1,810.00']));
});

test('with saved prices, a garden is quoted in 50 taps', async ({ person, page, backend }) => {
  await backend.signIn(person);
  await savePriceList(person, [
    { Name: 'Turf', Waste: '5', Price: '6' },
    { Name: 'Mulch', choices: ['m³'], Depth: '7.5', Price: '55' },
    { Name: 'Gravel', choices: ['Rate', 't', 'kg/m²'], Rate: '80', Price: '70' },
    { Name: 'Fencing', choices: ['Length'], 'Pack size': '1.8', Price: '45' },
  ]);

  const getTouchCount = await startCountingTouches(page);
  await person.press('New project');
  const toPage = await openMapAt(person, '51.5, -0.1');
  const [centerX, centerY] = toPage({ lat: 51.5, lng: -0.1 });
  const offset = ([x, y]: XY): XY => [centerX + x, centerY + y];
  const tapGarden = (...points: XY[]) => person.tapScreen(...points.map(offset));
  const bedCenters: XY[] = [
    [-70, -70],
    [5, -70],
    [80, -70],
  ];

  await tapGarden([-110, -120], [120, -120], [120, 80], [-110, 80], [-110, -120]);
  await person.press('More tools', 'Ellipse');
  for (const [x, y] of bedCenters) {
    await person.slide([offset([x - 26, y - 26])], [offset([x + 26, y + 26])]);
    await person.press('Take out of Layer 1?');
  }
  await person.press('More tools', 'Ruler');
  await tapGarden([-80, 20], [90, 20]);
  await person.press('Path width');
  await person.type('Width', '1.2 m');
  await person.press('Save', 'Take out of Layer 1?', '+ Layer');
  await tapGarden([-110, -160], [120, -160]);

  await person.press('More tools', 'Materials', 'Add Turf');
  await tapGarden([0, 55]);
  await person.press('Add Mulch');
  await tapGarden(...bedCenters);
  await person.press('Add Gravel');
  await tapGarden([0, 20]);
  await person.press('Add Fencing');
  await tapGarden([0, -160]);
  await person.press('Quote', 'Client and notes');
  await person.type('Client', 'Jo Smith');
  await person.press('Save');
  const { texts } = await shareQuote(person);

  expect((await getTouchCount()) + UNCOUNTED_TAPS).toBeLessThanOrEqual(50);
  expect(texts).toEqual(
    expect.arrayContaining(['Turf', 'Mulch', 'Layer 2, Layer 3, Layer 4', 'Gravel', 'Fencing']),
  );
});
