import { fakerES as faker } from '@faker-js/faker';
import { type AppContext, runInTransaction } from '@reencuentro/backend/context';

import { discardTransactionJobs } from '../backend/jobs';
import { seedAccounts } from './accounts';
import { seedEvents } from './events';
import { seedAlbums } from './albums';
import { seedOpportunities } from './opportunities';
import { seedTournaments } from './tournaments';
import { seedStudentRecords } from './student-records';
import { seedModeration } from './moderation';
import { seedPosts } from './posts';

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
