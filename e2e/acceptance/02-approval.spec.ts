import { createAdministrator, createApplicant } from '@reencuentro/dev/testing/accounts';

import { getButton, getTab, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 2: approval assigns a member number and the next launch opens the wall', async ({
  server,
  openApp,
}) => {
  const applicant = await createApplicant(server);
  const applicantPage = await openApp(applicant);
  await expect(getText(applicantPage, 'Solicitud en revisión')).toBeVisible();
  await applicantPage.goto('about:blank');

  const adminPage = await openApp(await createAdministrator(server), '/admin/approvals');
  await getButton(adminPage, 'Aprobar').click();
  await expect(getText(adminPage, 'No hay solicitudes pendientes')).toBeVisible();

  expect((await applicant.call('GET', '/me')).memberNumber).toBe('2005-00001');
  await applicantPage.goto('/');
  await expect(getTab(applicantPage, 'Muro')).toHaveAttribute('aria-selected', 'true');
});
