import type { DataExport } from '@reencuentro/contracts/account-data';

import type { ViewerContext } from '#context';
import * as accounts from '#modules/accounts/user-data';
import * as auditLog from '#modules/audit-log/user-data';
import * as connections from '#modules/connections/user-data';
import * as events from '#modules/events/user-data';
import * as media from '#modules/media/user-data';
import * as moderation from '#modules/moderation/user-data';
import * as notifications from '#modules/notifications/user-data';
import * as opportunities from '#modules/opportunities/user-data';
import * as posts from '#modules/posts/user-data';
import * as studentRecords from '#modules/student-records/user-data';
import * as tournaments from '#modules/tournaments/user-data';

const domains = [
  connections,
  posts,
  media,
  events,
  tournaments,
  opportunities,
  moderation,
  notifications,
  studentRecords,
  auditLog,
];

export async function exportOwnData(context: ViewerContext): Promise<DataExport> {
  const dataExport = {
    exportedAt: context.clock.now().toISOString(),
    ...(await accounts.exportUserData(context)),
  };
  for (const domain of domains) Object.assign(dataExport, await domain.exportUserData(context));
  return dataExport;
}
