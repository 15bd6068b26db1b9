import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { setOffline, setServerUnreachable, stallRequests } from './support/network';
import { setUpGarita } from './support/set-up-garita';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const garita = setUpGarita();

const getBanner = (page: Page) => page.getByText(/^Sin conexión/).filter({ visible: true });

async function openHome() {
  const feed = await garita.requestApi<{ items: { title: string }[] }>('GET', '/articles');
  const page = await garita.openApp();
  const headline = page.getByText(feed.items[0]!.title).first();
  await headline.waitFor();
  return { page, headline };
}

test('Home paints from the cache while the server has not answered', async () => {
  const { page, headline } = await openHome();

  await stallRequests(page, garita, '/');
  await page.reload();

  await headline.waitFor({ timeout: 10_000 });
});

test('Home is still readable after a week offline, with the date of its data', async () => {
  const { page, headline } = await openHome();
  await setOffline(page, true);

  await page.clock.setSystemTime(Date.now() + WEEK_MS);
  await page.reload();

  await headline.waitFor();
  await page.getByText(/^Sin conexión · actualizado \d+ \p{L}{3}/u).waitFor();
});

test('the banner shows while the server is unreachable and clears when it returns', async () => {
  const { page } = await openHome();
  await setServerUnreachable(page, garita, true);
  await page.reload();
  await getBanner(page).waitFor();

  await setServerUnreachable(page, garita, false);

  await getBanner(page).waitFor({ state: 'hidden' });
});

test('corrupt storage is discarded', async () => {
  const { page, headline } = await openHome();
  await page.addInitScript(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('query:'));
    [...keys, 'account.user'].forEach((key) => localStorage.setItem(key, '{"version":'));
  });

  await page.reload();

  await headline.waitFor();
});
