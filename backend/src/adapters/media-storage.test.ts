import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { startSeaweedFs } from '@reencuentro/dev/testing/seaweedfs';
import { expect, onTestFinished, test } from 'vitest';

import { createDirectoryStorage } from './media-storage';
import { createS3Storage } from './s3-storage';

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'reencuentro-storage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function expectStorageContract(storage) {
  const contents = randomBytes(6 * 1024 * 1024);
  const filePath = join(await createTemporaryDirectory(), 'file');
  await writeFile(filePath, contents);
  const readObject = async (range) => buffer(await storage.readObject('key.full', range));

  await storage.writeObject('key.full', filePath);
  expect((await readObject()).equals(contents)).toBe(true);
  expect(await readObject({ start: 10, end: 19 })).toEqual(contents.subarray(10, 20));

  await storage.deleteObject('key.full');
  await storage.deleteObject('key.full');
  await expect(storage.readObject('key.full')).rejects.toThrow();
}

test('a directory meets the MediaStorage contract', async () => {
  await expectStorageContract(await createDirectoryStorage(await createTemporaryDirectory()));
});

test.runIf(process.env.SEAWEEDFS_PATH)(
  'an S3-compatible server meets the MediaStorage contract',
  { timeout: 180_000 },
  async () => {
    const { settings, stop } = await startSeaweedFs(
      process.env.SEAWEEDFS_PATH,
      await createTemporaryDirectory(),
    );
    onTestFinished(stop);
    await expectStorageContract(createS3Storage(settings));
  },
);
