// Renders every icon from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { palettes } from '../src/config/tokens.js';
import { launchOptions } from '../test/e2e/support/chromium.js';

const BROWN = palettes.light.accent;
const CREAM = '#F7EEDF';

// `share` is how much of the picture's height the mark takes.
const PICTURES = {
  icon: { size: 1024, share: 0.7, ink: CREAM, ground: BROWN },
  // A launcher may crop these two to a circle 61% as wide.
  'adaptive-icon': { size: 1024, share: 0.44, ink: CREAM },
  'monochrome-icon': { size: 1024, share: 0.44, ink: 'black' },
  'splash-light': { size: 1024, share: 0.8, ink: BROWN },
  'splash-dark': { size: 1024, share: 0.8, ink: palettes.dark.accent },
  'notification-icon': { size: 96, share: 0.92, ink: 'white' },
  favicon: { size: 48, share: 0.8, ink: CREAM, ground: BROWN, corner: '22%', folder: 'dev/public' },
  mark: { size: 384, share: 1, ink: BROWN },
};

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

for (const [name, picture] of Object.entries(PICTURES)) {
  const { size, share, ink, ground = 'none', corner = 0, folder = 'assets' } = picture;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { color: ${ink}; background: ${ground}; border-radius: ${corner}; }
      svg { height: ${share * size}px; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: `${folder}/${name}.png`, omitBackground: true });
}
await browser.close();
