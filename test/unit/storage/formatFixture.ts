import { readFileSync } from 'node:fs';

import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';

/** Each stored file's content is its own name. */
export function loadFormatFixture(version: number) {
  const directory = `test/fixtures/format-version-${version}`;

  function createFixtureDisk() {
    const { values, fileNames } = JSON.parse(readFileSync(`${directory}/storage.json`));
    const files = fileNames.map((name) => [name, new TextEncoder().encode(name)]);
    return createDisk(new Map(Object.entries(values)), new Map(files));
  }

  async function launchFromBackup() {
    const app = await launch(createDisk());
    await app.restoreBackup(readFileSync(`${directory}/backup.zip`));
    return app;
  }

  return {
    createFixtureDisk,
    launchFromStorage: () => launch(createFixtureDisk()),
    launchFromBackup,
  };
}
