import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;
// A paused video keeps its download open indefinitely.
export const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Fastify closes only the connections that are idle when shutdown begins. Any other would delay it by
 * the 72 s keep-alive timeout, during which no request is served.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('preClose', async () => {
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    ).unref();
    const shutdownTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    });
  });
}
