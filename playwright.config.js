import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
    testDir: 'test/journeys',
    testMatch: '*.journey.js',
    globalSetup: './test/support/buildOnce.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: Math.min(availableParallelism(), 3),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
