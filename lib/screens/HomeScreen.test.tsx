import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { ArticleDetail } from '@/lib/articles/article';
import { buildArticle, buildArticles, FakeArticleServer } from '@/lib/articles/testing/articles';
import * as textModule from '@/lib/components/Text';
import { buildQuote } from '@/lib/markets/testing/market-data';
import { useQuotesSync } from '@/lib/markets/use-quotes-sync';
import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { HomeScreen } from './HomeScreen';

const lead = buildArticle({ title: 'El oro sube' });
const row = buildArticle({ title: 'La Fed espera', category: 'fed' });

async function renderHome(articles = [lead, row]) {
  const server = new FakeArticleServer(articles);
  const app = await renderApp(<HomeScreen />, { server });
  await screen.findByText(articles[0]?.title ?? 'Todavía no hay noticias');
  return { ...app, server };
}

async function announceArticle(server: FakeArticleServer, article: ArticleDetail) {
  await waitFor(() => expect(server.getUpdateStreams()).toHaveLength(1));
  server.articles = [article, ...server.articles];
  await act(async () =>
    server.sendUpdate({ type: 'articles', articleId: article.id, category: article.category }),
  );
}

function SyncedHome() {
  useQuotesSync();
  return <HomeScreen />;
}

it('opens the article of a row', async () => {
  const app = await renderHome();

  await userEvent.press(await screen.findByText(row.title));

  expect(app.getPathname()).toBe(`/articles/${row.id}`);
});

it('filters by category', async () => {
  await renderHome();

  await userEvent.press(screen.getByLabelText('Fed'));

  expect(await screen.findByText(row.title)).toBeOnTheScreen();
  expect(screen.queryByText(lead.title)).toBeNull();
});

it('filters the cached feed while offline', async () => {
  const { server } = await renderHome();
  await act(async () => server.setOffline(true));

  await userEvent.press(screen.getByLabelText('Fed'));

  expect(screen.getByText(row.title)).toBeOnTheScreen();
  expect(screen.getByText(/Sin conexión · actualizado/)).toBeOnTheScreen();
});

it('offers every category from an empty one', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('button', { name: 'Cripto' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Ver todo' }));

  expect(screen.getByText(lead.title)).toBeOnTheScreen();
});

it('requests the next page with the cursor of the first', async () => {
  const { server } = await renderHome(buildArticles(25));

  await waitFor(() => {
    const cursors = server.getRequests('get', '/articles').map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, '20']);
  });
});

it('shows a new article after a pull to refresh', async () => {
  const { server } = await renderHome();
  server.articles = [buildArticle({ title: 'Última hora' }), lead, row];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Última hora')).toBeOnTheScreen();
});

it('adds a newly published article only when the reader asks', async () => {
  const { server } = await renderHome();
  await announceArticle(server, buildArticle({ title: 'Última hora' }));
  expect(screen.queryByText('Última hora')).toBeNull();

  await userEvent.press(await screen.findByRole('button', { name: 'Nuevos artículos' }));

  expect(await screen.findByText('Última hora')).toBeOnTheScreen();
});

it('does not announce an article of another category', async () => {
  const { server } = await renderHome();
  await userEvent.press(screen.getByLabelText('Fed'));

  await announceArticle(server, buildArticle({ category: 'crypto' }));

  expect(screen.queryByRole('button', { name: 'Nuevos artículos' })).toBeNull();
});

it('retries after a server error', async () => {
  const server = new FakeArticleServer().on('get', '/articles', () => {
    throw createErrorReply(500, 'internal_error');
  });
  await renderApp(<HomeScreen />, { server });
  const retryButton = await screen.findByRole('button', { name: 'Reintentar' });
  server.on('get', '/articles', () => ({ items: [lead], nextCursor: null }));

  await userEvent.press(retryButton);

  expect(await screen.findByText(lead.title)).toBeOnTheScreen();
});

it('requests a failing next page once, and then offers a button', async () => {
  const server = new FakeArticleServer().on('get', '/articles', async ({ query }) => {
    if (!query.cursor) return { items: [lead, row], nextCursor: 'next' };
    await new Promise((resolve) => setTimeout(resolve, 100));
    throw createErrorReply(500, 'internal_error');
  });
  const countPageRequests = () =>
    server.getRequests('get', '/articles').filter(({ query }) => query.cursor).length;
  await renderApp(<HomeScreen />, { server });
  await screen.findByText(row.title);

  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(100));

  expect(countPageRequests()).toBe(1);
  expect(screen.getByRole('button', { name: 'Cargar más' })).toBeOnTheScreen();
});

it('shows an article of an unknown category and kind', async () => {
  await renderHome([buildArticle({ category: 'sports' as never, kind: 'podcast' as never })]);

  expect(screen.getByText('Noticias')).toBeOnTheScreen();
  expect(screen.getByTestId('category-illustration', { includeHiddenElements: true })).toBeTruthy();
});

it('paints from the stored cache while the feed request is pending', async () => {
  await renderHome();
  screen.unmount();
  const server = new FakeArticleServer().on('get', '/articles', () => new Promise(() => {}));

  await renderApp(<HomeScreen />, { server });

  expect(screen.getByText(lead.title)).toBeOnTheScreen();
});

it('re-renders the ticker and no article for a quote tick', async () => {
  const textSpy = jest.spyOn(textModule, 'Text');
  const server = new FakeArticleServer([lead, row]);
  server.on('get', '/markets/quotes', () => ({ items: [buildQuote()] }));
  await renderApp(<SyncedHome />, { server });
  await screen.findByText(row.title);
  await screen.findByText('2,684.30');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  textSpy.mockClear();

  const quote = { symbol: 'XAUUSD', price: '2690.5', changePct: '1', asOf: new Date().toJSON() };
  await act(async () => server.sendUpdate({ type: 'quotes', quotes: [quote] }));

  await screen.findByText('2,690.50');
  const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toContain('2,690.50');
  expect(renderedTexts).not.toContain(lead.title);
  expect(renderedTexts).not.toContain(row.title);
});
