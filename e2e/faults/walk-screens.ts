import type { Page, Request } from 'playwright-core';

import { waitUntil } from '../support/wait-until';
import { APP_ROUTES, type AppRoute, type RecordIds, type Visitor } from './routes';

interface ScreenReading {
  /** The accessibility tree in YAML: the visible text, roles and labels. */
  content: string;
  /** Elements with a `data-injected` attribute, in the page and its WebViews. */
  injectedElementCount: number;
}

export interface VisitedScreen extends ScreenReading {
  path: string;
  isSheet: boolean;
}

export interface WalkOptions {
  visitor: Visitor;
  ids: RecordIds;
  /** False reads each screen without waiting for its requests and skeletons. */
  shouldWaitForLoad?: boolean;
}

const EXIT_BUTTON_NAME = /^(Volver|Cerrar|Continuar)$/;

/** Opens each route as a link does, reads it and its sheet, and leaves it through its own exit button. */
export async function walkScreens(page: Page, options: WalkOptions): Promise<VisitedScreen[]> {
  const { visitor, ids, shouldWaitForLoad = true } = options;
  const pendingRequests = trackPendingRequests(page);
  const screens: VisitedScreen[] = [];
  await page.getByRole('tablist').first().waitFor();

  for (const route of APP_ROUTES.filter((route) => isOpenedBy(route, visitor))) {
    const path = route.getPath?.(ids) ?? `/${route.name}`;
    const exitButton = page.getByRole('button', { name: EXIT_BUTTON_NAME }).first();
    const selectedTab = page.getByRole('tab', { name: route.tabName, selected: true });
    try {
      await openLink(page, path);
      await (route.tabName ? selectedTab : exitButton).waitFor();
      if (shouldWaitForLoad) {
        await waitUntil('the requests end', () => pendingRequests.size === 0);
        await page
          .getByRole('progressbar', { name: /^Cargando/ })
          .first()
          .waitFor({ state: 'hidden' });
      }
      screens.push({ path, isSheet: false, ...(await readScreen(page)) });
      const sheet = route.sheetButtonName && (await readSheet(page, route.sheetButtonName));
      if (sheet) screens.push({ path, isSheet: true, ...sheet });
      if (!route.tabName) {
        await exitButton.click();
        await page.getByRole('tab', { name: 'Inicio' }).waitFor();
      }
    } catch (cause) {
      throw new Error(`The walk stopped at ${path}:\n${(await readScreen(page)).content}`, {
        cause,
      });
    }
  }
  return screens;
}

function isOpenedBy({ visitors = ['member'] }: AppRoute, visitor: Visitor): boolean {
  return visitors.includes(visitor);
}

/** Navigates without a relaunch, which would take seconds for each route. */
async function openLink(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Opens a sheet, reads it and closes it. Returns null when the screen lacks its button. */
async function readSheet(page: Page, buttonName: RegExp): Promise<ScreenReading | null> {
  const button = page.getByRole('button', { name: buttonName }).first();
  if (!(await button.isVisible())) return null;

  await button.click();
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  const reading = await readScreen(page, sheet);
  await sheet.getByRole('button', { name: 'Cerrar' }).click();
  await sheet.waitFor({ state: 'hidden' });
  return reading;
}

async function readScreen(page: Page, root = page.locator('body')): Promise<ScreenReading> {
  const counts = await Promise.all(
    page.frames().map((frame) => frame.locator('[data-injected]').count()),
  );
  return {
    content: await root.ariaSnapshot(),
    injectedElementCount: counts.reduce((total, count) => total + count),
  };
}
