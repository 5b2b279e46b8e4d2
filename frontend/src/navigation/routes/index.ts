import type { RouteTable, TabDefinition } from '@/navigation/types';

import { accountRoutes } from './accounts';
import { adminUserRoutes } from './admin-users';
import { moreRoutes, moreTab } from './more';
import { postRoutes, wallTab } from './posts';

export const tabs: TabDefinition[] = [wallTab, moreTab];

export const memberRoutes: RouteTable = {
  ...postRoutes,
  ...moreRoutes,
  ...accountRoutes,
  ...adminUserRoutes,
};
