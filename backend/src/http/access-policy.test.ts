import { randomUUID } from 'node:crypto';

import {
  createAdministrator,
  createApplicant,
  createApprovedMember,
} from '@reencuentro/dev/testing/accounts';
import { listOperations } from '@reencuentro/dev/testing/openapi';
import { test } from '@reencuentro/dev/testing/vitest';
import { expect } from 'vitest';

const callers = {
  anonymous: { allowedPolicies: [], create: (server) => server.anonymous },
  pending: { allowedPolicies: ['authenticated'], create: (server) => createApplicant(server) },
  rejected: {
    allowedPolicies: ['authenticated'],
    create: (server) =>
      createApplicant(server, { status: 'rejected', rejectReason: 'Sin registro' }),
  },
  suspended: {
    allowedPolicies: [],
    create: (server) => createApplicant(server, { status: 'suspended', role: 'admin' }),
  },
  member: {
    allowedPolicies: ['authenticated', 'member'],
    create: (server) => createApprovedMember(server),
  },
  administrator: {
    allowedPolicies: ['authenticated', 'member', 'admin'],
    create: (server) => createAdministrator(server),
  },
};

test.for(Object.keys(callers))(
  'every route enforces its policy on a %s caller',
  async (callerName, { server }) => {
    const { allowedPolicies, create } = callers[callerName];
    const operations = (await listOperations(server)).filter(({ access }) => access !== 'public');
    expect(operations.length).toBeGreaterThan(20);

    for (const { method, path, access } of operations) {
      // A new account per route, since a route may end its caller's session.
      const client = await create(server);
      const { status, body } = await client.request(method, path.replace(/\{\w+\}/g, randomUUID()));
      const label = `${method} ${path}`;
      if (allowedPolicies.includes(access)) {
        expect([200, 201, 204, 400, 404, 409, 415], label).toContain(status);
      } else if (callerName === 'anonymous') {
        expect(status, label).toBe(401);
      } else {
        expect(status, label).toBe(403);
        expect(body.status, label).toBe(callerName === 'member' ? undefined : callerName);
      }
    }
  },
);

test('only the listed routes are open to callers who are not approved', async ({ server }) => {
  const operations = await listOperations(server);
  const listRoutes = (policy) =>
    operations
      .filter(({ access }) => access === policy)
      .map(({ method, path }) => `${method} ${path}`)
      .sort();

  expect(listRoutes('public')).toEqual([
    'GET /credentials/{code}/photo',
    'GET /health',
    'GET /media/{key}',
    'GET /openapi.json',
    'GET /school',
    'POST /auth/delete-account',
    'POST /auth/login',
    'POST /auth/register',
    'POST /auth/reset-confirm',
    'POST /auth/reset-request',
    'POST /credentials/verify',
  ]);
  for (const route of listRoutes('authenticated')) expect(route).toMatch(/ \/(me\b|auth\/logout$)/);
  expect(listRoutes('member').filter((route) => route.includes('/admin/'))).toEqual([]);
});

test('a session expires after 90 idle days and use extends it', async ({ server }) => {
  const member = await createApprovedMember(server);
  const dayMs = 24 * 60 * 60 * 1000;
  for (const [idleDays, expectedStatus] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.advanceTime(idleDays * dayMs);
    expect((await member.request('GET', '/me')).status).toBe(expectedStatus);
  }
});

test('writes past WRITES_PER_MINUTE get 429 while reads continue', async ({ startServer }) => {
  const member = await createApprovedMember(
    await startServer({ settings: { WRITES_PER_MINUTE: '2' } }),
  );
  await member.call('POST', '/posts', { text: 'uno' });
  await member.call('POST', '/posts', { text: 'dos' });
  const response = await member.request('POST', '/posts', { text: 'tres' });

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await member.listAll('/posts')).toHaveLength(2);
});
