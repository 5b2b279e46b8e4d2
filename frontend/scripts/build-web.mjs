// Exports the web app and stores a Brotli and a gzip copy beside each text file.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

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

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_PATTERN.test(fileName))
    .map((fileName) => compressFile(join(OUTPUT_DIRECTORY, fileName))),
);
