import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { exportedBuild } from '../../../dev/server/exportedBuild.js';
import { startServer } from '../../support/loopback.js';
import { launchOptions, PHONE_IN_LONDON } from './chromium.js';
import { createDriver } from './driver.js';

/** For scripts: serves the exported build and calls `work(openWindow)`, which gives a driver. */
export async function withExportedApp(work) {
  const server = await startServer(exportedBuild);
  const profiles = mkdtempSync(join(tmpdir(), 'earleaf-'));
  const contexts = [];

  // A profile on disk, since a private window's storage is small and unlike a real one's.
  async function openWindow(options) {
    const settings = { ...launchOptions, ...PHONE_IN_LONDON, baseURL: server.url(''), ...options };
    const context = await chromium.launchPersistentContext(
      mkdtempSync(join(profiles, 'profile-')),
      settings,
    );
    contexts.push(context);
    return createDriver(await context.newPage());
  }

  try {
    await work(openWindow);
  } finally {
    await Promise.all([server.close(), ...contexts.map((context) => context.close())]);
    rmSync(profiles, { recursive: true, force: true });
  }
}
