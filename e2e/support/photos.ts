import type { Locator, Page } from '@playwright/test';

/** The stored image, without the placeholder that carries the same label while it loads. */
export function getPhoto(page: Page, label: string): Locator {
  return page.getByRole('img', { name: label, exact: true }).and(page.locator('[src^="http"]'));
}
