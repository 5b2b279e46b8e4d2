import { type Credential, credentialEndpoints } from '@reencuentro/contracts/credentials';
import axios from 'axios';

import { callApi, REQUEST_TIMEOUT_MS } from '@/api/client';

import { createQueryKey, useCacheStore } from './cache';

export interface StoredCredential extends Credential {
  /** The photo itself, since `photoUrl` expires and cannot be loaded offline. */
  photoDataUri?: string;
}

export const credentialQueryKey = createQueryKey(credentialEndpoints.getCredential);

async function downloadAsDataUri(url: string): Promise<string> {
  const { data } = await axios.get<Blob>(url, {
    responseType: 'blob',
    timeout: REQUEST_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}

/** Fetches the credential, and its photo unless that is cached. A failed photo is retried next time. */
export async function fetchCredential(): Promise<StoredCredential> {
  const credential = await callApi(credentialEndpoints.getCredential);
  if (!credential.photoUrl) return credential;
  const cached = useCacheStore.getState().queries[credentialQueryKey]?.result?.value as
    StoredCredential | undefined;
  const photoDataUri =
    (cached?.photoKey === credential.photoKey && cached.photoDataUri) ||
    (await downloadAsDataUri(`${credential.photoUrl}&size=thumbnail`).catch(() => undefined));
  return { ...credential, photoDataUri };
}
