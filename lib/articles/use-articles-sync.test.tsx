import { act, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildPremiumEntitlement } from '@/lib/billing/testing/billing-fixtures';
import { FAKE_API_URL } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import type { ArticleDetail } from './article';
import { buildArticle, buildArticles, FakeArticleServer } from './testing/articles';
import { useArticlesSync } from './use-articles-sync';

const STALE_AFTER_MS = 61_000;

function ArticlesSync() {
  useArticlesSync();
  return null;
}

async function expectBodyRequests(server: FakeArticleServer, expectedArticles: ArticleDetail[]) {
  await waitFor(() => {
    const requestedIds = server.getRequests('get', '/articles/{id}').map(({ path }) => path.id);
    expect(requestedIds.sort()).toEqual(expectedArticles.map(({ id }) => id).sort());
  });
}

it('prefetches the latest 20 readable bodies, past locked articles', async () => {
  const freeArticles = buildArticles(25);
  const server = new FakeArticleServer([...buildArticles(5, { isPremium: true }), ...freeArticles]);

  await renderApp(<ArticlesSync />, { server });

  await expectBodyRequests(server, freeArticles.slice(0, 20));
});

it("prefetches a cover's thumbnail to the disk", async () => {
  const prefetchSpy = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const server = new FakeArticleServer([buildArticle({ coverThumbnailUrl: '/covers/1/feed.jpg' })]);

  await renderApp(<ArticlesSync />, { server });

  await expectBodyRequests(server, server.articles);
  expect(prefetchSpy).toHaveBeenCalledWith(`${FAKE_API_URL}/covers/1/feed.jpg`, 'disk');
});

it('prefetches premium bodies for a member', async () => {
  const server = new FakeArticleServer([buildArticle({ isPremium: true })]);
  server.entitlement = buildPremiumEntitlement();

  await renderApp(<ArticlesSync />, { server, user: buildUser() });

  await expectBodyRequests(server, server.articles);
});

it('prefetches a pre-market that is older than the latest 20', async () => {
  const server = new FakeArticleServer([...buildArticles(20), buildArticle({ kind: 'premarket' })]);

  await renderApp(<ArticlesSync />, { server });

  await expectBodyRequests(server, server.articles);
});

it('prefetches a bookmark that is older than the latest 20', async () => {
  const server = new FakeArticleServer(buildArticles(21));
  server.bookmarks = server.articles.slice(20);

  await renderApp(<ArticlesSync />, { server, user: buildUser() });

  await expectBodyRequests(server, server.articles);
});

it('downloads only the edited article after a reconnection', async () => {
  const [unchanged, edited] = [buildArticle(), buildArticle()];
  const server = new FakeArticleServer([unchanged, edited]);
  await renderApp(<ArticlesSync />, { server });
  await expectBodyRequests(server, [unchanged, edited]);
  await act(async () => server.setOffline(true));
  await act(() => jest.advanceTimersByTimeAsync(STALE_AFTER_MS));

  server.articles = [unchanged, { ...edited, version: 2 }];
  await act(async () => server.setOffline(false));

  await expectBodyRequests(server, [unchanged, edited, edited]);
});
