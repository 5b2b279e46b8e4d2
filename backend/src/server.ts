import cors from '@fastify/cors';
import { serverPaths } from '@reencuentro/contracts/links';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import { createDatabase, createPool } from '#adapters/database/connection';
import { migrateDatabase } from '#adapters/database/migrate';
import { registerJobNames } from '#adapters/job-queue';
import { startJobWorker } from '#adapters/job-worker';
import type { AppContext, Dependencies } from '#context';
import { registerApi } from '#http/api';
import { handleError } from '#http/error-handler';
import { registerOpenApi } from '#http/openapi';
import { RateLimiter } from '#http/rate-limits';
import { closeConnectionsOnShutdown } from '#http/shutdown';
import { registerSecurityHeaders, registerWebApp } from '#http/web-app';
import { auditRoute } from '#modules/audit-log/recording';
import { serverModules } from '#modules/index';
import { StartupError } from '#startup';

// Frees the files of an upload or a download whose phone has lost its signal.
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;
const MAX_JSON_BYTES = 256 * 1024;

export interface ServerOptions {
  /** The web build to serve. */
  webDirectory?: string;
  /** Origins of a web app that is served elsewhere. */
  corsOrigins?: string[];
}

export interface Server {
  app: FastifyInstance;
  context: AppContext;
  /** Listens and starts the job worker; returns the address. */
  start(): Promise<string>;
  /** Finishes the running requests and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

async function createApp(context: AppContext, { webDirectory, corsOrigins }: ServerOptions) {
  const { config } = context;
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    // Fastify's own request log holds the URL, which may carry a signature or a credential code.
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line, which is not worth a child logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUST_PROXY,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  closeConnectionsOnShutdown(app);
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info(
      { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
      'request',
    );
    done();
  });
  if (corsOrigins) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await registerOpenApi(app, config.PUBLIC_URL);

  const routes = serverModules.flatMap((serverModule) => serverModule.routes).map(auditRoute);
  app.register(async (api) => registerApi(api, context, routes), { prefix: serverPaths.api });
  app.register(async (site) => {
    await registerSecurityHeaders(site);
    for (const { registerPages } of serverModules) {
      if (registerPages) site.register(async (scope) => registerPages(scope, context));
    }
    if (webDirectory) await registerWebApp(site, webDirectory);
  });
  return { app };
}

/** Migrates the database and assembles the API, the pages and the job worker. */
export async function createServer(
  dependencies: Dependencies,
  options: ServerOptions = {},
): Promise<Server> {
  const { config, logger } = dependencies;
  await migrateDatabase(config.DATABASE_URL, logger);
  const pool = createPool(config.DATABASE_URL, logger);
  const context: AppContext = {
    ...dependencies,
    database: createDatabase(pool),
    rateLimiter: new RateLimiter(pool, config.SIGNING_SECRET),
  };
  const jobs = serverModules.flatMap(({ jobs = [] }) => jobs);
  await registerJobNames(context, jobs);
  const { app } = await createApp(context, options);
  let stopJobWorker: (() => Promise<void>) | undefined;

  return {
    app,
    context,
    async start() {
      await app.ready();
      const address = await app
        .listen({ host: config.HOST, port: config.PORT })
        .catch((error: NodeJS.ErrnoException) => {
          throw new StartupError(
            `Cannot listen on ${config.HOST}:${config.PORT} (${error.code}). Set PORT to a free port, or check HOST.`,
          );
        });
      stopJobWorker = await startJobWorker(context, jobs);
      return address;
    },
    async stop() {
      await Promise.all([app.close(), stopJobWorker?.()]);
      await pool.end();
    },
  };
}
