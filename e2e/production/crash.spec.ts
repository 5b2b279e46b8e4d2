import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';
import { ApiClient } from '@reencuentro/dev/testing/api-client';
import { createFileForm, createJpeg, listStoredFiles } from '@reencuentro/dev/testing/media';
import { waitUntil } from '@reencuentro/dev/testing/wait-until';

import { test } from '../support/deployment';

const KILL_COUNT = 20;
const RECIPIENT_COUNT = 8000;

test('20 kills during writes, uploads and fan-outs lose and repeat nothing', async ({
  deployment,
}) => {
  test.setTimeout(480_000);
  const { queryDatabase } = deployment;
  const startProcess = () => deployment.startProcess({ WRITES_PER_MINUTE: '1000000' });
  let server = await startProcess();
  const admin = await deployment.signInAdmin(server);
  const members = [await deployment.createMember(server), await deployment.createMember(server)];
  await queryDatabase(`insert into users (email, password_hash, full_name, status, created_at)
    select n || '@example.com', '', 'Ana', 'approved', now() from generate_series(1, ${RECIPIENT_COUNT - members.length}) n`);
  const postPath = `/posts/${(await admin.call('POST', '/posts', { text: 'Hola' })).id}`;
  const photo = await createJpeg();

  const createBodies = {
    '/posts': (text) => ({ text }),
    [`${postPath}/comments`]: (text) => ({ text }),
    '/media': () => createFileForm(photo),
    '/events': (title) => ({
      title,
      place: 'Patio',
      description: 'Cena',
      startsAt: '2040-03-01T20:00:00Z',
      endsAt: '2040-03-01T23:00:00Z',
    }),
  };
  const writes = [];
  async function sendWrite(write) {
    const { path, key, token } = write;
    const resource = await new ApiClient(server.url, token).call(
      'POST',
      path,
      createBodies[path](key),
      { 'idempotency-key': key },
    );
    write.resourceId = resource.id ?? resource.key;
  }
  function startWrite({ token }, path) {
    writes.push({ token, path, key: randomUUID() });
    return sendWrite(writes.at(-1));
  }
  // fetch rejects with a TypeError once the process is gone; any other failure fails the test.
  const expectNetworkError = (error) => expect(error).toBeInstanceOf(TypeError);
  async function repeatUntilKilled(sendRequest) {
    for (let count = 0; ; count += 1) await sendRequest(count);
  }

  let interruptedJobCount = 0;
  for (let round = 0; round < KILL_COUNT; round += 1) {
    const writers = [
      startWrite(admin, '/events'),
      ...members.flatMap((member) => [
        ...['/posts', `${postPath}/comments`, '/media'].map((path) =>
          repeatUntilKilled(() => startWrite(member, path)),
        ),
        repeatUntilKilled((count) =>
          new ApiClient(server.url, member.token).call(
            count % 2 ? 'DELETE' : 'PUT',
            `${postPath}/like`,
          ),
        ),
      ]),
    ].map((writer) => writer.catch(expectNetworkError));
    const startedCount = writes.length;
    await waitUntil(() => writes.length > startedCount + 10);
    await setTimeout(round * 15);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    interruptedJobCount += (
      await queryDatabase('select from graphile_worker.jobs where locked_at is not null')
    ).length;

    server = await startProcess();
    // A client repeats the requests whose response it did not get.
    await Promise.all(writes.filter(({ resourceId }) => !resourceId).map(sendWrite));
  }

  expect(interruptedJobCount).toBeGreaterThan(0);
  await expect
    .poll(
      () =>
        queryDatabase(
          'select task_identifier from graphile_worker.jobs where run_at <= now() or attempts > 0',
        ),
      { timeout: 120_000 },
    )
    .toEqual([]);

  const storedRows =
    await queryDatabase(`select id from posts where text <> 'Hola' union all select id from comments
    union all select id from events union all select key from media where byte_counts is not null`);
  expect(storedRows.map(({ id }) => id).sort()).toEqual(
    writes.map(({ resourceId }) => resourceId).sort(),
  );
  expect(await listStoredFiles(deployment)).toEqual(
    expect.arrayContaining(
      writes.filter(({ path }) => path === '/media').map(({ resourceId }) => `${resourceId}.full`),
    ),
  );
  expect(
    await queryDatabase(`select id from posts where like_count <> (select count(*) from likes where post_id = posts.id)
      or comment_count <> (select count(*) from comments where post_id = posts.id)`),
  ).toEqual([]);
  expect(
    await queryDatabase(`select id from events where ${RECIPIENT_COUNT} <> (select count(*) from notifications
      join notification_recipients on notification_id = notifications.id where target_ids @> array[events.id])`),
  ).toEqual([]);
});
