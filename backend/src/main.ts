import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { systemClock } from '#adapters/clock';
import { createLogger } from '#adapters/logger';
import { createSmtpMailer } from '#adapters/mailer';
import { createDirectoryStorage } from '#adapters/media-storage';
import { createGorushSender } from '#adapters/push-sender';
import { loadConfig, readEnvironment } from '#config';
import { createServer } from '#server';
import { handleShutdownSignals, runCommand, StartupError } from '#startup';

await runCommand(async () => {
  const config = loadConfig(readEnvironment());
  const webDirectory = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
  if (!existsSync(webDirectory)) {
    throw new StartupError(`${webDirectory} does not exist. Run "npm run build" first.`);
  }
  const server = await createServer(
    {
      config,
      clock: systemClock,
      logger: createLogger(config.LOG_LEVEL),
      mailer: createSmtpMailer(config),
      mediaStorage: await createDirectoryStorage(config.MEDIA_DIRECTORY),
      pushSender: createGorushSender(config),
    },
    { webDirectory },
  );
  await server.start();
  handleShutdownSignals(() => server.stop());
});
