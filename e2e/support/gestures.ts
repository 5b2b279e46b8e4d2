// Real touch input through the DevTools protocol, which the page cannot tell from fingers.
import type { Page } from '@playwright/test';

const STEP_COUNT = 12;

async function performTouch(page: Page, getOffsets: (progress: number) => number[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getOffsets(step / STEP_COUNT).map((offset, id) => ({
        id,
        x: width / 2 + offset,
        y: height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Moves two fingers, around the centre of the screen, from one distance apart to another. */
export function pinchScreen(page: Page, startDistance: number, endDistance: number): Promise<void> {
  return performTouch(page, (progress) => {
    const radius = (startDistance + (endDistance - startDistance) * progress) / 2;
    return [-radius, radius];
  });
}

export function swipeLeft(page: Page): Promise<void> {
  return performTouch(page, (progress) => [160 - 320 * progress]);
}
