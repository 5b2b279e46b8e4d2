import { serverPaths } from '@reencuentro/contracts/links';
import { secondsInHour } from 'date-fns/constants';

import { areSignaturesEqual, computeSignature } from '#adapters/signing';
import type { AppContext } from '#context';
import { ApiError } from '#http/api-error';

export type SigningContext = Pick<AppContext, 'config' | 'clock'> & { viewer: { id: string } };

/**
 * An absolute URL for `key`, bound to the viewer. It lasts between one and two hours and stays the
 * same within a clock hour, so that browsers can reuse their copy.
 */
export function signMediaUrl({ config, clock, viewer }: SigningContext, key: string): string {
  const expires = (Math.floor(clock.now().getTime() / 1000 / secondsInHour) + 2) * secondsInHour;
  const signature = computeSignature(config.SIGNING_SECRET, 'media', key, viewer.id, expires);
  return `${config.PUBLIC_URL}${serverPaths.api}/media/${key}?viewer=${viewer.id}&expires=${expires}&signature=${signature}`;
}

export interface UrlSignature {
  viewer: string;
  expires: string;
  signature: string;
}

export function assertValidSignature(
  { config, clock }: AppContext,
  key: string,
  { viewer, expires, signature }: UrlSignature,
): void {
  const expectedSignature = computeSignature(config.SIGNING_SECRET, 'media', key, viewer, expires);
  if (
    !areSignaturesEqual(expectedSignature, signature) ||
    Number(expires) * 1000 <= clock.now().getTime()
  ) {
    throw new ApiError('forbidden', 'signature is invalid or has expired');
  }
}
