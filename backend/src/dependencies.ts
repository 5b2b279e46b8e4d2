import { systemClock } from '#adapters/clock';
import { createLogger } from '#adapters/logger';
import { createSmtpMailer } from '#adapters/mailer';
import { createDirectoryStorage, type MediaStorage } from '#adapters/media-storage';
import { createGorushSender } from '#adapters/push-sender';
import type { Config } from '#config';
import type { Dependencies } from '#context';

async function createMediaStorage(settings: Config['storage']): Promise<MediaStorage> {
  if ('MEDIA_DIRECTORY' in settings) return createDirectoryStorage(settings.MEDIA_DIRECTORY);
  // The S3 client is large, so it loads only where it is used.
  return (await import('#adapters/s3-storage')).createS3Storage(settings);
}

/** The real adapters that `config` describes. */
export async function createDependencies(config: Config): Promise<Dependencies> {
  return {
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    mediaStorage: await createMediaStorage(config.storage),
    pushSender: createGorushSender(config),
  };
}
