import { fakerES as faker } from '@faker-js/faker';
import { type AppContext, runInTransaction } from '@reencuentro/backend/context';

import { seedAccounts } from './accounts';
import { seedAlbums } from './albums';
import { seedEvents } from './events';
import { seedModeration } from './moderation';
import { seedOpportunities } from './opportunities';
import { seedPosts } from './posts';
import { seedStudentRecords } from './student-records';
import { seedTournaments } from './tournaments';
import { discardTransactionJobs } from '../backend/jobs';

/** Fills a database that has no accounts with a fictional school, in one transaction. */
export async function seedDatabase(context: AppContext): Promise<void> {
  if (await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  faker.seed(1950);
  await runInTransaction(context, async (context) => {
    const seed = await seedAccounts(context);
    await seedEvents(seed);
    await seedAlbums(seed);
    await seedOpportunities(seed);
    await seedTournaments(seed);
    await seedPosts(seed);
    await seedStudentRecords(seed);
    await seedModeration(seed);
    // Seeding sends no mail.
    await discardTransactionJobs(context.database);
  });
}
