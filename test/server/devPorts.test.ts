import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { isServingThisProject } from '../../dev/expoServer';
import { LOOPBACK, reservePort } from '../../dev/part';

const DEFAULT_PORT = 9400;

test("another program on Expo's port is not taken for Expo", async (context) => {
  const server = createServer((_, response) => response.end('packager-status:running'));
  context.after(() => server.close().closeAllConnections());
  await once(server.listen(0, LOOPBACK), 'listening');
  assert.equal(await isServingThisProject(`http://${LOOPBACK}:${server.address().port}`), false);
});

test('a second process does not get a port that is reserved but not yet bound', async () => {
  const port = await reservePort(DEFAULT_PORT);
  const script = `require('./dev/part').reservePort(${DEFAULT_PORT}).then(String).then(console.log)`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script]);
  assert.ok(Number(output) > port);
});
