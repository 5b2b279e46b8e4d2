import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '@reencuentro/backend/adapters/database/connection';
import { createLogger } from '@reencuentro/backend/adapters/logger';
import { createSmtpMailer, type MailMessage } from '@reencuentro/backend/adapters/mailer';
import { createDirectoryStorage } from '@reencuentro/backend/adapters/media-storage';
import { createGorushSender } from '@reencuentro/backend/adapters/push-sender';
import { type Environment, loadConfig } from '@reencuentro/backend/config';
import type { AppContext } from '@reencuentro/backend/context';
import { createServer, type ServerOptions } from '@reencuentro/backend/server';
import { sql } from 'kysely';

import { createTemporaryDatabase, dropDatabase } from '../backend/databases';
import { schoolSettings } from '../backend/settings';
import { FakeClock } from '../fakes/fake-clock';
import { ApiClient } from './api-client';
import { startPushGateway, type TestPushGateway } from './push-gateway';
import { startSmtpServer, type TestSmtpServer } from './smtp-server';
import { waitUntil } from './wait-until';

export interface TestServer {
  url: string;
  context: AppContext;
  database: Database;
  clock: FakeClock;
  smtp: TestSmtpServer;
  pushGateway: TestPushGateway;
  mediaDirectory: string;
  logLines: string[];
  anonymous: ApiClient;
  stop(): Promise<void>;
}

export interface TestServerOptions extends ServerOptions {
  settings?: Environment;
}

/** Starts the real server with its own database, media directory, SMTP server and push gateway. */
export async function createTestServer({
  settings,
  ...serverOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const [databaseUrl, mediaDirectory, smtp, pushGateway] = await Promise.all([
    createTemporaryDatabase(),
    mkdtemp(join(tmpdir(), 'reencuentro-media-')),
    startSmtpServer(),
    startPushGateway(),
  ]);
  const config = loadConfig({
    ...schoolSettings,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: smtp.url,
    PUSH_GATEWAY_URL: pushGateway.url,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    ...settings,
  });
  const clock = new FakeClock();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await createServer(
    {
      config,
      clock,
      logger,
      mailer: createSmtpMailer(config),
      mediaStorage: await createDirectoryStorage(mediaDirectory),
      pushSender: createGorushSender(config),
    },
    serverOptions,
  );
  const url = await server.start();
  // The port is known only after listening.
  config.PUBLIC_URL = url;

  return {
    url,
    context: server.context,
    database: server.context.database,
    clock,
    smtp,
    pushGateway,
    mediaDirectory,
    logLines,
    anonymous: new ApiClient(url),
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      await Promise.all([
        smtp.stop(),
        pushGateway.stop(),
        dropDatabase(databaseUrl),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

/** Runs every job that is due by the server's clock, and waits until each has finished or failed. */
export async function waitForJobs({ database, clock }: TestServer): Promise<void> {
  await waitUntil(async () => {
    const { rows } = await sql<{ id: number }>`
      select id from graphile_worker.jobs
      where locked_at is not null or (attempts = 0 and run_at <= greatest(now(), ${clock.now()}))
    `.execute(database);
    const jobIds = rows.map(({ id }) => id);
    await sql`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where id = any(${jobIds}) and run_at > now()), run_at => now()
    )`.execute(database);
    return jobIds.length === 0;
  });
}

/** Runs the failed jobs again without waiting for their backoff. */
export async function retryFailedJobs(server: TestServer): Promise<void> {
  await sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where attempts > 0), run_at => now(), attempts => 0
  )`.execute(server.database);
  await waitForJobs(server);
}

/** Waits for the next message to `email` whose subject matches, and removes it from the inbox. */
export async function receiveMail(
  { smtp }: TestServer,
  email: string,
  subjectPattern: RegExp,
): Promise<MailMessage> {
  const message = await waitUntil(() =>
    smtp.messages.find(({ to, subject }) => to === email && subjectPattern.test(subject)),
  );
  smtp.messages.splice(smtp.messages.indexOf(message), 1);
  return message;
}

export async function receiveEmailCode(server: TestServer, email: string): Promise<string> {
  const { text } = await receiveMail(server, email, /^Código/);
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error(`the message to ${email} holds no code: ${text}`);
  return code;
}
