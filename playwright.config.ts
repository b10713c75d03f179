import { defineConfig } from '@playwright/test';
import { requireProgram } from './dev/backend/prerequisites';
import { LOOPBACK_HOST, PORTS } from './dev/emulatorSettings';

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
} as const;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  globalTeardown: './e2e/support/checkIndexUsage.ts',
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'outage', testDir: 'e2e', testMatch: '*.outage.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${PORTS.testApp}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireProgram(process.env.CHROMIUM_PATH ?? 'chromium', 'Chromium (or CHROMIUM_PATH)'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        // Without a GPU, emulating one for the page costs far more than drawing it on the CPU.
        '--disable-gpu-compositing',
      ],
    },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'node --import tsx dev/commands/startTestBackend.ts',
      url: `http://${LOOPBACK_HOST}:${PORTS.testBackend}`,
    },
    {
      ...serverOptions,
      command: 'node --import tsx dev/commands/serveTestApp.ts',
      url: `http://${LOOPBACK_HOST}:${PORTS.testApp}`,
    },
  ],
});
