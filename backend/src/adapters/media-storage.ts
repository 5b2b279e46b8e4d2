import { createReadStream, createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { StartupError } from '#startup';

/** Inclusive at both ends, as in HTTP. */
interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStorage {
  /** Stores a copy of the local file, durably. */
  writeObject(name: string, filePath: string): Promise<void>;
  /** Rejects, instead of returning a failing stream, when the object cannot be opened. */
  readObject(name: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the object does not exist. */
  deleteObject(name: string): Promise<void>;
}

export async function createDirectoryStorage(mediaDirectory: string): Promise<MediaStorage> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch {
    throw new StartupError(`MEDIA_DIRECTORY ${mediaDirectory} is not a writable directory.`);
  }
  // Names start with a random UUID, so the prefix spreads them over 256 subdirectories.
  const getObjectPath = (name: string) => join(mediaDirectory, name.slice(0, 2), name);
  return {
    async writeObject(name, filePath) {
      const objectPath = getObjectPath(name);
      await mkdir(dirname(objectPath), { recursive: true });
      await pipeline(createReadStream(filePath), createWriteStream(objectPath, { flush: true }));
    },
    readObject: async (name, range) => (await open(getObjectPath(name))).createReadStream(range),
    deleteObject: (name) => rm(getObjectPath(name), { force: true }),
  };
}
