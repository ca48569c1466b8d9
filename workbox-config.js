const output = process.env.WEB_OUTPUT ?? 'dist/web';

// Lets the built web app open offline. It keeps the app's own files only: no tiles, no API replies.
module.exports = {
  globDirectory: output,
  swDest: `${output}/sw.js`,
  globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.{png,ttf,wasm}'],
  // pdf.js and the map are kept once they have been used, so that the first visit stays small.
  // pdf.js's image decoders are kept from the start, because only some PDFs load them.
  globIgnores: [
    '**/{inPageCaller,planWorker,structureWorker,maplibre-gl}-*',
    '**/pdfjs-dist/standard_fonts/**',
  ],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // Online, the page itself always comes from the network, so a release shows at the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname === '/',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    },
    {
      urlPattern: ({ sameOrigin, url }) =>
        sameOrigin && /^\/(_expo|assets|vendor)\//.test(url.pathname),
      handler: 'NetworkFirst',
      options: { cacheName: 'on-demand', expiration: { maxEntries: 100 } },
    },
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
};
