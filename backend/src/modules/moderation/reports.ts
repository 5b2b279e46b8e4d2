import { randomUUID } from 'node:crypto';

import type { NewReport, Report, TargetType } from '@reencuentro/contracts/moderation';

import { runInTransaction, type ViewerContext } from '#context';

import { scheduleReportNotice } from './notice';
import { reportables } from './targets';

// These may have changed since a dismissal, so an earlier reporter can reopen their case.
const EDITABLE_TARGET_TYPES: TargetType[] = ['opportunity', 'user'];

/** Idempotent: a member has one report for each item. */
export function createReport(
  context: ViewerContext,
  { targetType, targetId, reason }: NewReport,
): Promise<Report> {
  return runInTransaction(context, async (context) => {
    const { database, viewer, clock } = context;
    await reportables[targetType].assertVisible(context, targetId);
    const now = clock.now();
    const id = randomUUID();
    await database
      .insertInto('moderationCases')
      .values({ id: targetId, targetType, status: 'closed', updatedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const report = await database
      .insertInto('reports')
      .values({ id, targetId, reporterId: viewer.id, reason, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(['targetId', 'reporterId']).doUpdateSet({ reason }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();

    if (report.id === id || EDITABLE_TARGET_TYPES.includes(targetType)) {
      const { numUpdatedRows } = await database
        .updateTable('moderationCases')
        .set({ status: 'open', updatedAt: now })
        .where('id', '=', targetId)
        .where('status', '=', 'closed')
        .executeTakeFirst();
      if (numUpdatedRows) await scheduleReportNotice(context);
    }
    return { ...report, targetType };
  });
}
