import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

/** Each expected row is its cells' text: rank, team, PJ, G, E, P, GF, GC and points. */
export async function expectStandings(
  page: Page,
  tableName: string,
  expectedRows: string[],
): Promise<void> {
  const rows = page.getByRole('table', { name: tableName }).getByRole('row');
  await expect
    .poll(async () =>
      (await rows.allInnerTexts()).slice(1).map((text) => text.replace(/\s+/g, ' ')),
    )
    .toEqual(expectedRows);
}

export async function selectScore(
  scope: Page | Locator,
  label: string,
  score: number,
): Promise<void> {
  await scope
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name: String(score) })
    .click();
}
