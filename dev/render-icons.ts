// Renders the app's icons from its emblem: npx tsx dev/render-icons.ts
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import {
  EMBLEM_BRANCHES,
  EMBLEM_LEAF_TRANSFORMS,
  EMBLEM_SIZE,
  EMBLEM_STROKE_WIDTH,
  LEAF_PATH,
} from '@kinbough/core/brand/emblem-geometry';
import { DARK_THEME } from '../frontend/src/theme/theme';
import { getChromiumLaunchOptions } from './node/chromium';

const { gold, page: navy, card } = DARK_THEME.colors;
const GRADIENT = `radial-gradient(circle at 50% 35%, ${card}, ${navy} 80%)`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, emblemFraction: 0.7, background: GRADIENT },
  // Android masks an adaptive icon to the middle two thirds.
  { fileName: 'adaptive-icon.png', size: 1024, emblemFraction: 0.48, background: 'none' },
  { fileName: 'splash-icon.png', size: 1024, emblemFraction: 0.8, background: 'none' },
  { fileName: 'favicon.png', size: 96, emblemFraction: 0.85, background: navy },
];

const leaves = EMBLEM_LEAF_TRANSFORMS.map(
  (transform) => `<path d="${LEAF_PATH}" transform="${transform}" fill="${gold}"/>`,
);
const branches = `<path d="${EMBLEM_BRANCHES}" fill="none" stroke="${gold}" stroke-width="${EMBLEM_STROKE_WIDTH}" stroke-linecap="round"/>`;

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { fileName, size, emblemFraction, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
     <svg width="${size * emblemFraction}" viewBox="0 0 ${EMBLEM_SIZE} ${EMBLEM_SIZE}">${branches}${leaves.join('')}</svg>`,
  );
  await page.screenshot({
    path: join(import.meta.dirname, '../frontend/assets/images', fileName),
    omitBackground: background === 'none',
  });
}
await browser.close();
