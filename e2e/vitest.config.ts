import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './support/find-browser.ts',
    // Each file runs a server and a browser of its own.
    maxWorkers: Math.max(1, Math.floor(availableParallelism() / 2)),
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
