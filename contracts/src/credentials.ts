import { z } from 'zod';

import { timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { serverPaths } from './links';

export const CREDENTIAL_CODE_LIFETIME_MS = 30_000;
/** How long a replaced code still verifies, to allow typing it. */
export const CREDENTIAL_CODE_GRACE_MS = 60_000;
/** Has none of 0, O, Q, 1, I and L, and one of each pair 2/Z, 5/S, 6/G, 8/B and V/U. */
export const CREDENTIAL_CODE_ALPHABET = '23456789ACDEFHJKMNPRTVWXY';
/** Nine characters of 25 hold 41.8 bits. */
export const CREDENTIAL_CODE_LENGTH = 9;

const VERIFICATION_URL_PATTERN = new RegExp(`${serverPaths.verify}/([^/?#]+)`, 'i');

/**
 * A typed code, or the scanned verification URL, as the bare code. Text that is no code passes too:
 * it is reported as not valid, like an expired one.
 */
export const credentialCodeSchema = z
  .string()
  .trim()
  .min(1)
  .max(2000)
  .overwrite((text) =>
    (VERIFICATION_URL_PATTERN.exec(text)?.[1] ?? text).replace(/[^\p{L}\p{N}]/gu, '').toUpperCase(),
  );

export function buildVerificationUrl(publicUrl: string, code: string): string {
  return `${publicUrl}${serverPaths.verify}/${code}`;
}

const holderSchema = z.object({
  name: z.string(),
  gradYear: z.number(),
  memberNumber: z.string(),
  photoUrl: z.string().nullable(),
});
export type CredentialHolder = z.infer<typeof holderSchema>;

const credentialSchema = holderSchema.extend({
  photoKey: z.string().nullable(),
  valid: z.boolean(),
  checkedAt: timestampSchema,
});
export type Credential = z.infer<typeof credentialSchema>;

const liveCodeSchema = z.object({
  code: z.string(),
  expiresAt: timestampSchema,
  /** The time until `expiresAt` by the server's clock, since a phone's clock may be wrong. */
  remainingMs: z.number(),
});
export type LiveCode = z.infer<typeof liveCodeSchema>;

const codeInputSchema = z.object({ code: credentialCodeSchema });

export const credentialEndpoints = {
  getCredential: {
    method: 'GET',
    path: '/me/credential',
    summary: "Get the caller's credential; staff without a class year have none",
    response: credentialSchema,
  },
  getCredentialCode: {
    method: 'GET',
    path: '/me/credential/code',
    summary: "Get the caller's live code, which changes every 30 seconds",
    response: liveCodeSchema,
  },
  verifyCredential: {
    method: 'POST',
    path: '/credentials/verify',
    summary: 'Check a live code; only a valid one reveals its holder',
    access: 'public',
    body: codeInputSchema,
    response: holderSchema.partial().extend({ valid: z.boolean() }),
  },
  getCredentialPhoto: {
    method: 'GET',
    path: '/credentials/:code/photo',
    summary: "Download the holder's photo while the code is valid",
    access: 'public',
    params: codeInputSchema,
    contentType: 'image/jpeg',
  },
} satisfies Endpoints;
