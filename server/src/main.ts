import closeWithGrace from 'close-with-grace';
import { existsSync } from 'node:fs';

import { describeError } from './describeError.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

const SHUTDOWN_MS = 20_000;

if (existsSync('.env')) process.loadEnvFile();

try {
  const server = await startServer(readSettings(process.env));
  closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
    if (err) console.error(err.stack);
    await server.close();
  });
} catch (error) {
  console.error(`Ambit's server can't start.\n${describeError(error)}`);
  process.exit(1);
}
