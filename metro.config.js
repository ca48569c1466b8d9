const { createHash } = require('node:crypto');
const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, so a changed setting must not reuse cached output.
// A DOM component's cached entry holds a path into the checkout, so neither must another checkout.
const { extra } = getConfig(__dirname, { skipPlugins: true }).exp;
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify([extra, __dirname]))
  .digest('hex');

// pdf.js's image decoders, standard fonts and character maps.
config.resolver.assetExts.push('wasm', 'pfb', 'bcmap');

// Libraries load these by URL, so they are served as they are instead of being bundled.
const SERVED = {
  'maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdf.renderer.mjs': 'pdfjs-dist/legacy/build/pdf.renderer.min.mjs',
};
for (const [name, source] of Object.entries(SERVED)) {
  cpSync(join(__dirname, 'node_modules', source), join(__dirname, 'public/vendor', name), {
    recursive: true,
  });
}

module.exports = config;
