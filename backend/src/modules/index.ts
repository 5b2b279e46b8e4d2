import type { ServerModule } from '#http/routes';

import { accountDataModule } from './account-data/routes';
import { accountsModule } from './accounts/routes';
import { adminUsersModule } from './admin-users/routes';
import { albumsModule } from './albums/routes';
import { auditLogModule } from './audit-log/routes';
import { connectionsModule } from './connections/routes';
import { credentialsModule } from './credentials/routes';
import { eventsModule } from './events/routes';
import { mediaModule } from './media/routes';
import { membersModule } from './members/routes';
import { moderationModule } from './moderation/routes';
import { notificationsModule } from './notifications/routes';
import { opportunitiesModule } from './opportunities/routes';
import { postsModule } from './posts/routes';
import { publicPagesModule } from './public-pages/routes';
import { schoolModule } from './school/routes';
import { studentRecordsModule } from './student-records/routes';
import { tournamentsModule } from './tournaments/routes';

export const serverModules: ServerModule[] = [
  accountsModule,
  adminUsersModule,
  connectionsModule,
  mediaModule,
  notificationsModule,
  postsModule,
  membersModule,
  credentialsModule,
  eventsModule,
  albumsModule,
  opportunitiesModule,
  tournamentsModule,
  studentRecordsModule,
  moderationModule,
  accountDataModule,
  auditLogModule,
  publicPagesModule,
  schoolModule,
];
