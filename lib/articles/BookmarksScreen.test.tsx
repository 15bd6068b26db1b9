import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { BookmarksScreen } from './BookmarksScreen';
import { buildArticle, FakeArticleServer } from './testing/articles';

it('lists the bookmarks of every page', async () => {
  const [first, second] = [buildArticle(), buildArticle()];
  const server = new FakeArticleServer().on('get', '/me/bookmarks', ({ query }) =>
    query.cursor ? { items: [second], nextCursor: null } : { items: [first], nextCursor: 'next' },
  );

  await renderApp(<BookmarksScreen />, { server, user: buildUser() });

  expect(await screen.findByText(first.title)).toBeOnTheScreen();
  expect(screen.getByText(second.title)).toBeOnTheScreen();
});

it('shows the empty state', async () => {
  await renderApp(<BookmarksScreen />, { server: new FakeArticleServer(), user: buildUser() });

  expect(await screen.findByText('Aún no has guardado nada')).toBeOnTheScreen();
});

it('offers sign-in to a guest', async () => {
  const app = await renderApp(<BookmarksScreen />, { server: new FakeArticleServer() });

  await userEvent.press(screen.getByRole('button', { name: 'Iniciar sesión' }));

  expect(app.getPathname()).toBe('/sign-in');
});
