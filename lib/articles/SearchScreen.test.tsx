import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';

import { SearchScreen } from './SearchScreen';
import { buildArticle, FakeArticleServer } from './testing/articles';

const article = buildArticle({ title: 'La inflación cede' });

const typeQuery = (text: string) => userEvent.type(screen.getByLabelText('Buscar artículos'), text);

it('sends one trimmed query for a typed word', async () => {
  const { server } = await renderApp(<SearchScreen />, {
    server: new FakeArticleServer([article]),
  });

  await typeQuery(' inflacion ');

  expect(await screen.findByText(article.title)).toBeOnTheScreen();
  const queries = server.getRequests('get', '/articles').map(({ query }) => query.query);
  expect(queries).toEqual(['inflacion']);
});

it('searches for a suggested topic', async () => {
  await renderApp(<SearchScreen />, { server: new FakeArticleServer([article]) });

  await userEvent.press(screen.getByRole('button', { name: 'Inflación' }));

  expect(await screen.findByText(article.title)).toBeOnTheScreen();
});

it('names the query that has no results', async () => {
  await renderApp(<SearchScreen />, { server: new FakeArticleServer() });

  await typeQuery('cobre');

  expect(await screen.findByText('Sin resultados para «cobre»')).toBeOnTheScreen();
});

it('offers the suggestions when a query has no results', async () => {
  await renderApp(<SearchScreen />, { server: new FakeArticleServer() });
  await typeQuery('cobre');

  await userEvent.press(await screen.findByRole('button', { name: 'Ver temas' }));

  expect(await screen.findByText('Temas para empezar')).toBeOnTheScreen();
});

it('returns to the suggestions when the query is cleared', async () => {
  await renderApp(<SearchScreen />, { server: new FakeArticleServer([article]) });
  await typeQuery('oro');
  await screen.findByText(article.title);

  await userEvent.press(screen.getByRole('button', { name: 'Borrar búsqueda' }));

  expect(await screen.findByText('Temas para empezar')).toBeOnTheScreen();
});

it('says that searching needs a connection', async () => {
  const { server } = await renderApp(<SearchScreen />, { server: new FakeArticleServer() });
  await act(async () => server.setOffline(true));

  await typeQuery('oro');

  expect(await screen.findByText('La búsqueda necesita conexión')).toBeOnTheScreen();
});
