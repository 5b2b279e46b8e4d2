import type { BrowserContextOptions } from '@playwright/test';
import type { ApiClient } from '@reencuentro/dev/testing/api-client';

/** The browser storage that the app has after `account` signed in. */
export async function createStorageState(
  account: ApiClient,
): Promise<BrowserContextOptions['storageState']> {
  const stores: Record<string, unknown> = {
    tokens: { token: account.token },
    session: { user: (await account.call('GET', '/me')) as unknown },
    settings: { school: (await account.call('GET', '/school')) as unknown },
  };
  const localStorage = Object.entries(stores).map(([name, state]) => ({
    name,
    value: JSON.stringify({ state, version: 0 }),
  }));
  return { cookies: [], origins: [{ origin: account.serverUrl, localStorage }] };
}
