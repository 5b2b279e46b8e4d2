import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Waits until the open screen has its code and its data. */
export async function waitForScreen(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Cargando' }).first().waitFor({ state: 'hidden' });
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  // The legacy mode analyses in place instead of in a second page; the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(descriptions, page.url()).toEqual([]);
}

/** Screens clip their content, so the document's scroll width would not reveal an overflow. */
export async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const overflowingTexts = await page.evaluate(() => {
    function isInHorizontalScroller({ parentElement }: Element): boolean {
      if (!parentElement) return false;
      return (
        getComputedStyle(parentElement).overflowX === 'auto' ||
        isInHorizontalScroller(parentElement)
      );
    }
    return [...document.querySelectorAll('[dir=auto], a, button, input, textarea, h1, h2, p, li')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 && (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)
        );
      })
      .concat(document.documentElement.scrollWidth > innerWidth ? [document.body] : [])
      .map((element) => element.ariaLabel ?? element.textContent);
  });
  expect.soft(overflowingTexts, page.url()).toEqual([]);
}
