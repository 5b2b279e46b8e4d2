// Every decision is idempotent, so that a retry or a second administrator does no harm.
import type { CaseStatus, ContentTarget, Target } from '@reencuentro/contracts/moderation';

import { runInTransaction, type ViewerContext } from '#context';
import { ApiError, requireFound } from '#http/api-error';

import { reportables } from './targets';

async function setContentHidden(
  context: ViewerContext,
  { targetType, targetId }: ContentTarget,
  hidden: boolean,
): Promise<void> {
  const result = await reportables[targetType].setContentHidden(context, targetId, hidden);
  if (!result.numUpdatedRows)
    throw new ApiError('not_found', `${targetType} ${targetId} does not exist`);
}

async function closeCase(
  { database, clock }: ViewerContext,
  id: string,
  expectedStatus: CaseStatus,
) {
  await database
    .updateTable('moderationCases')
    .set({ status: 'closed', updatedAt: clock.now() })
    .where('id', '=', id)
    .where('status', '=', expectedStatus)
    .execute();
}

export function hideContent(context: ViewerContext, target: ContentTarget): Promise<void> {
  return runInTransaction(context, async (context) => {
    await setContentHidden(context, target, true);
    const decision = { status: 'hidden', updatedAt: context.clock.now() } as const;
    await context.database
      .insertInto('moderationCases')
      .values({ id: target.targetId, targetType: target.targetType, ...decision })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(decision))
      .execute();
  });
}

export function restoreContent(context: ViewerContext, target: ContentTarget): Promise<void> {
  return runInTransaction(context, async (context) => {
    await setContentHidden(context, target, false);
    await closeCase(context, target.targetId, 'hidden');
  });
}

export async function dismissReports(
  context: ViewerContext,
  { targetType, targetId }: Target,
): Promise<void> {
  const row = await context.database
    .selectFrom('moderationCases')
    .select('id')
    .where((eb) => eb.and({ id: targetId, targetType }))
    .executeTakeFirst();
  await closeCase(context, requireFound(row, `reported ${targetType}`, targetId).id, 'open');
}
