// A child process that serves the seed data until its parent disconnects.
import { once } from 'node:events';

import { createSampleData } from './sample-data';
import { createTestServer } from './test-server';

const disconnection = once(process, 'disconnect');
const server = await createTestServer();
try {
  process.send?.({ serverUrl: server.url, ...(await createSampleData(server)) });
  await disconnection;
} finally {
  await server.stop();
}
