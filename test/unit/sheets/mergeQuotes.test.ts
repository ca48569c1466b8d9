import { createQuote } from '@/core/quote/quoteEdits';
import { mergeProjectContent } from '@/core/sheets/mergeProjects';

import { countingIds } from '../../support/baseServices';
import { createImageSheet, createTestProject } from '../../support/projects';

function mergeQuotes(...quotes) {
  const projects = quotes.map((quote) =>
    createTestProject(createImageSheet(), { quote: quote && { ...createQuote(null), ...quote } }),
  );
  return mergeProjectContent(projects, countingIds()).quote;
}

test('keeps the extra lines of every project, with unique ids', () => {
  const labour = { id: 'labour', name: 'Labour', quantity: 1, price: 100 };
  const { extraLines } = mergeQuotes(
    { extraLines: [labour] },
    { extraLines: [{ ...labour, price: 250 }] },
  );
  expect(extraLines).toMatchObject([{ price: 100 }, { price: 250 }]);
  expect(extraLines[0].id).not.toBe(extraLines[1].id);
});

test('takes the client of the first project that has a quote', () => {
  expect(mergeQuotes(undefined, { client: 'Ada' }, { client: 'Bo' }).client).toBe('Ada');
});

test('keeps a shared photo once', () => {
  const [front, back] = [{ localUri: 'front.jpeg' }, { localUri: 'back.jpeg' }];
  expect(mergeQuotes({ photos: [front] }, { photos: [front, back] }).photos).toEqual([front, back]);
});
