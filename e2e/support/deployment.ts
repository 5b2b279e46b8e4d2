import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';
import { systemClock } from '@reencuentro/backend/adapters/clock';
import { createDatabase, createPool } from '@reencuentro/backend/adapters/database/connection';
import { createLogger } from '@reencuentro/backend/adapters/logger';
import type { Environment } from '@reencuentro/backend/config';
import { createAdmin } from '@reencuentro/backend/modules/accounts/service';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createInfrastructure, type Infrastructure } from '@reencuentro/dev/testing/infrastructure';
import { type ServerProcess, startServerProcess } from '@reencuentro/dev/testing/server-process';
import { sql } from 'kysely';

interface Deployment extends Infrastructure {
  adminLogin: { email: string; password: string };
  startProcess(settings?: Environment): Promise<ServerProcess>;
  signInAdmin(server: ServerProcess): Promise<ApiClient>;
  /** Registers and approves a member through the API. */
  createMember(server: ServerProcess): Promise<ApiClient>;
  queryDatabase(text: string): Promise<unknown[]>;
}

/** For tests of the production entry points, as separate processes on a database with one administrator. */
export const test = baseTest.extend<{ deployment: Deployment }>({
  async deployment({}, provide) {
    const infrastructure = await createInfrastructure();
    const adminLogin = { email: 'oficina@example.com', password: randomUUID() };
    const database = createDatabase(
      createPool(infrastructure.settings.DATABASE_URL, createLogger('error'), 1),
    );
    await createAdmin(
      { database, clock: systemClock },
      { ...adminLogin, fullName: 'Carmen Vidal' },
    );

    const processes: ServerProcess[] = [];
    const signInAdmin = async ({ url, anonymous }: ServerProcess) =>
      new ApiClient(url, (await anonymous.call('POST', '/auth/login', adminLogin)).token);
    await provide({
      ...infrastructure,
      adminLogin,
      signInAdmin,
      queryDatabase: async (text) => (await sql.raw(text).execute(database)).rows,
      async startProcess(settings) {
        const server = await startServerProcess({ ...infrastructure.settings, ...settings });
        processes.push(server);
        return server;
      },
      async createMember(server) {
        const { token, user } = await server.anonymous.call('POST', '/auth/register', {
          fullName: 'Ana Pérez',
          email: `${randomUUID()}@example.com`,
          password: randomUUID(),
          gradYear: 2005,
          country: 'CL',
          city: 'Santiago',
        });
        await (await signInAdmin(server)).call('POST', `/admin/users/${user.id}/approve`);
        return new ApiClient(server.url, token);
      },
    });
    await Promise.all([database.destroy(), ...processes.map((server) => server.stop('SIGKILL'))]);
    await infrastructure.stop();
  },
});
