import type { Page } from 'playwright-core';

import type { Garita } from './garita';
import type { Scene } from './scene';

// Longer than the app's transitions and image fades.
const ANIMATION_DURATION_MS = 700;

export interface Variant {
  theme: 'light' | 'dark';
  width: number;
}

async function emulateSafeAreas(page: Page, width: number): Promise<void> {
  const insets = width < 360 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function openScene(garita: Garita, scene: Scene, variant: Variant): Promise<Page> {
  if (scene.consolePath) {
    return garita.openConsole(scene.consolePath, { colorScheme: variant.theme });
  }
  return garita.openApp({
    ...scene,
    ...variant,
    async beforeLoad(page) {
      await emulateSafeAreas(page, variant.width);
      await scene.beforeLoad?.(page, garita);
    },
  });
}

async function waitForContent(page: Page, scene: Scene): Promise<void> {
  if (!scene.consolePath) {
    await page.getByLabel('Menú de desarrollo').waitFor({ state: 'attached' });
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (!scene.isLoading) {
    await page.getByRole('progressbar', { name: 'Cargando' }).first().waitFor({ state: 'hidden' });
  }
}

/** Writes the screenshot even when the scene fails, since it usually shows why. */
export async function captureScene(
  garita: Garita,
  scene: Scene,
  variant: Variant,
  path: string,
): Promise<void> {
  const page = await openScene(garita, scene, variant);
  try {
    await scene.prepare?.(page, garita);
    await waitForContent(page, scene);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } finally {
    await page.screenshot({
      path,
      fullPage: Boolean(scene.consolePath),
      style: '[aria-label="Menú de desarrollo"] { display: none }',
    });
  }
  const [pageError] = garita.pageErrors;
  if (pageError) {
    throw pageError;
  }
}
