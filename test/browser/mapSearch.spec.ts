import { mergeTests } from '@playwright/test';

import { expect, test as withBackend } from './support/backend';
import { searchFor, startMapTrial, test as withTiles } from './support/maps';
import { pngUpload } from './support/pictures';

const test = mergeTests(withBackend, withTiles);

test('check 4: coordinates centre the map without a geocoder call', async ({
  person,
  page,
  backend,
  tiles,
}) => {
  await backend.signIn(person);
  await person.press('New project', 'Map');
  await searchFor(person, '51.5, -0.12');
  await expect(page.getByTestId('map-centre')).toHaveText('Centre: 51.50000, -0.12000');
  await expect
    .poll(() => tiles.calls('2dtiles').map(({ url }) => url.pathname))
    .toContain('/v1/2dtiles/19/261969/174356');

  await searchFor(person, `48°30'0"N 9°15'0"E`);
  await expect(page.getByTestId('map-centre')).toHaveText('Centre: 48.50000, 9.25000');
  expect(backend.searches).toEqual([]);
});

test('check 5: an address gives up to 5 results, and choosing one centres the map', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await person.press('New project', 'Map');
  await searchFor(person, 'London');
  await expect(person.button(/London/)).toHaveCount(5);
  await expect(page.getByText('Sample addresses for development')).toBeVisible();
  await person.press('10 Downing St, London SW1A 2AA, UK');
  await expect(page.getByTestId('map-centre')).toHaveText('Centre: 51.50340, -0.12760');
  await expect(person.button(/London/)).toHaveCount(0);
});

withBackend(
  'in a trial, a slow, an empty and a failed search each say so',
  async ({ person, page, backend }) => {
    await person.press('Start trial', 'Map');
    let answer = (_places: never[]) => {};
    const slow = new Promise<never[]>((resolve) => (answer = resolve));
    backend.geocoder = () => slow;
    await searchFor(person, '95, 10');
    await expect(page.getByRole('progressbar', { name: 'Searching…' })).toBeVisible();
    answer([]);
    await expect(page.getByText('No results')).toBeVisible();
    expect(backend.searches).toEqual(['95, 10']);

    backend.geocoder = () => Promise.reject(new Error('Down'));
    await searchFor(person, 'Kew');
    await expect(page.getByText('Map search needs a connection')).toBeVisible();
    await expect(person.button('Image')).toBeVisible();
  },
);

test('offline, Map Search offers Image instead', async ({ person, page, context }) => {
  await person.press('Start trial');
  await context.setOffline(true);
  await person.press('Map');
  await expect(page.getByText('Map search needs a connection')).toBeVisible();
  await person.pick('Image', await pngUpload(400, 400));
  await expect(page.getByTestId('backdrop')).toBeVisible();
});

withBackend(
  'a search that failed offline is repeated on reconnection',
  async ({ person, page, context, backend }) => {
    await person.press('Start trial', 'Map');
    await context.setOffline(true);
    await searchFor(person, 'Downing');
    await expect(page.getByText('Map search needs a connection')).toBeVisible();
    await context.setOffline(false);
    await expect(person.button(/^10 Downing St/)).toBeVisible();
    expect(backend.searches).toEqual(['Downing']);
  },
);

test('"Use this view" opens the only result, though it was not tapped', async ({
  person,
  page,
  backend,
}) => {
  await person.press('Start trial', 'Map');
  await searchFor(person, '10 Downing St');
  await expect(person.button(/Downing/)).toHaveCount(1);
  await person.press('Use this view', /project details$/);
  await expect(page.getByRole('dialog')).toContainText('10 Downing St, London');
  expect(backend.searches).toHaveLength(1);
});

withBackend(
  '"Use this view" asks for a choice among several results',
  async ({ person, page, backend }) => {
    await person.press('Start trial', 'Map');
    await person.type('Address or coordinates', 'London');
    await person.press('Use this view');
    await expect(person.button(/London/)).toHaveCount(5);
    await person.press('Use this view');
    await expect(page.getByText('Choose one of the addresses first')).toBeVisible();
    expect(backend.searches).toEqual(['London']);
  },
);

test('a search on the Canvas moves the map to the chosen address', async ({
  person,
  page,
  backend,
}) => {
  const toPage = await startMapTrial(person, '45, -93');
  const stageCentre = toPage({ lat: 45, lng: -93 });
  await person.press('More', 'Search map');
  await searchFor(person, 'London');
  await person.press('10 Downing St, London SW1A 2AA, UK', 'Line');
  await person.tapScreen(stageCentre);
  await person.press('Select/Move');
  await person.tapScreen(stageCentre);
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(
    /^51\.503\d+, -0\.127/,
  );
  expect(backend.searches).toEqual(['London']);
});

test('My location explains a denied permission, and centres the map once it is given', async ({
  person,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await person.press('Start trial', 'Map', 'My location');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await person.press('Cancel');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.8568, longitude: 151.2153, accuracy: 40 });
  await person.press('My location');
  await expect(page.getByTestId('map-centre')).toHaveText('Centre: -33.85680, 151.21530');
});

test('the first load carries no map', async ({ person, page, tiles }) => {
  // Only MapLibre itself holds this class name.
  const hasMapCode = () =>
    page.evaluate(async () => {
      const urls = performance.getEntriesByType('resource').map(({ name }) => name);
      const scripts = urls
        .filter((url) => url.endsWith('.js'))
        .map(async (url) => (await fetch(url)).text());
      return (await Promise.all(scripts)).some((code) => code.includes('maplibregl-canvas'));
    });
  await person.press('Start trial');
  expect(await hasMapCode()).toBe(false);
  expect(tiles.calls('createSession')).toEqual([]);
  await person.press('Map');
  await page.getByTestId('map').waitFor();
  expect(await hasMapCode()).toBe(true);
});
