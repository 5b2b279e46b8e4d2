import { z } from 'zod';

export interface ContactLink {
  kind: 'email' | 'phone' | 'web';
  url: string;
}

const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)[\p{L}\p{N}][\p{L}\p{N}.-]*(:\d+)?([/?#]\S*)?$/iu;
// The whole text, or an international number at its end.
const PHONE_PATTERN = /(^[\d(]|\+\d)[\d ().-]+\d$/;
const PHONE_DIGITS_PATTERN = /^\+?\d{7,15}$/;
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:\S/i;

/** The `mailto:`, `tel:` or `http(s):` link of a contact; other text has none. */
export function findContactLink(contact: string): ContactLink | undefined {
  if (WEB_ADDRESS_PATTERN.test(contact)) {
    // Android matches schemes case-sensitively.
    const url = contact.replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://');
    return { kind: 'web', url };
  }
  const address = contact.replace(/^(mailto|tel):/i, '');
  if (z.regexes.email.test(address)) return { kind: 'email', url: `mailto:${address}` };
  const digits = PHONE_PATTERN.exec(address)?.[0].replace(/[^\d+]/g, '') ?? '';
  return PHONE_DIGITS_PATTERN.test(digits) ? { kind: 'phone', url: `tel:${digits}` } : undefined;
}

/** Plain instructions are a valid contact; a URL that the app would not open is not. */
export function isValidContact(contact: string): boolean {
  return !SCHEME_PATTERN.test(contact) || findContactLink(contact) !== undefined;
}
