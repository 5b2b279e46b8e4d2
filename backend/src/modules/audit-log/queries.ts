import type { AuditEntry } from '@reencuentro/contracts/audit-log';
import type { Page } from '@reencuentro/contracts/common';

import type { AppContext } from '#context';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { DELETED_ACCOUNT_NAME } from '#modules/accounts/queries';
import { matchesName } from '#modules/members/search-document';

import { getActionLabel } from './labels';

const newestFirst: Keyset<'sequenceNumber'> = {
  direction: 'desc',
  columns: [{ column: 'sequenceNumber', field: 'sequenceNumber', type: 'integer' }],
};

export async function listAuditEntries(
  { database }: AppContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<AuditEntry>> {
  const query = database
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as target', 'target.id', 'targetUserId')
    .selectAll('auditEntries')
    .select(['actor.fullName as actorName', 'target.fullName as targetName'])
    .where((eb) => eb.or([matchesName('actor', q), matchesName('target', q)]));
  return mapPage(await fetchPage(query, newestFirst, cursor), (entry) => {
    const targetName = entry.hasTargetUser && (entry.targetName ?? DELETED_ACCOUNT_NAME);
    return {
      ...entry,
      actionLabel: getActionLabel(entry),
      actorLabel: entry.actorName ?? DELETED_ACCOUNT_NAME,
      targetLabel: [targetName, entry.targetTitle].filter(Boolean).join(' · ') || null,
    };
  });
}
