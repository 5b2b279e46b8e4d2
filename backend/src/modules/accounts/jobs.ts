import { subDays } from 'date-fns/subDays';

import type { Job } from '#adapters/job-queue';
import { SESSION_IDLE_TIMEOUT_MS } from '#http/authentication';

const IDEMPOTENCY_KEY_LIFETIME_DAYS = 30;

export const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    const sessionCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString();
    const keyCutoff = subDays(now, IDEMPOTENCY_KEY_LIFETIME_DAYS).toISOString();
    await database.deleteFrom('sessions').where('lastUsedAt', '<', sessionCutoff).execute();
    await database.deleteFrom('idempotencyKeys').where('createdAt', '<', keyCutoff).execute();
    await database.deleteFrom('emailCodes').where('expiresAt', '<', now.toISOString()).execute();
    await database.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
  },
};
