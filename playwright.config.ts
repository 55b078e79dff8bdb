import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/tools/chromium';

export default defineConfig({
  globalSetup: './e2e/support/start-stack.ts',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'demo', testDir: 'e2e/support', testMatch: 'seed-demo.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      dependencies: ['demo'],
      timeout: 600_000,
    },
  ],
});
