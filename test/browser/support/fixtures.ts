import { test as base, expect } from '@playwright/test';

import { chromiumOptions, freePorts, serveApp, shutDown, type Ports } from './hosts';
import { Person } from './Person';

export const test = base.extend<{ person: Person }, { ports: Ports }>({
  ports: [
    async ({}, provide) => {
      const ports = await freePorts();
      const server = await serveApp(ports.app);
      await provide(ports);
      await shutDown(server);
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ ports }, provide) => provide(chromiumOptions(ports)), { scope: 'worker' }],
  /** Someone on the Welcome screen. The test fails if the app throws. */
  person: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await provide(await Person.at(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
