// Captures screens of the production web build over the seed data.
// npm run screenshots -- --as admin --width 320 --dark --output /tmp/screens / '/posts/{/posts}'
// `{/list}` stands for the id of that API list's first item; `>Label` presses a button or a tab.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import { seedDatabase } from '@reencuentro/dev/seed/index';
import { TEST_PASSWORD, testLogins } from '@reencuentro/dev/seed/logins';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createTestServer } from '@reencuentro/dev/testing/test-server';

import { findChromium, phoneContextOptions } from './support/chromium';
import { WEB_DIRECTORY } from './support/fixtures';
import { createStorageState } from './support/sessions';

const SETTLE_DELAY_MS = 700;

const { values: options, positionals: targets } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: 'string', default: 'member' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    dark: { type: 'boolean', default: false },
    output: { type: 'string', default: 'e2e/test-results/screens' },
  },
});

const server = await createTestServer({ webDirectory: WEB_DIRECTORY });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await seedDatabase(server.context);
  const email = (testLogins as Partial<Record<string, string>>)[options.as];
  const session =
    email &&
    (await server.anonymous.call('POST', '/auth/login', { email, password: TEST_PASSWORD }));
  const client = new ApiClient(server.url, session?.token);
  const page = await browser.newPage({
    ...phoneContextOptions,
    baseURL: server.url,
    viewport: { width: Number(options.width), height: Number(options.height) },
    colorScheme: options.dark ? 'dark' : 'light',
    storageState: session ? await createStorageState(client) : undefined,
  });
  page.on('pageerror', (error) => console.error(error));

  for (const [index, target] of targets.entries()) {
    const [pathPattern = '/', ...controlNames] = target.split('>');
    const [placeholder, listPath] = /\{(.+)\}/.exec(pathPattern) ?? [];
    const list = listPath && (await client.call('GET', listPath));
    await page.goto(
      placeholder ? pathPattern.replace(placeholder, list.items[0].id) : pathPattern,
      { waitUntil: 'networkidle' },
    );
    for (const name of controlNames) {
      await page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first().click();
    }
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const path = join(
      options.output,
      `${options.as}-${options.width}-${options.dark ? 'dark' : 'light'}-${index}.png`,
    );
    await page.screenshot({ path });
    console.log(`${path}  ${target}`);
  }
} finally {
  await browser.close();
  await server.stop();
}
