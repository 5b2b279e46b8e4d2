import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contracts,dev}/**/*.test.ts'],
    globalSetup: 'dev/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker runs a server with two connection pools; PostgreSQL allows 100 connections.
    maxWorkers: 3,
    // Each file has its own server and database, so a worker's files can share the loaded modules.
    isolate: false,
  },
});
