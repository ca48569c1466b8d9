import { expect, test } from './support/fixtures';
import { drawFaxImage, pdfUpload, shownPicture } from './support/pictures';
import { openPicture, startTrial, TRIAL_PX } from './support/trial';

/** Strings that occur only in maplibre-gl and in pdf.js. */
const LAZY_LIBRARY_PATTERN = /maplibregl-canvas|GetDocRequest/;

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ person }) => {
  await person.page.waitForFunction(() => navigator.serviceWorker.controller);
});

test('a scan opens offline after a PDF that needed no decoder', async ({
  person,
  page,
  context,
}) => {
  await openPicture(person, await pdfUpload());
  await context.setOffline(true);
  await page.reload();
  await openPicture(person, await pdfUpload([{ size: [200, 100], draw: drawFaxImage }]));
  expect((await shownPicture(page)).isDark(500, 500)).toBe(true);
});

test.describe('offline after one visit', () => {
  test.beforeEach(async ({ person, page, context }) => {
    await context.setOffline(true);
    await page.reload();
    await startTrial(person);
    await person.tapPicture(TRIAL_PX, [100, 50], [400, 50], [400, 450]);
    await person.press('Close');
  });

  test('measures an image', async ({ page }) => {
    await expect(page.getByTestId('total-area')).toHaveText(/^6 m²/);
  });

  test('exports the PDF report', async ({ person, page }) => {
    const download = page.waitForEvent('download');
    await person.press('More', 'Export', /^PDF/);
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });
});

/** Runs in the page. Returns each script that the page loaded or the service worker cached. */
async function fetchDownloadedScripts() {
  const urls = new Set(performance.getEntriesByType('resource').map(({ name }) => name));
  for (const cacheName of await caches.keys()) {
    const cache = await caches.open(cacheName);
    for (const request of await cache.keys()) urls.add(request.url);
  }
  const scriptUrls = [...urls].filter((url) => /\.m?js/.test(url));
  return Promise.all(
    scriptUrls.map(async (url) => ({ url, source: await (await fetch(url)).text() })),
  );
}

test('the first visit downloads neither pdf.js nor the map library', async ({ page }) => {
  const scripts = await page.evaluate(fetchDownloadedScripts);
  const lazyScripts = scripts.filter(({ source }) => LAZY_LIBRARY_PATTERN.test(source));

  expect(scripts.length).toBeGreaterThan(3);
  expect(lazyScripts.map(({ url }) => url)).toEqual([]);
});
