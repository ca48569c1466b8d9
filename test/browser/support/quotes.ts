import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import PdfParser from 'pdf2json';

import type { Person } from './Person';
import { drawRoom, expectSaved } from './saved';

/** `choices` are the tiles to tap, and `fields` the text to type by label. */
export async function addMaterial(person: Person, { choices = [], ...fields }) {
  await person.press('Add material');
  for (const choice of choices) await person.choose(choice);
  for (const [label, text] of Object.entries(fields)) await person.type(label, text);
  await person.press('Save');
}

/** Enters `materials` in a project of their own, and returns to Projects after a restart. */
export async function savePriceList(person: Person, materials: object[]) {
  await drawRoom(person);
  await person.press('Results');
  for (const material of materials) await addMaterial(person, material);
  await person.press('Back');
  await expectSaved(person.page);
  await person.page.reload();
  await person.button('New project').waitFor();
}

/** Returns a function that gives the number of touches since this call. A drag counts as one. */
export async function startCountingTouches(page: Page) {
  await page.evaluate(() => {
    window.touchCount = 0;
    addEventListener(
      'touchend',
      ({ touches }) => (window.touchCount += Number(touches.length === 0)),
      true,
    );
  });
  return () => page.evaluate(() => window.touchCount);
}

/** Taps "Share" on the Quote screen, and returns the PDF with its text. */
export async function shareQuote(person: Person) {
  const download = person.page.waitForEvent('download', { timeout: 60_000 });
  await person.button('Share').tap({ timeout: 60_000 });
  const bytes = new Uint8Array(await readFile(await (await download).path()));
  const texts = await new Promise<string[]>((resolve, reject) => {
    const parser = new PdfParser();
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(Pages.flatMap(({ Texts }) => Texts.map(({ R }) => decodeURIComponent(R[0].T)))),
    );
    parser.parseBuffer(Buffer.from(bytes.slice().buffer));
  });
  return { name: (await download).suggestedFilename(), bytes, texts };
}
