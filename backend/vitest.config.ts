import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each test file holds its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    // Each file has its own server and database, and loading the modules again takes a third of the run.
    isolate: false,
    // Also limits the values that `it.each` interpolates into test names.
    chaiConfig: { truncateThreshold: 80 },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
