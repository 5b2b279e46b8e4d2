import type { Page } from '@playwright/test';

/**
 * Enlarges the page's text as a phone's font setting does, with the limits of the app's `Text`.
 * A browser always reports a `fontScale` of 1, so the layouts that read it do not change.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((scale) => {
    const maxScalesByFontSize: Record<string, number> = {
      '32px': 1.3,
      '26px': 1.3,
      '24px': 1.5,
      '20px': 1.6,
      '17px': 1.3,
      '11px': 1.2,
    };
    // Icons and avatars' initials are hidden from screen readers, and keep their size.
    const selector = ':is([dir=auto], input, textarea):not([aria-hidden], [aria-hidden] *)';
    const elements = document.querySelectorAll<HTMLElement>(`${selector}, ${selector} *`);
    const measurements = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const factor = Math.min(scale, maxScalesByFontSize[fontSize] ?? scale);
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, scale);
}
