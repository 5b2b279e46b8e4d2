import type { RouteTable, TabDefinition } from '@/navigation/types';

import { accountRoutes } from './accounts';
import { adminUserRoutes } from './admin-users';
import { memberRoutes, directoryTab } from './members';
import { connectionRoutes } from './connections';
import { credentialRoutes } from './credentials';
import { eventRoutes, eventsTab } from './events';
import { albumRoutes } from './albums';
import { opportunityRoutes } from './opportunities';
import { tournamentRoutes, cupTab } from './tournaments';
import { studentRecordRoutes } from './student-records';
import { moderationRoutes } from './moderation';
import { accountDataRoutes } from './account-data';
import { moreRoutes, moreTab } from './more';
import { notificationRoutes } from './notifications';
import { postRoutes, wallTab } from './posts';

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
