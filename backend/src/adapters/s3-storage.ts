import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { S3Settings } from '#config';

import type { MediaStorage } from './media-storage';

const CONNECTION_TIMEOUT_MS = 5000;
const REQUEST_TIMEOUT_MS = 50_000;

export function createS3Client(settings: S3Settings): S3Client {
  // With every one of these explicit, the SDK contacts no host but the endpoint.
  return new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible servers lack the SDK's newer checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      // Each paused video holds a connection, so the default of 50 would stall other downloads.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3Storage(settings: S3Settings): MediaStorage {
  const client = createS3Client(settings);
  const locateObject = (name: string) => ({ Bucket: settings.S3_BUCKET, Key: name });

  return {
    async writeObject(name, filePath) {
      const { size } = await stat(filePath);
      const stream = createReadStream(filePath);
      await client
        .send(new PutObjectCommand({ ...locateObject(name), Body: stream, ContentLength: size }))
        .finally(() => stream.destroy());
    },
    async readObject(name, range) {
      const { Body } = await client.send(
        new GetObjectCommand({
          ...locateObject(name),
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      );
      return Body as Readable;
    },
    async deleteObject(name) {
      await client.send(new DeleteObjectCommand(locateObject(name)));
    },
  };
}
