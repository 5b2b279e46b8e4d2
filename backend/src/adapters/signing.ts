import { hash, timingSafeEqual } from 'node:crypto';

// 132 bits.
const SIGNATURE_LENGTH = 22;

/**
 * A MAC of `parts`, the first of which names the purpose. SHA-3 admits no length extension, so a
 * secret prefix suffices; an HMAC object for each URL of a feed page costs four times as much.
 */
export function computeSignature(secret: string, ...parts: (string | number)[]): string {
  return hash('sha3-256', `${secret}\n${parts.join('\n')}`, 'base64url').slice(0, SIGNATURE_LENGTH);
}

export function areSignaturesEqual(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}
