import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The fault tests mostly wait, so even two cores keep more workers busy.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'core',
          include: ['packages/core/src/**/*.test.ts'],
          setupFiles: ['packages/core/test-setup.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['apps/server/test/**/*.test.ts'],
          // Far from any zone that the tests give a band or venue, so a use of the server's own shows.
          env: { TZ: 'Asia/Kathmandu' },
          // Each file starts its own server and database; sharing the loaded modules saves seconds a file.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
