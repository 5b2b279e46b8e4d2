// Captures screens of the production web build over the seed data; every screen without a path.
// npm run screenshots -- --as admin --width 320 --dark --output /tmp/screens / /posts/:post
// `:post` is a parameter of `createSampleData`; `>Label` after a path presses a button or a tab.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';
import { buildPath } from '@reencuentro/contracts/links';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createSampleData } from '@reencuentro/dev/testing/sample-data';
import { type Audience, screenSamples } from '@reencuentro/dev/testing/screen-samples';
import { createTestServer } from '@reencuentro/dev/testing/test-server';

import { getLaunchOptions, phoneContextOptions } from './support/chromium';
import { WEB_DIRECTORY } from './support/fixtures';
import { waitForScreen } from './support/screen-checks';
import { createStorageState } from './support/sessions';
import { deleteContent, lengthenNames } from './support/stress-data';
import { scaleText } from './support/text-scale';

// Lists mount their items in batches, and images fade in.
const SETTLE_DELAY_MS = 700;

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: 'string', default: 'member' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    dark: { type: 'boolean', default: false },
    empty: { type: 'boolean', default: false },
    'long-names': { type: 'boolean', default: false },
    'text-scale': { type: 'string' },
    output: { type: 'string', default: 'e2e/test-results/screens' },
  },
});
const targets =
  paths.length > 0
    ? paths.map((path) => ({ audience: options.as as Audience, path }))
    : screenSamples;
const colorScheme = options.dark ? 'dark' : 'light';

const server = await createTestServer({ webDirectory: WEB_DIRECTORY });
const browser = await chromium.launch(getLaunchOptions());
try {
  const { sessions, params } = await createSampleData(server);
  if (options['long-names']) await lengthenNames(server);
  if (options.empty) await deleteContent(server);

  async function openPage(audience: Audience) {
    const session = sessions[audience];
    const page = await browser.newPage({
      ...phoneContextOptions,
      baseURL: server.url,
      viewport: { width: Number(options.width), height: Number(options.height) },
      colorScheme,
      serviceWorkers: 'block',
      storageState: session && (await createStorageState(new ApiClient(server.url, session.token))),
    });
    page.on('pageerror', (error) => console.error(error));
    return page;
  }

  const pages: Partial<Record<Audience, Page>> = {};
  for (const [index, { audience, path }] of targets.entries()) {
    const page = (pages[audience] ??= await openPage(audience));
    const [pathPattern = '/', ...controlNames] = path.split('>');
    await page.goto(buildPath(pathPattern, params));
    await waitForScreen(page);
    for (const name of controlNames) {
      await page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first().click();
    }
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (options['text-scale']) await scaleText(page, Number(options['text-scale']));
    const fileName = `${String(index).padStart(2, '0')}-${audience}-${options.width}-${colorScheme}.png`;
    await page.screenshot({ path: join(options.output, fileName) });
    console.log(`${join(options.output, fileName)}  ${path}`);
  }
} finally {
  await browser.close();
  await server.stop();
}
