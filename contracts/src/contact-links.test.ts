import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findContactLink, isValidContact } from './contact-links';

test.for([
  ['empleos+ti@andes.example', 'mailto:empleos+ti@andes.example'],
  ['mailto:ana@andes.example', 'mailto:ana@andes.example'],
  ['+56 9 5555 0101', 'tel:+56955550101'],
  ['(+56) 9 5555 0101', 'tel:+56955550101'],
  ['(2) 2555-0101', 'tel:225550101'],
  ['WhatsApp +57 300 555 0101', 'tel:+573005550101'],
  ['HTTPS://andes.example/Empleos?id=3', 'https://andes.example/Empleos?id=3'],
  ['www.viña.example', 'https://www.viña.example'],
  ['Pregunta en caja, local 1204', undefined],
  ['2027', undefined],
])('the contact %j is valid and links to %j', ([contact, expectedUrl]) => {
  expect(isValidContact(contact)).toBe(true);
  expect(findContactLink(contact)?.url).toBe(expectedUrl);
});

test.for([
  'javascript:alert(1)',
  'data:text/html,hola',
  'intent://andes',
  'https://',
  'https://banco.example@otro.example',
])('the contact %j is invalid', (contact) => {
  expect(isValidContact(contact)).toBe(false);
});

test('every link is a bare e-mail address, a phone number or an http(s) URL', () => {
  const fragment = fc.constantFrom(
    'javascript:',
    'https://',
    'www.',
    'mailto:',
    'tel:',
    'ana@andes.example',
    '?bcc=',
    '+56',
    '5555',
    '*#',
    ' ',
    'a',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 4 }), (contact) => {
      const link = findContactLink(contact);
      fc.pre(link !== undefined);
      expect(link.url).toMatch(/^(mailto:[^?:\s]+|tel:\+?\d+|https?:\/\/\S+)$/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
