import type { UserRow } from '@reencuentro/backend/modules/accounts/queries';
import { blockMember } from '@reencuentro/backend/modules/moderation/blocks';
import { hideContent } from '@reencuentro/backend/modules/moderation/decisions';
import { createReport } from '@reencuentro/backend/modules/moderation/reports';
import { createComment } from '@reencuentro/backend/modules/posts/comments';
import { createPost } from '@reencuentro/backend/modules/posts/service';
import type { Target } from '@reencuentro/contracts/moderation';

import { impersonateUser, type SeedContext } from './context';
import { seedIllustration } from './media';

const CONTENT_AGE_HOURS = 24 * 12;

export async function seedModeration(seed: SeedContext): Promise<void> {
  const { context, admin, testMember, members, connections } = seed;
  const [seller, commenter, spammer] = members
    .filter(({ id }) => !connections.some((connection) => connection.id === id))
    .slice(-3);
  if (!seller || !commenter || !spammer)
    throw new Error('members must hold three that are not in connections');
  const impersonateAuthor = (user: UserRow) => impersonateUser(context, user, CONTENT_AGE_HOURS);

  async function seedReports(target: Target, reasons: string[]) {
    for (const [index, reason] of reasons.entries()) {
      const reporter = impersonateUser(context, connections[index] ?? testMember, 9 - index * 4);
      await createReport(reporter, { ...target, reason });
    }
  }

  const post = await createPost(impersonateAuthor(seller), {
    text: 'Vendo entradas para la cena anual a mitad de precio. Solo transferencia por adelantado, quedan pocas.',
    mediaKeys: [await seedIllustration(impersonateAuthor(seller), 'dinner')],
    mentions: [],
  });
  await seedReports({ targetType: 'post', targetId: post.id }, [
    'Spam o estafa: La oficina no ha puesto entradas a la venta.',
    'Spam o estafa',
  ]);
  const insult = await createComment(
    impersonateAuthor(commenter),
    post.id,
    'En el colegio ya dabas vergüenza. Mejor ni aparezcas.',
  );
  await seedReports({ targetType: 'comment', targetId: insult.id }, ['Acoso, odio o amenazas']);

  const spam = await createComment(
    impersonateAuthor(spammer),
    post.id,
    'Duplica tus ahorros en una semana. Escríbeme por privado.',
  );
  await hideContent(impersonateUser(context, admin, 48), {
    targetType: 'comment',
    targetId: spam.id,
  });
  await seedReports({ targetType: 'user', targetId: spammer.id }, [
    'Suplantación o datos privados: Creo que otra persona está usando esta cuenta.',
  ]);
  await blockMember(impersonateUser(context, testMember, 72), spammer.id);
}
