import type { Page, Route } from 'playwright-core';

import type { Garita } from './garita';

/** Airplane mode. The app's own files still load, as on a phone, so `page.reload()` works. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const appPattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(appPattern, fulfillFromNode);
  }
  await page.context().setOffline(isOffline);
  if (!isOffline) {
    // Chromium omits this event in a document that was loaded while offline.
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  }
}

/** The phone keeps its network, but new requests to the server fail. */
export async function setServerUnreachable(
  page: Page,
  garita: Garita,
  isUnreachable: boolean,
): Promise<void> {
  const apiPattern = `${garita.apiUrl}/**`;
  await (isUnreachable
    ? page.route(apiPattern, refuseConnection)
    : page.unroute(apiPattern, refuseConnection));
}

/** Leaves requests under `pathPrefix` unanswered, for a loading state. */
export async function stallRequests(page: Page, garita: Garita, pathPrefix: string): Promise<void> {
  await page.route(matchApiPath(garita, pathPrefix), () => {});
}

/** Answers requests under `pathPrefix` with the API's error shape, for an error state. */
export async function failRequests(page: Page, garita: Garita, pathPrefix: string): Promise<void> {
  await page.route(matchApiPath(garita, pathPrefix), (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'internal_error',
        detail: 'Simulated failure',
        message: 'Algo falló de nuestro lado. Intenta de nuevo.',
      },
    }),
  );
}

function matchApiPath(garita: Garita, pathPrefix: string): (url: URL) => boolean {
  return (url) => url.href.startsWith(garita.apiUrl + pathPrefix);
}

function refuseConnection(route: Route): Promise<void> {
  return route.abort('connectionrefused');
}

async function fulfillFromNode(route: Route): Promise<void> {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? undefined,
    body: Buffer.from(await response.arrayBuffer()),
  });
}
