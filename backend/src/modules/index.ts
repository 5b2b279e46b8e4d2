import type { ServerModule } from '#http/routes';

import { accountsModule } from './accounts/routes';
import { adminUsersModule } from './admin-users/routes';
import { connectionsModule } from './connections/routes';
import { mediaModule } from './media/routes';
import { notificationsModule } from './notifications/routes';
import { postsModule } from './posts/routes';
import { schoolModule } from './school/routes';

export const serverModules: ServerModule[] = [
  accountsModule,
  adminUsersModule,
  connectionsModule,
  mediaModule,
  notificationsModule,
  postsModule,
  schoolModule,
];
