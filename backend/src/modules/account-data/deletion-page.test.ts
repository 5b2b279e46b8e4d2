import { createAdministrator } from '@reencuentro/dev/testing/accounts';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

test('the deletion page explains each refusal in Spanish', async ({ server }) => {
  const { email, password } = await createAdministrator(server);
  const wrongLogin = new URLSearchParams({ email, password: 'incorrecta' });
  const submissions = [
    [new URLSearchParams({ email: '"><script>', password }), 400, 'Escribe el correo'],
    [new Blob(['<a/>'], { type: 'application/xml' }), 415, 'Escribe el correo'],
    [new URLSearchParams({ email, password }), 409, 'única cuenta de administración'],
    ...Array(10).fill([wrongLogin, 401, `value="${email}"`]),
    [wrongLogin, 429, 'Demasiados intentos'],
  ];

  for (const [body, expectedStatus, expectedText] of submissions) {
    const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
    const page = await response.text();
    expect(response.status).toBe(expectedStatus);
    expect(page).toContain(expectedText);
    for (const text of [password, '<script']) expect(page).not.toContain(text);
  }
});
