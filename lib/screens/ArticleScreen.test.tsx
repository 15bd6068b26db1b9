import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { ArticleDetail } from '@/lib/articles/article';
import { buildArticle, FakeArticleServer } from '@/lib/articles/testing/articles';
import { buildPremiumEntitlement } from '@/lib/billing/testing/billing-fixtures';
import { ArticleChart } from '@/lib/markets/ArticleChart';
import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { ArticleScreen } from './ArticleScreen';

const LOCK_TITLE = 'Sigue leyendo con Premium';
const article = buildArticle();
const premiumArticle = buildArticle({ isPremium: true });

function renderArticle(
  { id }: ArticleDetail,
  { server = new FakeArticleServer([article, premiumArticle]), isSignedIn = false } = {},
) {
  return renderApp(<ArticleScreen />, {
    server,
    user: isSignedIn ? buildUser() : undefined,
    route: 'articles/[id]',
    initialUrl: `/articles/${id}`,
  });
}

describe('a free article', () => {
  it('shows the title, author role, date, body and disclaimer', async () => {
    await renderArticle(article);

    const webView = await screen.findByTestId('web-view');
    expect(webView.props.source.html).toContain(article.body);
    expect(screen.getByRole('heading', { name: article.title })).toBeOnTheScreen();
    expect(screen.getByText(/Mesa de análisis · 13 ene.*8:05/)).toBeOnTheScreen();
    expect(screen.getByText(/No es asesoría financiera/)).toBeOnTheScreen();
  });

  it('opens the assistant with the article attached', async () => {
    const app = await renderArticle(article);

    await userEvent.press(await screen.findByRole('button', { name: 'Preguntar al asistente' }));

    expect(app.getPathnameWithParams()).toBe(`/assistant?articleId=${article.id}`);
  });

  it('shares the title and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderArticle(article);

    await userEvent.press(await screen.findByRole('button', { name: 'Compartir' }));

    expect(share.mock.lastCall?.[0].message).toBe(`${article.title}\n${article.shareUrl}`);
  });

  it('says that a withdrawn article is not available', async () => {
    await renderArticle(article, { server: new FakeArticleServer([]) });

    expect(await screen.findByText('Este artículo ya no está disponible')).toBeOnTheScreen();
  });
});

describe('a premium article', () => {
  it('shows a guest the teaser and no body', async () => {
    await renderArticle(premiumArticle);

    expect(await screen.findByText(premiumArticle.summary)).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('opens the paywall from the lock', async () => {
    const app = await renderArticle(premiumArticle);

    await userEvent.press(await screen.findByText(LOCK_TITLE));

    expect(app.getPathname()).toBe('/paywall');
  });

  it("passes a member's levels to the chart", async () => {
    const level = { label: 'Demanda', kind: 'support', price: '2655', upperPrice: '2662' } as const;
    const analysis = { ...premiumArticle, symbols: ['XAUUSD'], levels: [level] };
    const server = new FakeArticleServer([analysis]);
    server.entitlement = buildPremiumEntitlement();

    await renderArticle(analysis, { server, isSignedIn: true });

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(ArticleChart).props.levels).toEqual([level]),
    );
  });

  it('unlocks when the reader gains an entitlement', async () => {
    const server = new FakeArticleServer([premiumArticle]);
    let resolveEntitlement = () => {};
    server.on('get', '/me/entitlement', async () => {
      await new Promise<void>((resolve) => (resolveEntitlement = resolve));
      return server.entitlement;
    });
    await renderArticle(premiumArticle, { server, isSignedIn: true });
    await screen.findByText(LOCK_TITLE);

    server.entitlement = buildPremiumEntitlement();
    await act(async () => resolveEntitlement());

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  it('locks a cached body when the entitlement expires offline', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-13T15:00:00Z') });
    const server = new FakeArticleServer([premiumArticle]);
    server.entitlement = buildPremiumEntitlement({ expiresAt: '2027-01-13T15:01:00Z' });
    await renderArticle(premiumArticle, { server, isSignedIn: true });
    await screen.findByTestId('web-view');
    await act(async () => server.setOffline(true));

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

describe('the bookmark button', () => {
  const findAddButton = () => screen.findByRole('button', { name: 'Guardar artículo' });
  const findRemoveButton = () => screen.findByRole('button', { name: 'Quitar de guardados' });

  it('changes before the server answers', async () => {
    const server = new FakeArticleServer([article]);
    server.on('put', '/me/bookmarks/{articleId}', () => new Promise(() => {}));
    await renderArticle(article, { server, isSignedIn: true });

    await userEvent.press(await findAddButton());

    expect(await findRemoveButton()).toBeOnTheScreen();
  });

  it("rolls back and shows the server's message on a refusal", async () => {
    const server = new FakeArticleServer([article]).on('put', '/me/bookmarks/{articleId}', () => {
      throw createErrorReply(409, 'bookmark_limit_reached', 'Quita alguno primero.');
    });
    await renderArticle(article, { server, isSignedIn: true });

    await userEvent.press(await findAddButton());

    expect(await screen.findByText('Quita alguno primero.')).toBeOnTheScreen();
    expect(await findAddButton()).toBeOnTheScreen();
  });

  it('rolls back a removal made offline', async () => {
    const server = new FakeArticleServer([article]);
    server.bookmarks = [article];
    await renderArticle(article, { server, isSignedIn: true });
    const removeButton = await findRemoveButton();
    await act(async () => server.setOffline(true));

    await userEvent.press(removeButton);

    expect(await screen.findByText(/No pudimos conectar/)).toBeOnTheScreen();
    expect(await findRemoveButton()).toBeOnTheScreen();
  });

  it('removes a saved article on the server', async () => {
    const server = new FakeArticleServer([article]);
    server.bookmarks = [article];
    await renderArticle(article, { server, isSignedIn: true });

    await userEvent.press(await findRemoveButton());

    await waitFor(() => expect(server.bookmarks).toEqual([]));
  });

  it('asks a guest to sign in', async () => {
    const app = await renderArticle(article);

    await userEvent.press(await findAddButton());

    expect(app.getPathname()).toBe('/sign-in');
  });
});
