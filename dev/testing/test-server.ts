import type { Database } from '@reencuentro/backend/adapters/database/connection';
import { createLogger } from '@reencuentro/backend/adapters/logger';
import type { MailMessage } from '@reencuentro/backend/adapters/mailer';
import { type Environment, loadConfig } from '@reencuentro/backend/config';
import type { AppContext } from '@reencuentro/backend/context';
import { createDependencies } from '@reencuentro/backend/dependencies';
import { createServer, type ServerOptions } from '@reencuentro/backend/server';
import { sql } from 'kysely';

import { ApiClient } from './api-client';
import { createInfrastructure, type Infrastructure } from './infrastructure';
import { waitUntil } from './wait-until';
import { FakeClock } from '../fakes/fake-clock';

export interface TestServer extends Infrastructure {
  url: string;
  context: AppContext;
  database: Database;
  clock: FakeClock;
  logLines: string[];
  anonymous: ApiClient;
}

export interface TestServerOptions extends ServerOptions {
  settings?: Environment;
}

/** Starts the real server in this process, on its own infrastructure and port. */
export async function createTestServer({
  settings,
  ...serverOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const infrastructure = await createInfrastructure();
  const config = loadConfig({
    ...infrastructure.settings,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    ...settings,
  });
  const clock = new FakeClock();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await createServer(
    { ...(await createDependencies(config)), clock, logger },
    serverOptions,
  );
  const url = await server.start();
  // The port is known only after listening.
  config.PUBLIC_URL = url;

  return {
    ...infrastructure,
    url,
    context: server.context,
    database: server.context.database,
    clock,
    logLines,
    anonymous: new ApiClient(url),
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      await infrastructure.stop();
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
  { smtp }: Infrastructure,
  email: string,
  subjectPattern: RegExp,
): Promise<MailMessage> {
  const message = await waitUntil(() =>
    smtp.messages.find(({ to, subject }) => to === email && subjectPattern.test(subject)),
  );
  smtp.messages.splice(smtp.messages.indexOf(message), 1);
  return message;
}

export async function receiveEmailCode(server: Infrastructure, email: string): Promise<string> {
  const { text } = await receiveMail(server, email, /^Código/);
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error(`the message to ${email} holds no code: ${text}`);
  return code;
}
