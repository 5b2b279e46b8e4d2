import { createApplicant } from '@reencuentro/dev/testing/accounts';

import { getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 3: the server refuses the posts query of a pending user', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/403/);
  const applicant = await createApplicant(server);
  const page = await openApp(applicant, '/more');
  await expect(getText(page, 'Solicitud en revisión')).toBeVisible();

  const response = await page.evaluate(async (token) => {
    const result = await fetch('/api/posts', { headers: { authorization: `Bearer ${token}` } });
    return { status: result.status, body: await result.json() };
  }, applicant.token);
  expect(response).toMatchObject({ status: 403, body: { status: 'pending' } });
});
