import { getText, registerApplicant } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 1: registering on an empty database leads to Pending', async ({ server, openApp }) => {
  const page = await openApp(null);
  await registerApplicant(page, 'José Núñez Vega', 'jose@example.com');

  await expect(getText(page, 'Solicitud en revisión')).toBeVisible();
  await expect(page).toHaveURL('/pending');
  expect(
    await server.database
      .selectFrom('users')
      .select(['status', 'country', 'gradYear', 'termsAcceptedAt'])
      .execute(),
  ).toEqual([
    { status: 'pending', country: 'PE', gradYear: 1998, termsAcceptedAt: expect.any(String) },
  ]);
});
