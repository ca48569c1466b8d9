import type { Locator, Page } from '@playwright/test';

import type { Person, XY } from './Person';

/** Gives the page a clock that `withPausedClock` can stop. */
export async function installClock(page: Page) {
  await page.clock.install();
  await page.reload();
}

/** Runs `action` with the page's timers stopped, so that a slow machine cannot space its taps out. */
export async function withPausedClock(page: Page, action: () => Promise<void>) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await action();
  await page.clock.setSystemTime(Date.now());
  await page.clock.resume();
}

/** Waits until `control` can be tapped. */
export async function getCentre(control: Locator): Promise<XY> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** Returns what the second tap landed on: "tap-shield", "same control" or "other". */
export async function doubleTap(person: Person, control: Locator) {
  const { page } = person;
  const [x, y] = await getCentre(control);
  const targets = await page.evaluateHandle(() => {
    const elements: HTMLElement[] = [];
    addEventListener('pointerdown', ({ target }) => elements.push(target as HTMLElement), true);
    return elements;
  });
  await withPausedClock(page, async () => {
    await page.touchscreen.tap(x, y);
    await page.touchscreen.tap(x + 6, y - 5);
  });
  return targets.evaluate(([first, second]) => {
    if (second.dataset.testid === 'tap-shield') return 'tap-shield';
    return first.closest('[role]')?.contains(second) ? 'same control' : 'other';
  });
}
