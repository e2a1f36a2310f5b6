// Renders assets/logo.svg to the PNG files that app.json names.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import appConfig from '../app.json';
import { getLaunchOptions } from '../e2e/support/chromium';

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  logoScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// Launchers may crop an adaptive icon to the central 61% of its width.
const ADAPTIVE_LOGO_SCALE = 0.6;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePixels: 1024, logoScale: 0.88, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePixels: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', sizePixels: 1024, logoScale: 1 },
  { fileName: 'notification-icon.png', sizePixels: 96, logoScale: 1.1, isMonochrome: true },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, sizePixels, logoScale, hasBackground, isMonochrome } of ICONS) {
    const background = hasBackground ? appConfig.expo.android.adaptiveIcon.backgroundColor : 'none';
    const filter = isMonochrome ? 'brightness(0) invert(1)' : 'none';
    const page = await browser.newPage({ viewport: { width: sizePixels, height: sizePixels } });
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden; background: ${background} }
        svg { display: block; scale: ${logoScale}; filter: ${filter} }
      </style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !hasBackground });
  }
  await browser.close();
}

void generateIcons();
