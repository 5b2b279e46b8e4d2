import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { createS3Client } from '@reencuentro/backend/adapters/s3-storage';
import type { S3Settings } from '@reencuentro/backend/config';

import { findFreePort } from './network';
import { waitUntil } from './wait-until';

const STARTUP_TIMEOUT_MS = 120_000;

/** Starts SeaweedFS on loopback, with one bucket and generated credentials. */
export async function startSeaweedFs(executablePath: string, dataDirectory: string) {
  const portFlags: Record<string, number> = {};
  for (const service of ['master', 'volume', 'filer', 's3']) {
    portFlags[`${service}.port`] = await findFreePort();
    portFlags[`${service}.port.grpc`] = await findFreePort();
  }
  const settings: S3Settings = {
    S3_ENDPOINT: `http://127.0.0.1:${portFlags['s3.port']}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: randomBytes(16).toString('hex'),
  };
  const configPath = join(dataDirectory, 's3.json');
  const credentials = [
    { accessKey: settings.S3_ACCESS_KEY_ID, secretKey: settings.S3_SECRET_ACCESS_KEY },
  ];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const flags = {
    dir: dataDirectory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    s3: true,
    's3.config': configPath,
    's3.port.iceberg': 0,
    ...portFlags,
  };
  const child = spawn(
    executablePath,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    {
      cwd: dataDirectory,
      stdio: 'ignore',
    },
  );
  const exit = once(child, 'exit');
  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
  }

  const client = createS3Client(settings);
  try {
    await waitUntil(
      () => client.send(new CreateBucketCommand({ Bucket: settings.S3_BUCKET })).catch(() => false),
      STARTUP_TIMEOUT_MS,
    );
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { settings, stop: stopServer };
}
