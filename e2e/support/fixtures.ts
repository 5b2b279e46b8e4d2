import { fileURLToPath } from 'node:url';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import type { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createTestServer, type TestServer } from '@reencuentro/dev/testing/test-server';

import { phoneContextOptions } from './chromium';
import { createStorageState } from './sessions';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

interface Fixtures {
  /** The real server with an empty database, serving the production web build. */
  server: TestServer;
  /** Opens `path` on a new device, signed in as `account` or signed out. */
  openApp: (
    account: ApiClient | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Any console error fails the test, unless it matches a pattern that the test pushes here. */
  expectedConsoleErrors: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provide) {
    const server = await createTestServer({ webDirectory: WEB_DIRECTORY });
    await provide(server);
    await server.stop();
  },
  expectedConsoleErrors: ({}, provide) => provide([]),
  async openApp({ browser, server, expectedConsoleErrors }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    const externalUrls: string[] = [];

    await provide(async (account, path = '/', options = {}) => {
      const context = await browser.newContext({
        ...phoneContextOptions,
        baseURL: server.url,
        storageState: account ? await createStorageState(account) : undefined,
        // Precaching the app on every device would slow each test; offline tests allow it.
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          consoleErrors.push(`${message.text()} ${message.location().url}`),
      );
      context.on('weberror', (webError) =>
        consoleErrors.push(`${webError.error().message} ${webError.error().stack}`),
      );
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url)) externalUrls.push(url);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(
      consoleErrors.filter((text) => !expectedConsoleErrors.some((pattern) => pattern.test(text))),
    ).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
