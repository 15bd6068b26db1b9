import type { Page } from 'playwright-core';

import type { Garita } from '../support/garita';
import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const NEWS = 'Cómo llega el precio del petróleo';
const TECHNICAL = 'El oro defiende su zona de demanda';
const PREMIUM = 'Qué mirar en las minutas';
const OLD_NEWS = 'Fondos federales en Puerto Rico';
const LONG_TITLE =
  'La reestructuración de la deuda de la Autoridad de Energía Eléctrica y sus responsabilidades extraordinariamente complejas';

async function findArticle(garita: Garita, title: string): Promise<{ id: string; slug: string }> {
  const { items } = await garita.requestApi<{ items: [{ id: string; slug: string }] }>(
    'GET',
    `/articles?query=${encodeURIComponent(title)}`,
  );
  return items[0];
}

function openArticle(title: string) {
  return async (page: Page, garita: Garita) =>
    page.goto(`/articles/${(await findArticle(garita, title)).id}`);
}

function editArticle(title: string) {
  return async (page: Page, garita: Garita) =>
    page.goto(`/console/articles/${(await findArticle(garita, title)).id}`);
}

function selectSegment(name: string) {
  return (page: Page) => page.getByRole('tab', { name }).click();
}

function typeQuery(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query);
}

async function serveEmptyFeed(page: Page, garita: Garita): Promise<void> {
  await page.route(`${garita.apiUrl}/articles*`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [], nextCursor: null },
    }),
  );
}

async function serveFeedWithoutCovers(page: Page, garita: Garita): Promise<void> {
  await page.route(`${garita.apiUrl}/covers/**`, (route) => route.abort());
}

async function serveLongTitles(page: Page, garita: Garita): Promise<void> {
  await page.route(`${garita.apiUrl}/articles**`, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      key === 'title' ? LONG_TITLE : value,
    );
    await route.fulfill({ response, json });
  });
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 260);
  await page.mouse.wheel(0, distance);
}

const stallArticles = (page: Page, garita: Garita) => stallRequests(page, garita, '/articles');
const failArticles = (page: Page, garita: Garita) => failRequests(page, garita, '/articles');

export const scenes: Scene[] = [
  { name: 'home', login: 'reader' },
  { name: 'home-loading', isLoading: true, beforeLoad: stallArticles },
  { name: 'home-empty', beforeLoad: serveEmptyFeed },
  { name: 'home-error', beforeLoad: failArticles },
  {
    name: 'home-offline',
    async prepare(page) {
      await page.getByText(NEWS).waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'home-illustrations',
    beforeLoad: serveFeedWithoutCovers,
    async prepare(page) {
      await page.getByText(NEWS).waitFor();
      await scrollDown(page, 470);
    },
  },
  { name: 'home-long-title', beforeLoad: serveLongTitles },
  {
    name: 'home-not-downloaded',
    beforeLoad: stallArticles,
    async prepare(page) {
      await page.getByText('XAUUSD').waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'analysis-premarket', path: '/analysis' },
  { name: 'analysis-close', path: '/analysis', prepare: selectSegment('Cierre') },
  { name: 'analysis-technical', path: '/analysis', prepare: selectSegment('Técnico') },
  { name: 'analysis-loading', path: '/analysis', isLoading: true, beforeLoad: stallArticles },
  { name: 'analysis-empty', path: '/analysis', beforeLoad: serveEmptyFeed },
  { name: 'analysis-error', path: '/analysis', beforeLoad: failArticles },
  {
    name: 'analysis-offline',
    path: '/analysis',
    async prepare(page) {
      await page.getByText('Futuros en calma').waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'article-news', prepare: openArticle(NEWS) },
  { name: 'article-premarket', prepare: openArticle('Futuros en calma') },
  { name: 'article-technical', prepare: openArticle(TECHNICAL) },
  {
    name: 'article-end',
    async prepare(page, garita) {
      await openArticle('El oro espera la inflación')(page, garita);
      await page.frameLocator('iframe').first().getByText('Los dos escenarios').waitFor();
      await page.getByText('No es asesoría financiera').scrollIntoViewIfNeeded();
    },
  },
  { name: 'article-locked', login: 'reader', prepare: openArticle(PREMIUM) },
  { name: 'article-unlocked', login: 'premium', prepare: openArticle(PREMIUM) },
  {
    name: 'article-loading',
    isLoading: true,
    beforeLoad: stallArticles,
    prepare: openArticle(NEWS),
  },
  { name: 'article-long-title', beforeLoad: serveLongTitles, prepare: openArticle(NEWS) },
  { name: 'article-error', beforeLoad: failArticles, prepare: openArticle(NEWS) },
  { name: 'article-missing', path: '/articles/00000000-0000-4000-8000-000000000000' },
  {
    name: 'article-not-downloaded',
    beforeLoad: (page, garita) => stallRequests(page, garita, '/articles/'),
    async prepare(page) {
      await page.getByText(NEWS).click();
      await setOffline(page, true);
    },
  },
  { name: 'search', path: '/search' },
  { name: 'search-results', path: '/search', prepare: typeQuery('inflacion') },
  { name: 'search-empty', path: '/search', prepare: typeQuery('zanahoria') },
  {
    name: 'search-loading',
    path: '/search',
    isLoading: true,
    beforeLoad: stallArticles,
    prepare: typeQuery('oro'),
  },
  { name: 'search-error', path: '/search', beforeLoad: failArticles, prepare: typeQuery('oro') },
  {
    name: 'search-offline',
    path: '/search',
    async prepare(page) {
      await typeQuery('')(page);
      await setOffline(page, true);
      await typeQuery('oro')(page);
    },
  },
  {
    name: 'bookmarks',
    path: '/bookmarks',
    login: 'reader',
    async beforeLoad(_page, garita) {
      const token = await garita.createToken('reader');
      for (const title of [OLD_NEWS, PREMIUM, TECHNICAL, NEWS]) {
        const { id } = await findArticle(garita, title);
        await garita.requestApi('PUT', `/me/bookmarks/${id}`, { token });
      }
    },
  },
  { name: 'bookmarks-empty', path: '/bookmarks', login: 'premium' },
  {
    name: 'bookmarks-loading',
    path: '/bookmarks',
    login: 'reader',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/me/bookmarks'),
  },
  {
    name: 'bookmarks-error',
    path: '/bookmarks',
    login: 'reader',
    beforeLoad: (page, garita) => failRequests(page, garita, '/me/bookmarks'),
  },
  { name: 'bookmarks-signed-out', path: '/bookmarks' },
  { name: 'console-list', consolePath: '/console/articles' },
  { name: 'console-edit', consolePath: '/console/articles', prepare: editArticle(TECHNICAL) },
  {
    name: 'console-invalid',
    consolePath: '/console/articles/new',
    prepare: (page) => page.getByRole('button', { name: 'Programar' }).click(),
  },
  {
    name: 'console-preview',
    consolePath: '/console/articles',
    async prepare(page, garita) {
      await editArticle(TECHNICAL)(page, garita);
      const previewButton = page.getByRole('button', { name: 'Vista previa' });
      await previewButton.evaluate((button) => button.removeAttribute('formtarget'));
      await previewButton.click();
    },
  },
  {
    name: 'share-page',
    consolePath: '/console/articles',
    prepare: async (page, garita) =>
      page.goto(`/articulos/${(await findArticle(garita, PREMIUM)).slug}`),
  },
];
