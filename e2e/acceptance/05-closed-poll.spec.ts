import { createApprovedMember } from '@reencuentro/dev/testing/accounts';

import { getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('check 5: a vote after the close time is refused and the results show', async ({
  server,
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/409/);
  const author = await createApprovedMember(server);
  const post = await author.call('POST', '/posts', {
    text: '¿Cuándo?',
    poll: { options: ['Sábado', 'Domingo'], durationDays: 1 },
  });
  await author.call('PUT', `/posts/${post.id}/vote`, { optionId: post.poll.options[0].id });
  const page = await openApp(await createApprovedMember(server));
  await expect(getText(page, 'Vota para ver los resultados')).toBeVisible();

  server.clock.setTime(post.poll.closesAt);
  await page.getByRole('radio', { name: 'Domingo' }).click();
  await expect(getText(page, 'La encuesta ya cerró.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Sábado100 %/, /Domingo0 %/]);
});
