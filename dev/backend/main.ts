import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer as createTcpServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { loadConfig } from '@reencuentro/backend/config';
import { createDependencies } from '@reencuentro/backend/dependencies';
import { createServer } from '@reencuentro/backend/server';
import { handleShutdownSignals, runCommand, StartupError } from '@reencuentro/backend/startup';

import { createDatabaseIfAbsent, getDevDatabaseUrl } from './databases';
import { schoolSettings } from './settings';
import { InMemoryMailer } from '../fakes/in-memory-mailer';
import { seedDatabase } from '../seed/index';
import { TEST_PASSWORD, testLogins } from '../seed/logins';

// LAN_HOST is this computer's address on the local network; it lets a phone reach both servers.
const { PORT = '3000', APP_PORT = '8081', LAN_HOST, LOG_LEVEL = 'warn' } = process.env;
const hostname = LAN_HOST || 'localhost';
const serverUrl = `http://${hostname}:${PORT}`;
const appUrl = `http://${hostname}:${APP_PORT}`;

async function assertPortFree(settingName: string, port: string): Promise<void> {
  const probe = createTcpServer().listen(Number(port));
  await once(probe, 'listening').catch(() => {
    throw new StartupError(`Port ${port} is in use. Set ${settingName} to a free port.`);
  });
  await once(probe.close(), 'close');
}

function startBundler() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', '--port', APP_PORT, LAN_HOST ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      },
    },
  );
}

await runCommand(async () => {
  await assertPortFree('PORT', PORT);
  await assertPortFree('APP_PORT', APP_PORT);
  const config = loadConfig({
    ...schoolSettings,
    DATABASE_URL: getDevDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${PORT}`,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
    HOST: LAN_HOST ? '0.0.0.0' : 'localhost',
    PORT,
    LOG_LEVEL,
  });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const server = await createServer(
    {
      // PUBLIC_URL is set after validation, which allows plain HTTP on loopback only.
      ...(await createDependencies({ ...config, PUBLIC_URL: serverUrl })),
      mailer: new InMemoryMailer(({ to, subject, text }) =>
        console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
      ),
    },
    { corsOrigins: [appUrl, `http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`] },
  );
  await seedDatabase(server.context);
  await server.start();

  const bundler = startBundler();
  const bundlerExit = once(bundler, 'exit');
  handleShutdownSignals(async () => {
    bundler.kill();
    await Promise.all([server.stop(), bundlerExit]);
  });
  console.log(`\nReencuentro\n  App  ${appUrl}\n  API  ${serverUrl}/api\n`);
  console.log(`Test logins (password: ${TEST_PASSWORD})`);
  for (const [role, email] of Object.entries(testLogins))
    console.log(`  ${role.padEnd(10)} ${email}`);

  await bundlerExit;
  process.kill(process.pid, 'SIGTERM');
});
