import { setImmediate } from 'node:timers/promises';

import { createPageLoader } from '@/core/sheets/createPageLoader';

async function loadPages(demand) {
  const calls: string[] = [];
  const files = { locate: async (name) => `file:///${name}`, release: jest.fn() };
  const services = {
    files,
    async readPageLines(_, page) {
      calls.push(`text ${page}`);
      return [];
    },
    async rasterisePdf(_, page) {
      calls.push(`preview ${page}`);
      if (page === 3) throw new Error('Damaged page');
      return { localUri: `${page}.png` };
    },
  };
  const loader = createPageLoader(services, 'set.pdf', 3);
  loader.setDemand(demand);
  const stop = loader.start();
  await setImmediate();
  return { calls, files, loader, stop };
}

test('loads the visible page before the text of the others', async () => {
  const { calls } = await loadPages({ visiblePages: [2], isSearching: false });
  expect(calls).toEqual(['text 2', 'preview 2', 'text 1', 'text 3']);
});

test('loads all text first during a search', async () => {
  const { calls } = await loadPages({ visiblePages: [2], isSearching: true });
  expect(calls).toEqual(['text 2', 'text 1', 'text 3', 'preview 2']);
});

test('continues after a page that cannot be drawn', async () => {
  const { loader } = await loadPages({ visiblePages: [3, 1], isSearching: false });
  expect([...loader.loaded.get().previewUris]).toEqual([
    [3, null],
    [1, 'file:///1.png'],
  ]);
});

test('releases its previews when it stops', async () => {
  const { files, stop } = await loadPages({ visiblePages: [1, 2], isSearching: false });
  stop();
  expect(files.release.mock.calls).toEqual([['1.png'], ['2.png']]);
});
