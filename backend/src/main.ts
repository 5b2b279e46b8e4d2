import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { loadConfig, readEnvironment } from '#config';
import { createDependencies } from '#dependencies';
import { createServer } from '#server';
import { handleShutdownSignals, runCommand, StartupError } from '#startup';

await runCommand(async () => {
  const config = loadConfig(readEnvironment());
  const webDirectory = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
  if (!existsSync(webDirectory)) {
    throw new StartupError(`${webDirectory} does not exist. Run "npm run build" first.`);
  }
  const server = await createServer(await createDependencies(config), { webDirectory });
  await server.start();
  handleShutdownSignals(() => server.stop());
});
