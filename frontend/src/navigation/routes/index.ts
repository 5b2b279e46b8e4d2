import type { RouteTable, TabDefinition } from '@/navigation/types';

import { accountDataRoutes } from './account-data';
import { accountRoutes } from './accounts';
import { adminUserRoutes } from './admin-users';
import { albumRoutes } from './albums';
import { connectionRoutes } from './connections';
import { credentialRoutes } from './credentials';
import { eventRoutes, eventsTab } from './events';
import { memberRoutes, directoryTab } from './members';
import { moderationRoutes } from './moderation';
import { moreRoutes, moreTab } from './more';
import { notificationRoutes } from './notifications';
import { opportunityRoutes } from './opportunities';
import { postRoutes, wallTab } from './posts';
import { studentRecordRoutes } from './student-records';
import { tournamentRoutes, cupTab } from './tournaments';

export const tabs: TabDefinition[] = [wallTab, directoryTab, eventsTab, cupTab, moreTab];

export const communityRoutes: RouteTable = {
  ...postRoutes,
  ...memberRoutes,
  ...connectionRoutes,
  ...credentialRoutes,
  ...eventRoutes,
  ...albumRoutes,
  ...opportunityRoutes,
  ...tournamentRoutes,
  ...studentRecordRoutes,
  ...moderationRoutes,
  ...accountDataRoutes,
  ...moreRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  ...adminUserRoutes,
};
