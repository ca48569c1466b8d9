import { createPdfServices } from '@/services/pdf/pdfServices';

import { flushPromises } from '../../support/outliner';
import { createImageSheet } from '../../support/projects';

const IMAGE = { ...createImageSheet().image, pdfUri: 'plan.pdf', pdfPage: 1 };
const PAGE = { uri: 'plan.pdf', page: 1, scale: { millimetresPerPixel: 10, isAssumed: false } };

/** Starts indexing a page, and then reading its scales. */
async function readScalesWhileIndexing(isLowPriority: boolean) {
  let failIndexing = () => {};
  const callPdf = jest.fn();
  const callStructure = jest.fn().mockResolvedValue([]);
  const callPlan = jest.fn().mockReturnValue(new Promise((_, reject) => (failIndexing = reject)));
  const services = createPdfServices({} as never, callPdf, callStructure, callPlan);
  services.indexPlanLines(PAGE).catch(() => null);
  void services.readPageScales(IMAGE, { isLowPriority });
  await flushPromises();
  return { callPdf, failIndexing };
}

test('scales are read while a page is being indexed', async () => {
  const { callPdf } = await readScalesWhileIndexing(false);
  expect(callPdf).toHaveBeenCalledTimes(1);
});

test('a low-priority read of scales waits until indexing has settled', async () => {
  const { callPdf, failIndexing } = await readScalesWhileIndexing(true);
  expect(callPdf).not.toHaveBeenCalled();
  failIndexing();
  await flushPromises();
  expect(callPdf).toHaveBeenCalledTimes(1);
});
