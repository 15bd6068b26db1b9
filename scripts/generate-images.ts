// Renders the committed PNG assets: app icons from assets/logo.svg, and the flags.
import { readFileSync } from 'node:fs';

import { launchBrowser } from '../e2e/support/browser';
import { brandColors } from '../lib/theme/colors';

const FLAG_SIZE = 72;

const logo = readFileSync('assets/logo.svg', 'utf8');

/** The sentry box alone, in one colour, scaled about the centre of a transparent square. */
function createGlyph(color: string, scale: number, background = 'none'): string {
  const mask = logo
    .replace(/<\/?svg[^>]*>/g, '')
    .replaceAll(brandColors.green, 'black')
    .replaceAll(brandColors.onGreen, 'white');
  const offset = 32 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <mask id="glyph"><g transform="translate(${offset} ${offset}) scale(${scale})">${mask}</g></mask>
    <rect width="64" height="64" fill="${background}"/>
    <rect width="64" height="64" fill="${color}" mask="url(#glyph)"/>
  </svg>`;
}

function listFlagImages() {
  const source = readFileSync('lib/components/flag-images.ts', 'utf8');
  return [...source.matchAll(/assets\/flags\/(\w+)\.png/g)].map(([path, country]) => ({
    path,
    size: FLAG_SIZE,
    svg: readFileSync(`node_modules/circle-flags/flags/${country}.svg`, 'utf8'),
  }));
}

const images = [
  {
    path: 'assets/icon.png',
    size: 1024,
    svg: createGlyph(brandColors.onGreen, 0.95, brandColors.green),
  },
  // Android crops an adaptive icon to its central 61%.
  { path: 'assets/adaptive-icon.png', size: 1024, svg: createGlyph(brandColors.onGreen, 0.62) },
  { path: 'assets/notification-icon.png', size: 96, svg: createGlyph('white', 1.2) },
  { path: 'assets/splash-icon.png', size: 512, svg: logo },
  ...listFlagImages(),
];

async function renderImages(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const { path, size, svg } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh }</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
