import { execSync } from 'node:child_process';

import { ORIGINS, TEST_BUILD, TEST_TILE_KEY } from './hosts';

execSync(`npm run export -- --platform web --output-dir ${TEST_BUILD} && workbox generateSW`, {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    WEB_OUTPUT: TEST_BUILD,
    API_URL: ORIGINS.api,
    GOOGLE_TILES_URL: ORIGINS.tiles,
    GOOGLE_TILES_KEY_WEB: TEST_TILE_KEY,
  },
});
