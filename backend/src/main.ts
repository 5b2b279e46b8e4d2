import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { systemClock } from '#adapters/clock';
import { createLogger } from '#adapters/logger';
import { createSmtpMailer } from '#adapters/mailer';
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
    },
    { webDirectory },
  );
  await server.start();
  handleShutdownSignals(() => server.stop());
});
