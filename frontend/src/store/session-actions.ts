import { accountEndpoints, type Session } from '@reencuentro/contracts/accounts';
import { schoolEndpoints } from '@reencuentro/contracts/school';

import { callApi } from '@/api/client';
import { hasErrorCode } from '@/api/request-error';

import { clearCache } from './cache';
import { discardUserDrafts } from './drafts';
import {
  clearSession,
  getSessionToken,
  updateCurrentUser,
  useSessionStore,
  useTokenStore,
} from './session';
import { useSettingsStore } from './settings';

export async function refreshSchool(): Promise<void> {
  useSettingsStore.setState({ school: await callApi(schoolEndpoints.getSchool) });
}

export async function refreshCurrentUser(): Promise<void> {
  if (getSessionToken()) updateCurrentUser(await callApi(accountEndpoints.getMe));
}

/** Starts the session that `requestSession`, a sign-in or a registration, returns. */
export async function startSession(requestSession: () => Promise<Session>): Promise<void> {
  if (!useSettingsStore.getState().school) await refreshSchool();
  const { token, user } = await requestSession();
  // A write of the previous session may have stored its response after the sign-out.
  clearCache();
  useTokenStore.setState({ token });
  useSessionStore.setState({ user });
  void endRevokedSessions();
}

/** Ends on the server the sessions that were signed out here, which also drops their push tokens. */
export async function endRevokedSessions(): Promise<void> {
  for (const token of useTokenStore.getState().revokedTokens) {
    try {
      await callApi(accountEndpoints.logout, {}, { token });
    } catch (error) {
      const isAlreadyEnded =
        hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'account_not_approved');
      if (!isAlreadyEnded) return;
    }
    useTokenStore.setState(({ revokedTokens }) => ({
      revokedTokens: revokedTokens.filter((revokedToken) => revokedToken !== token),
    }));
  }
}

/** Takes effect at once, also offline; the server is told as soon as it can be reached. */
export function signOut(): void {
  const { token, revokedTokens } = useTokenStore.getState();
  if (token) useTokenStore.setState({ token: undefined, revokedTokens: [...revokedTokens, token] });
  const { user } = useSessionStore.getState();
  if (user) discardUserDrafts(user.id);
  clearSession();
  void endRevokedSessions();
}
