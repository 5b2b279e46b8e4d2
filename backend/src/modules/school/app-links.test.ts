import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

test("the association files name the school's app and leave server pages to the browser", async ({
  startServer,
}) => {
  const fingerprint = Array(32).fill('ab').join(':');
  const { url } = await startServer({
    settings: {
      APP_IDENTIFIER: 'cl.losalamos.app',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERTIFICATE_SHA256: fingerprint,
    },
  });
  const readFile = async (name) => (await fetch(`${url}/.well-known/${name}`)).json();

  const [{ appIDs, components }] = (await readFile('apple-app-site-association')).applinks.details;
  expect(appIDs).toEqual(['ABCDE12345.cl.losalamos.app']);
  expect(components).toContainEqual({ '/': '/verify*', exclude: true });
  expect(components.at(-1)).toEqual({ '/': '*' });
  expect(await readFile('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'cl.losalamos.app',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});
