import { createHmac, timingSafeEqual } from 'node:crypto';

/** HMAC-SHA-256 of `parts`. The first part names the purpose, so signatures are not interchangeable. */
export function computeSignature(secret: string, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');
}

export function areSignaturesEqual(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}
