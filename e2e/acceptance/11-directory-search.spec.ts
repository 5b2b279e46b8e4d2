import { createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { getButton, getTab, getText, selectOption } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 11: a company search filtered by 2005 shows only matching alumni of 2005', async ({
  server,
  openApp,
}) => {
  for (const [fullName, company, gradYear] of [
    ['Camila Soto', 'Andes Solar', 2005],
    ['Diego Lara', 'Andes Solar', 1998],
    ['Elena Ríos', 'Estudio Norte', 2005],
    ['Tomás Ruiz', 'Andes Solar', 2005],
  ]) {
    await createApprovedMember(server, { fullName, company, gradYear });
  }
  const page = await openApp(await createApprovedMember(server, { gradYear: 1998 }));
  // Sorted, because the list recycles its cells in any document order.
  const listNames = () =>
    page.getByRole('article').evaluateAll((cards) => cards.map((card) => card.ariaLabel).sort());
  await getTab(page, 'Directorio').click();
  await page.getByRole('searchbox').pressSequentially('andes solar');
  await expect.poll(listNames).toEqual(['Camila Soto', 'Diego Lara', 'Tomás Ruiz']);

  await selectOption(page, 'Promoción', '2005');
  await expect.poll(listNames).toEqual(['Camila Soto', 'Tomás Ruiz']);

  await selectOption(page, 'País', 'Perú');
  await expect(getText(page, 'No encontramos a nadie')).toBeVisible();
  await getButton(page, 'Limpiar filtros').click();
  await selectOption(page, 'Promoción', 'Mi promoción (1998)');
  await expect.poll(listNames).toEqual(['Diego Lara']);
});
