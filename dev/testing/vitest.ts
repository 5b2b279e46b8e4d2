import { test as baseTest } from 'vitest';

import { createTestServer, type TestServer, type TestServerOptions } from './test-server';

/**
 * `server` is shared by the tests of one file, with its clock reset after each.
 * `startServer` gives one test a server of its own, with an empty database.
 */
export const test = baseTest.extend<{
  fileServer: TestServer;
  server: TestServer;
  startServer: (options?: TestServerOptions) => Promise<TestServer>;
}>({
  fileServer: [
    async ({}, provide) => {
      const server = await createTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  async server({ fileServer }, provide) {
    await provide(fileServer);
    fileServer.clock.resetTime();
  },
  async startServer({}, provide) {
    const servers: TestServer[] = [];
    await provide(async (options) => {
      const server = await createTestServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});
