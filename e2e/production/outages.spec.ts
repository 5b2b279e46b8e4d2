import { rename, rm, writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { createFileForm, createJpeg, uploadMedia } from '@reencuentro/dev/testing/media';
import { startTcpProxy } from '@reencuentro/dev/testing/network';
import { waitUntil } from '@reencuentro/dev/testing/wait-until';

import { test } from '../support/deployment';

test('a database outage under load gives 503s, and requests and jobs recover without a restart', async ({
  deployment,
}) => {
  const proxy = await startTcpProxy(deployment.settings.DATABASE_URL, 5432);
  const server = await deployment.startProcess({ DATABASE_URL: proxy.url });
  const [admin, member] = [
    await deployment.signInAdmin(server),
    await deployment.createMember(server),
  ];
  // Each comment then also runs push jobs.
  await admin.call('PUT', '/me/push-token', { token: 'device', platform: 'ios' });
  const commentsPath = `/posts/${(await admin.call('POST', '/posts', { text: 'Hola' })).id}/comments`;

  const responses = [];
  const writers = Array.from({ length: 8 }, async () => {
    while (responses.filter(({ status }) => status !== 201).length < 60) {
      responses.push(await member.request('POST', commentsPath, { text: 'Hola' }));
    }
  });
  await waitUntil(() => responses.length > 40);
  proxy.cutLink();
  await Promise.all(writers);
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 503]));
  expect(await server.anonymous.request('GET', '/health')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });

  await proxy.restoreLink();
  const acknowledgedIds = responses
    .filter(({ status }) => status === 201)
    .map(({ body }) => body.id);
  expect((await member.listAll(commentsPath)).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
  await server.anonymous.call('POST', '/auth/reset-request', deployment.adminLogin);
  await waitUntil(() =>
    deployment.smtp.messages.some(({ subject }) => subject.startsWith('Código')),
  );
  expect(await server.stop()).toBe(0);
  proxy.cutLink();
});

test('mail queued during an SMTP outage is delivered afterwards', async ({ deployment }) => {
  const proxy = await startTcpProxy(deployment.smtp.url, 25);
  const server = await deployment.startProcess({ SMTP_URL: proxy.url });
  proxy.cutLink();
  await deployment.createMember(server);
  await waitUntil(
    async () =>
      (
        await deployment.queryDatabase(
          'select from graphile_worker.jobs where last_error is not null',
        )
      ).length,
  );

  await proxy.restoreLink();
  await expect
    .poll(() => deployment.smtp.messages.filter(({ subject }) => /aprobada/.test(subject)), {
      timeout: 60_000,
    })
    .toHaveLength(1);
  proxy.cutLink();
});

test('failing storage gives 503s for media only, and recovers', async ({ deployment }) => {
  const { mediaDirectory } = deployment;
  const admin = await deployment.signInAdmin(await deployment.startProcess());
  const { url } = await uploadMedia(admin);
  const getStatuses = async () => [
    (await admin.request('POST', '/media', createFileForm(await createJpeg()))).status,
    (await fetch(url)).status,
    (await admin.request('GET', '/posts')).status,
  ];

  await rename(mediaDirectory, `${mediaDirectory}-unmounted`);
  await writeFile(mediaDirectory, '');
  expect(await getStatuses()).toEqual([503, 503, 200]);
  await rm(mediaDirectory);
  await rename(`${mediaDirectory}-unmounted`, mediaDirectory);
  expect(await getStatuses()).toEqual([201, 200, 200]);
});
