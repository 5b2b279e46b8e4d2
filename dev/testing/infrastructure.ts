import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startPushGateway } from './push-gateway';
import { startSmtpServer } from './smtp-server';
import { createTemporaryDatabase, dropDatabase } from '../backend/databases';
import { schoolSettings } from '../backend/settings';

export type Infrastructure = Awaited<ReturnType<typeof createInfrastructure>>;

/** An empty database, a media directory, an SMTP server, a push gateway and the settings that name them. */
export async function createInfrastructure() {
  const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const [mediaDirectory, smtp, pushGateway] = await Promise.all([
    mkdtemp(join(tmpdir(), 'reencuentro-media-')),
    startSmtpServer(),
    startPushGateway(),
  ]);
  return {
    mediaDirectory,
    smtp,
    pushGateway,
    settings: {
      ...schoolSettings,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtp.url,
      PUSH_GATEWAY_URL: pushGateway.url,
      SIGNING_SECRET: randomBytes(32).toString('hex'),
    },
    async stop() {
      await Promise.all([
        smtp.stop(),
        pushGateway.stop(),
        dropDatabase(databaseUrl),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
