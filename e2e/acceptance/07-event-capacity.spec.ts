import { createAdministrator, createApprovedMember } from '@reencuentro/dev/testing/accounts';
import { createRespondent, createTestEvent } from '@reencuentro/dev/testing/events';

import { getButton, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 7: going is disabled for a third member when 2 of 2 seats are taken', async ({
  server,
  openApp,
}) => {
  const event = await createTestEvent(await createAdministrator(server), { capacity: 2 });
  await createRespondent(server, event.id, 'going');
  await createRespondent(server, event.id, 'going');

  const page = await openApp(await createApprovedMember(server), '/events');
  await getButton(page, /Cena anual/).click();

  await expect(page.getByRole('radio', { name: 'Asistiré' })).toBeDisabled();
  await expect(getText(page, 'Ya no quedan lugares para este evento.')).toBeVisible();
  await page.getByRole('radio', { name: 'Tal vez' }).click();
  await expect(page.getByRole('radio', { name: 'Tal vez' })).toBeChecked();
});
