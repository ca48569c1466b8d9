import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { pdfJobs } from '@/services/pdf/pdfJobs';

jest.mock('pdfjs-dist/legacy/build/pdf.mjs', () => ({
  getDocument: jest.fn(),
  PDFWorker: { create() {} },
  VerbosityLevel: {},
}));
jest.useFakeTimers();

/** Starts a job on a document that is slow to parse, and then finishes jobs on two others. */
async function openThreeDocuments(slowUri: string) {
  const controller = new AbortController();
  const job = { signal: controller.signal, readFile: async () => new Uint8Array() };
  const destroy = jest.fn();
  let finishParsing;
  const promise = new Promise((resolve) => (finishParsing = () => resolve({ numPages: 1 })));
  jest
    .mocked(getDocument)
    .mockReturnValueOnce({ promise, destroy } as never)
    .mockReturnValue({ promise: Promise.resolve({ numPages: 1 }), destroy() {} } as never);

  void pdfJobs.countPages({ uri: slowUri }, job);
  for (const index of [1, 2]) await pdfJobs.countPages({ uri: `${index}-${slowUri}` }, job);
  await jest.runAllTimersAsync();
  return { controller, destroy, finishParsing };
}

test('a third document does not close one that a job is using', async () => {
  expect((await openThreeDocuments('running.pdf')).destroy).not.toHaveBeenCalled();
});

test('a surplus document closes when its job ends', async () => {
  const { destroy, finishParsing } = await openThreeDocuments('finished.pdf');
  finishParsing();
  await jest.runAllTimersAsync();
  expect(destroy).toHaveBeenCalledTimes(1);
});

test('a surplus document closes when its job is cancelled', async () => {
  const { destroy, controller } = await openThreeDocuments('cancelled.pdf');
  controller.abort();
  await jest.runAllTimersAsync();
  expect(destroy).toHaveBeenCalledTimes(1);
});
