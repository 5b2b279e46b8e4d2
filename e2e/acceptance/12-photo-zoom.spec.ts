import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createTestAlbum } from '@reencuentro/dev/testing/albums';

import { getButton, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { pinchScreen, swipeLeft } from '../support/gestures';
import { getPhoto } from '../support/photos';

test("check 12: an album's photo zooms with a pinch and swipes to the next", async ({
  server,
  openApp,
}) => {
  await createTestAlbum(await createAdministrator(server), 3);
  const page = await openApp(await createApprovedMember(server), '/albums');
  await getButton(page, /Reencuentro de 2005/).click();
  await getButton(page, /^Foto 1 /).click();
  const photo = getPhoto(page, 'Recuerdo 1');
  const getPhotoWidth = async () => Math.round((await photo.boundingBox())?.width ?? 0);
  await expect.poll(getPhotoWidth).toBe(390);
  const widthsByFrame = await photo.evaluateHandle((image) => {
    const widths = [];
    (function recordWidth() {
      widths.push(Math.round(image.getBoundingClientRect().width));
      requestAnimationFrame(recordWidth);
    })();
    return widths;
  });

  await pinchScreen(page, 80, 300);
  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * 390);
  // The photo follows the fingers through intermediate sizes instead of jumping.
  const widths = await widthsByFrame.jsonValue();
  expect(new Set(widths).size).toBeGreaterThan(4);
  expect(widths).toEqual(widths.toSorted((left, right) => left - right));

  await pinchScreen(page, 340, 40);
  await expect.poll(getPhotoWidth).toBe(390);
  await swipeLeft(page);
  await expect(getText(page, '2 de 3')).toBeVisible();
  await expect(getPhoto(page, 'Recuerdo 2')).toBeInViewport({ ratio: 0.9 });
  await expect(getText(page, 'Recuerdo 2')).toBeVisible();
});
