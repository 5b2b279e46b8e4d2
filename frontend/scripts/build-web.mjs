// Exports the web app, adds its service worker and stores a Brotli and a gzip copy beside each text file.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { serverPaths } from '@reencuentro/contracts/links';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_PATTERN = /\.(js|css|html|json|ttf|wasm|ico)$/;
const compressors = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(filePath) {
  const contents = await readFile(filePath);
  for (const [extension, compress] of Object.entries(compressors)) {
    await writeFile(`${filePath}.${extension}`, await compress(contents));
  }
}

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [expoCli, 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

// The service worker caches the app shell only, so that the web app starts offline.
await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The default ignores node_modules, which is part of the path of the exported fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: Object.values(serverPaths).map(
    (path) => new RegExp(`^${path}([/?]|$)`),
  ),
  swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // An update waits until the app's tabs close, so an open tab keeps the chunks of its own version.
  clientsClaim: true,
});

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_PATTERN.test(fileName))
    .map((fileName) => compressFile(join(OUTPUT_DIRECTORY, fileName))),
);
