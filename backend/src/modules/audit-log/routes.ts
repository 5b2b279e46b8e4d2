import { auditLogEndpoints } from '@reencuentro/contracts/audit-log';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { listAuditEntries } from './queries';

export const auditLogModule: ServerModule = {
  routes: implementEndpoints(auditLogEndpoints, {
    listAuditEntries: (context, { query }) => listAuditEntries(context, query),
  }),
};
