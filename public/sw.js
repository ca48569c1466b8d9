// The build replaces this file (see workbox-config.js). Under the dev server nothing is cached.
