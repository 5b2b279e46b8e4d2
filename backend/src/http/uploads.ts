import { createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { ErrorCode } from '@reencuentro/contracts/errors';
import { BYTES_PER_MEGABYTE } from '@reencuentro/contracts/media';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import { ApiError, createFieldError } from './api-error';

const DIRECTORY_PREFIX = 'reencuentro-upload-';
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface Upload {
  filePath: string;
  byteCount: number;
  /** A temporary directory, deleted with the upload, for files derived from it. */
  workingDirectory: string;
}

/** Streams the multipart `file` of an `isUpload` endpoint to disk for the duration of `processUpload`. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  limit: { maxMegabytes: number; errorCode: ErrorCode },
  processUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const maxBytes = limit.maxMegabytes * BYTES_PER_MEGABYTE;
  const sizeError = new ApiError(limit.errorCode, `file must be at most ${limit.maxMegabytes} MB`);
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES)
    throw sizeError;

  const workingDirectory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    const filePath = join(workingDirectory, 'upload');
    if (await saveFilePart(request, filePath, maxBytes)) throw sizeError;
    return await processUpload({
      filePath,
      workingDirectory,
      byteCount: (await stat(filePath)).size,
    });
  } finally {
    await rm(workingDirectory, { recursive: true, force: true });
  }
}

/** Returns whether the file was truncated at `maxBytes`. */
async function saveFilePart(
  request: FastifyRequest,
  filePath: string,
  maxBytes: number,
): Promise<boolean> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false });
    if (!part) throw new Error('no file part');
    await pipeline(part.file, createWriteStream(filePath));
    return part.file.truncated;
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    // A failed system call is this server's disk; anything else is a malformed or aborted request.
    if (syscall)
      throw new ApiError('service_unavailable', 'temporary storage is unavailable', {
        cause: error,
      });
    throw createFieldError(
      'invalid_input',
      'file',
      `must be a complete multipart part: ${message}`,
    );
  }
}

/** Removes the temporary files of uploads that a killed process left behind. */
export async function deleteAbandonedUploads(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(DIRECTORY_PREFIX)) continue;
    const directory = join(tmpdir(), name);
    const stats = await stat(directory).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > millisecondsInDay)
      await rm(directory, { recursive: true, force: true });
  }
}
