import { expect, type Page } from '@playwright/test';

import type { Person } from './Person';
import { startTrial, TRIAL_PX } from './trial';

/** From Welcome or Projects to a Canvas with a closed shape of 2 m². */
export async function drawRoom(person: Person) {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [150, 150], [350, 150], [350, 250], [150, 250]);
  await person.press('Close');
  await expect(person.page.getByTestId('total-area')).toContainText('2 m²');
}

export const expectSaved = (page: Page) =>
  expect(page.getByText('Saved', { exact: true })).toBeVisible();

/** The cards on the Projects screen, top first. */
export const projectCards = (person: Person) => person.button(/, (image|map) project, /);

/** The keys of every project record and file in IndexedDB. */
export const storedKeys = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>): Promise<Value> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys: IDBValidKey[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name as string));
      for (const store of database.objectStoreNames) {
        keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
      }
      database.close();
    }
    return keys.filter((key) => key !== 'ambit:preferences');
  });

/** Makes every write to IndexedDB fail. The returned handle is a function that undoes this. */
export const fillDisk = (page: Page) =>
  page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
