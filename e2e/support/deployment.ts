import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { test as baseTest } from '@playwright/test';
import { connectClient } from '@reencuentro/backend/adapters/database/connection';
import type { Environment } from '@reencuentro/backend/config';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createInfrastructure, type Infrastructure } from '@reencuentro/dev/testing/infrastructure';
import {
  type ServerProcess,
  spawnEntryPoint,
  startServerProcess,
} from '@reencuentro/dev/testing/server-process';

interface Deployment extends Infrastructure {
  /** Made by the `create-admin` command. */
  adminLogin: { email: string; password: string };
  startProcess(settings?: Environment): Promise<ServerProcess>;
  signInAdmin(server: ServerProcess): Promise<ApiClient>;
  /** Registers and approves a member through the API. */
  createMember(server: ServerProcess): Promise<ApiClient>;
  queryDatabase(text: string): Promise<unknown[]>;
}

/** For tests of the production entry points, as separate processes on an empty database. */
export const test = baseTest.extend<{ deployment: Deployment }>({
  async deployment({}, provide) {
    const infrastructure = await createInfrastructure();
    const adminLogin = { email: 'oficina@example.com', password: randomUUID() };
    const command = spawnEntryPoint(
      import.meta.resolve('@reencuentro/backend/create-admin'),
      infrastructure.settings,
      ['--email', adminLogin.email, '--name', 'Carmen Vidal'],
    );
    command.stdin.end(`${adminLogin.password}\n`);
    await once(command, 'exit');

    const processes: ServerProcess[] = [];
    const client = await connectClient(infrastructure.settings.DATABASE_URL);
    const signInAdmin = async ({ url, anonymous }: ServerProcess) =>
      new ApiClient(url, (await anonymous.call('POST', '/auth/login', adminLogin)).token);
    await provide({
      ...infrastructure,
      adminLogin,
      signInAdmin,
      queryDatabase: async (text) => (await client.query(text)).rows,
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
    await Promise.all([client.end(), ...processes.map((server) => server.stop('SIGKILL'))]);
    await infrastructure.stop();
  },
});
