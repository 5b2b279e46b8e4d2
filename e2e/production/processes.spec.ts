import { once } from 'node:events';

import { expect } from '@playwright/test';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { uploadMedia } from '@reencuentro/dev/testing/media';
import { spawnEntryPoint } from '@reencuentro/dev/testing/server-process';

import { test } from '../support/deployment';

async function dropSchemas({ queryDatabase }) {
  await queryDatabase('drop schema public, graphile_worker cascade');
  await queryDatabase('create schema public');
}

test('create-admin migrates an empty database and adds an administrator', async ({
  deployment,
}) => {
  await dropSchemas(deployment);
  const { email, password } = deployment.adminLogin;
  const command = spawnEntryPoint(
    import.meta.resolve('@reencuentro/backend/create-admin'),
    deployment.settings,
    ['--email', email, '--name', 'Carmen Vidal'],
  );
  command.stdin.end(`${password}\n`);
  expect(await once(command, 'exit')).toEqual([0, null]);

  const admin = await deployment.signInAdmin(await deployment.startProcess());
  expect(await admin.call('GET', '/me')).toMatchObject({ role: 'admin', status: 'approved' });
});

test('two processes that start at once on an empty database both migrate and serve', async ({
  deployment,
}) => {
  await dropSchemas(deployment);
  const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  for (const server of servers) {
    expect(
      (await server.anonymous.request('POST', '/auth/login', deployment.adminLogin)).status,
    ).toBe(401);
  }
});

test('two processes share sessions, signed URLs, codes, jobs and rate limits', async ({
  deployment,
}) => {
  const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  const [first, second] = servers;
  const member = await deployment.createMember(first);

  const { url } = await uploadMedia(member);
  expect((await fetch(url.replace(first.url, second.url))).status).toBe(200);
  const { code } = await member.call('GET', '/me/credential/code');
  expect(await second.anonymous.call('POST', '/credentials/verify', { code })).toMatchObject({
    valid: true,
  });
  await new ApiClient(second.url, member.token).call('POST', '/auth/logout');
  expect((await member.request('GET', '/me')).status).toBe(401);

  await expect
    .poll(() => deployment.queryDatabase('select from graphile_worker.jobs where run_at <= now()'))
    .toEqual([]);
  expect(deployment.smtp.messages.filter(({ subject }) => /aprobada/.test(subject))).toHaveLength(
    1,
  );

  const statuses = [];
  for (let count = 0; count < 6; count += 1) {
    statuses.push(
      (
        await servers[count % 2].anonymous.request('POST', '/auth/reset-request', {
          email: 'a@example.com',
        })
      ).status,
    );
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('the web build is served compressed, with cache and security headers', async ({
  deployment,
}) => {
  const { url } = await deployment.startProcess();
  const requestOptions = { headers: { 'accept-encoding': 'br' } };
  const page = await fetch(`${url}/posts/1`, requestOptions);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");

  const [, scriptPath] = /<script src="([^"]+)"/.exec(await page.text());
  const script = await fetch(`${url}${scriptPath}`, requestOptions);
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/missing.js`)).status).toBe(404);
});

test('a missing setting stops start-up with its name', async ({ deployment }) => {
  await expect(deployment.startProcess({ SMTP_URL: '' })).rejects.toThrow('SMTP_URL: is required');
});
