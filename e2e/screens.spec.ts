import { buildPath, serverPaths } from '@reencuentro/contracts/links';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createSampleData } from '@reencuentro/dev/testing/sample-data';
import { screenSamples } from '@reencuentro/dev/testing/screen-samples';
import { createTestServer } from '@reencuentro/dev/testing/test-server';

import { getText } from './support/actions';
import { expect, test as baseTest, WEB_DIRECTORY } from './support/fixtures';
import {
  expectNoAxeViolations,
  expectNoHorizontalOverflow,
  waitForScreen,
} from './support/screen-checks';
import { lengthenNames } from './support/stress-data';

const WIDTHS = [320, 390, 1280];
const COLOR_SCHEMES = ['light', 'dark'];

// These tests only read, so the tests of a worker share one seeded server.
const test = baseTest.extend({
  sample: [
    async ({}, provide) => {
      const server = await createTestServer({ webDirectory: WEB_DIRECTORY });
      const sampleData = await createSampleData(server);
      await lengthenNames(server);
      await provide({ server, ...sampleData });
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: ({ sample }, provide) => provide(sample.server),
});

/** Checks the page at its own width, and its overflow at the narrowest width too. */
async function checkScreen(page) {
  await waitForScreen(page);
  await expectNoAxeViolations(page);
  await expectNoHorizontalOverflow(page);
  await expect(getText(page, /Algo salió mal|No pudimos|ya no está disponible/)).toHaveCount(0);
  await page.setViewportSize({ width: WIDTHS[0], height: 844 });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
  );
  await expectNoHorizontalOverflow(page);
}

for (const audience of new Set(screenSamples.map(({ audience }) => audience))) {
  // One page for all paths, because a new browser context compiles the app again.
  test(`every screen of the ${audience} is accessible and fits`, async ({
    sample: { server, sessions, params },
    openApp,
  }) => {
    test.slow();
    const account = sessions[audience] && new ApiClient(server.url, sessions[audience].token);
    const page = await openApp(account, 'about:blank');

    for (const [index, sample] of screenSamples.entries()) {
      if (sample.audience !== audience) continue;
      const width = WIDTHS[index % WIDTHS.length];
      const colorScheme = COLOR_SCHEMES[index % COLOR_SCHEMES.length];
      await test.step(`${sample.path} (${width}, ${colorScheme})`, async () => {
        const url = buildPath(sample.path, params);
        await page.setViewportSize({ width, height: 844 });
        await page.emulateMedia({ colorScheme });
        await page.goto(url);
        await checkScreen(page);
        await expect(page).toHaveURL(url);
      });
    }
  });
}

for (const colorScheme of COLOR_SCHEMES) {
  test(`the public pages are accessible and fit (${colorScheme})`, async ({
    sample: { server, sessions },
    openApp,
  }) => {
    const { code } = await new ApiClient(server.url, sessions.member.token).call(
      'GET',
      '/me/credential/code',
    );
    const { verify, terms, privacy, support, deleteAccount } = serverPaths;
    const page = await openApp(null, `${verify}/${code}`, { colorScheme });
    await checkScreen(page);
    for (const path of [verify, terms, privacy, support, deleteAccount]) {
      await page.goto(path);
      await checkScreen(page);
    }
  });
}
