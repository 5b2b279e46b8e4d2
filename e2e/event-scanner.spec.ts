import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';

import { getButton, getText } from './support/actions';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';

// Chromium reads this file when the camera starts. One JPEG is a valid MJPEG stream.
const CAMERA_FILE = join(tmpdir(), `reencuentro-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: getLaunchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  ),
});
test.afterAll(() => rm(CAMERA_FILE, { force: true }));

test("the scanner asks for the camera, then reads a credential's QR once with the app's own decoder", async ({
  server,
  openApp,
}) => {
  const admin = await createAdministrator(server);
  const event = await createTestEvent(admin);
  const memberPage = await openApp(
    await createRespondent(server, event.id, 'going'),
    '/credential',
  );
  await expect(memberPage.getByRole('img', { name: /QR/ })).toBeVisible();
  await memberPage.screenshot({ path: CAMERA_FILE, type: 'jpeg' });

  const page = await openApp(admin, `/events/${event.id}/check-in`, { permissions: [] });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await getButton(page, 'Escanear QR').click();
  await expect(getText(page, 'Permite el acceso a la cámara')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Reintentar').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    /Ingreso registrado.*Ana Pérez/,
  );
  // The credential stays in view for several more scans.
  await page.waitForTimeout(1500);
  expect(requestedUrls.filter((url) => url.endsWith('/check-ins'))).toHaveLength(1);
  expect(requestedUrls.filter((url) => url.endsWith('.wasm'))).toEqual([
    expect.stringContaining(server.url),
  ]);
});
