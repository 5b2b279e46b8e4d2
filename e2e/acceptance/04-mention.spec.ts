import { connectMembers, createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { getButton, getField } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 4: a mentioned connection gets a notification that opens the post', async ({
  server,
  openApp,
}) => {
  const author = await createApprovedMember(server);
  const connection = await createApprovedMember(server, { fullName: 'María José Núñez' });
  await connectMembers(author, connection);
  await connection.call('POST', '/notifications/read-all');

  const authorPage = await openApp(author, '/compose');
  await getField(authorPage, '¿Qué quieres compartir?').pressSequentially('🎓 Gracias, @nuñ');
  await getButton(authorPage, 'Mencionar a María José Núñez').click();
  await authorPage.keyboard.type('por todo');
  await getButton(authorPage, 'Publicar').click();
  await expect(authorPage.getByRole('article')).toContainText(
    '🎓 Gracias, @María José Núñez por todo',
  );

  const page = await openApp(connection);
  await getButton(page, 'Notificaciones, 1 sin leer').click();
  await getButton(page, /Ana Pérez te mencionó/).click();
  await expect(page).toHaveURL(/\/posts\/[\w-]+$/);
  await expect(page.getByRole('link', { name: '@María José Núñez' })).toHaveAttribute(
    'href',
    `/members/${connection.id}`,
  );
  await expect
    .poll(() => connection.call('GET', '/notifications/unread-count'))
    .toEqual({ unreadCount: 0 });
});
