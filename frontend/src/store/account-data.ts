import { accountDataEndpoints } from '@reencuentro/contracts/account-data';
import type { Login } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { downloadFile } from '@/api/files';

import { discardUserDrafts } from './drafts';
import { clearSession, useSessionStore } from './session';

export function downloadOwnData(): Promise<void> {
  return downloadFile(accountDataEndpoints.exportOwnData, {}, 'mis-datos-reencuentro.json');
}

export async function deleteAccount(login: Login): Promise<void> {
  const { user } = useSessionStore.getState();
  await callApi(accountDataEndpoints.deleteAccount, { body: login });
  if (!user) return;
  discardUserDrafts(user.id);
  clearSession();
}
